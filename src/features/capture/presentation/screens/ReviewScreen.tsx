import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { FailurePlaceholder, LoadingPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

import { startEditDraft } from '../../data/draftBeginning';
import { DraftReview } from '../components/review/DraftReview';

function ReceiptEdit({ id, attach }: { id: string; attach: boolean }): ReactElement {
  const { t } = useLocale();
  const [outcome, setOutcome] = useState<'begun' | FailureCode>();
  const begin = useCallback(() => {
    startEditDraft(id).then(
      () => setOutcome('begun'),
      (error: unknown) => setOutcome(failureCodeOf(error)),
    );
  }, [id]);
  useEffect(begin, [begin]);

  if (outcome === 'begun') return <DraftReview id={id} attach={attach} />;
  if (!outcome) return <LoadingPlaceholder />;
  return (
    <StackScreen title={t('review.editTitle')}>
      <FailurePlaceholder code={outcome} onRetry={begin} />
    </StackScreen>
  );
}

export function ReviewScreen(): ReactElement {
  const {
    draft = '',
    receipt,
    attach,
  } = useLocalSearchParams<{ draft?: string; receipt?: string; attach?: string }>();
  return receipt ? (
    <ReceiptEdit key={receipt} id={receipt} attach={Boolean(attach)} />
  ) : (
    <DraftReview key={draft} id={draft} />
  );
}
