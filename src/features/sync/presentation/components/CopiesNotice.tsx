import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { askUser } from '@/components/askUser';
import { FailureNotice, Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import type { Receipt } from '@/src/features/receipts/domain';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { dropCopy, keepCopy, readPair } from '../../data/copies';
import type { CopyPair } from '../../domain/copies';

/** Offers to drop the receipts that came twice, one pair at a time. */
export function CopiesNotice({ pairs }: { pairs: readonly CopyPair[] }): ReactElement {
  const { t, formatDate, formatMoney } = useLocale();
  const { run, failure } = useAction();

  const describe = ({ merchantName, product, amount, currency, purchaseDate }: Receipt): string =>
    [merchantName, product, amount !== null && formatMoney(amount, currency), formatDate(purchaseDate)]
      .filter(Boolean)
      .join(' · ');

  async function compare(): Promise<void> {
    for (const pair of pairs) {
      const both = await readDb((db) => readPair(db, pair));
      if (!both) continue;
      const lines = [
        t('sync.copies.kept', { receipt: describe(both.kept) }),
        t('sync.copies.copy', { receipt: describe(both.copy) }),
        ...(both.copy.notes ? [t('sync.copies.notes')] : []),
      ];
      const answer = await askUser({
        title: t('sync.copies.title'),
        text: lines.join('\n\n'),
        choices: [
          { answer: 'drop', label: t('sync.copies.drop') },
          { answer: 'keep', label: t('sync.copies.keepBoth'), kind: 'tinted' },
          { answer: 'later', label: t('common.cancel'), kind: 'quiet' },
        ],
      });
      if (answer !== 'drop' && answer !== 'keep') return;
      await (answer === 'drop' ? dropCopy(pair) : keepCopy(pair));
    }
  }

  return (
    <Notice icon="content-copy" text={t('sync.copies.found', { count: pairs.length })}>
      <FailureNotice code={failure} />
      <ActionButton kind="quiet" label={t('sync.copies.compare')} onPress={() => run(compare)} />
    </Notice>
  );
}
