import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FailureNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { shareOriginal, shareSummary } from '../../../data/shareReceipt';
import type { Receipt } from '../../../domain/receipt';

/** The system's share sheet takes one file at a time, so this stays open for the next. */
function OriginalsSheet({ receipt, onClose }: { receipt: Receipt; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const rows: ReactElement[] = [];
  let last = 0;

  for (const file of receipt.pages) {
    const first = last + 1;
    last += file.pageCount;
    const part =
      first === last ? t('receipts.page', { page: first }) : t('receipts.share.pageRange', { first, last });
    rows.push(
      <Row
        key={file.id}
        look="sheet"
        icon={file.kind === 'pdf' ? 'picture-as-pdf' : 'image'}
        title={part}
        onPress={() => run(() => shareOriginal(receipt, file, part))}
      />,
    );
  }
  return (
    <Sheet title={t('receipts.share.original')} onClose={onClose}>
      <FailureNotice code={failure} />
      {rows}
    </Sheet>
  );
}

export function ShareActions({ receipt }: { receipt: Receipt }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { accent } = usePalette();
  const summary = useAction();
  const original = useAction();
  const [choosing, setChoosing] = useState(false);
  const [file, ...more] = receipt.pages;

  return (
    <>
      <RowGroup heading={t('receipts.share.title')}>
        <Row
          icon="picture-as-pdf"
          title={t('receipts.share.summary')}
          trailing={summary.busy ? <ActivityIndicator aria-hidden color={accent} /> : undefined}
          onPress={() => summary.run(() => shareSummary(receipt, locale))}
        />
        {file && (
          <Row
            icon="ios-share"
            title={t('receipts.share.original')}
            onPress={() =>
              more.length > 0 ? setChoosing(true) : original.run(() => shareOriginal(receipt, file))
            }
          />
        )}
      </RowGroup>
      <FailureNotice code={summary.failure ?? original.failure} />
      {choosing && <OriginalsSheet receipt={receipt} onClose={() => setChoosing(false)} />}
    </>
  );
}
