import { useIsFocused } from '@react-navigation/native';
import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { FailurePlaceholder, LoadingPlaceholder, QueryPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

import { startEditDraft } from '../../data/draftStore';
import { pagesKeyOf } from '../../domain/draft';
import { AddPagesSheet, ArrangePagesSheet } from '../components/pages/PageSheets';
import { ReadingStage } from '../components/review/ReadingStage';
import { ReviewForm } from '../components/review/ReviewForm';
import { useOpenDraftQuery, type OpenDraft } from '../draftQueries';
import { useDiscardOnLeave } from '../useDiscardOnLeave';

type PageSheet = 'add' | 'arrange' | null;

/** Reading, then the form. The form is built anew after each reading, from the texts in the draft. */
function DraftSteps({ open, attach }: { open: OpenDraft; attach: boolean }): ReactElement {
  const { draft } = open;
  const pagesKey = pagesKeyOf(draft.pages);
  const [sheet, setSheet] = useState<PageSheet>(attach && !draft.hasContent ? 'add' : null);
  const [stoppedAt, setStoppedAt] = useState<string>();
  const stop = useCallback(() => setStoppedAt(pagesKey), [pagesKey]);
  const focused = useIsFocused();
  useDiscardOnLeave(draft.id);

  const due = draft.reading === 'due';
  const stopped = due && stoppedAt === pagesKey;
  // Reading waits while the user is still adding or arranging pages.
  if (due && !stopped && !sheet && focused)
    return <ReadingStage key={pagesKey} draft={draft} onStop={stop} />;
  return (
    <>
      <ReviewForm
        {...open}
        readingStopped={stopped}
        onReadAgain={() => setStoppedAt(undefined)}
        onAddPages={() => setSheet('add')}
        onArrangePages={() => setSheet('arrange')}
      />
      {sheet === 'add' && <AddPagesSheet draft={draft} onClose={() => setSheet(null)} />}
      {sheet === 'arrange' && <ArrangePagesSheet draft={draft} onClose={() => setSheet(null)} />}
    </>
  );
}

function DraftReview({ id, attach = false }: { id: string; attach?: boolean }): ReactElement {
  const { t } = useLocale();
  const query = useOpenDraftQuery(id);
  // A draft that was saved or discarded stays in view while its screen slides away.
  const [open, setOpen] = useState<OpenDraft>();
  if (query.data && !query.isFetching && query.data !== open) setOpen(query.data);

  if (open) return <DraftSteps open={open} attach={attach} />;
  if (query.isFetching) return <LoadingPlaceholder />;
  return (
    <StackScreen title={t('review.title')}>
      <QueryPlaceholder query={query} />
    </StackScreen>
  );
}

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
