import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FailureNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/components/useAction';
import type { Receipt } from '@/src/features/receipts/domain';
import { shareFile } from '@/src/infrastructure/files/shareFile';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { originalsOf, readOriginal, type Original } from '../../data/originals';
import { shareSummary } from '../../data/shareSummary';
import { OriginalRow } from './OriginalRow';

/** The system's share sheet takes one file at a time, so this stays open for the next. */
function OriginalsSheet({
  originals,
  onClose,
}: {
  originals: Original[];
  onClose: () => void;
}): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  return (
    <Sheet title={t('receipts.share.original')} onClose={onClose}>
      <FailureNotice code={failure} />
      {originals.map((original) => (
        <OriginalRow
          key={original.file.id}
          look="sheet"
          original={original}
          title={original.part}
          run={run}
        />
      ))}
    </Sheet>
  );
}

/** The ways in which a receipt leaves the app as proof. */
export function ShareActions({ receipt }: { receipt: Receipt }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { accent } = usePalette();
  const summary = useAction();
  const sharing = useAction();
  const [choosing, setChoosing] = useState(false);
  const originals = originalsOf(receipt, t);
  const [first, ...more] = originals;

  return (
    <>
      <RowGroup heading={t('receipts.share.title')}>
        <Row
          icon="forward-to-inbox"
          title={t('claims.title')}
          onPress={() => router.navigate({ pathname: '/claim', params: { id: receipt.id } })}
        />
        <Row
          icon="picture-as-pdf"
          title={t('receipts.share.summary')}
          trailing={summary.busy ? <ActivityIndicator aria-hidden color={accent} /> : undefined}
          onPress={() => summary.run(() => shareSummary(receipt, locale))}
        />
        {first && (
          <Row
            icon="ios-share"
            title={t('receipts.share.original')}
            onPress={() =>
              more.length > 0
                ? setChoosing(true)
                : sharing.run(async () => shareFile(await readOriginal(first)))
            }
          />
        )}
      </RowGroup>
      <FailureNotice code={summary.failure ?? sharing.failure} />
      {choosing && <OriginalsSheet originals={originals} onClose={() => setChoosing(false)} />}
    </>
  );
}
