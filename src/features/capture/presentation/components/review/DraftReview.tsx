import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { LoadingPlaceholder, QueryPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { changeDraft } from '../../../data/draftStore';
import type { OpenDraft } from '../../../data/openDraft';
import { pagesKeyOf } from '../../../domain/draft';
import { useOpenDraftQuery } from '../../draftQueries';
import { useDiscardOnLeave } from '../../useDiscardOnLeave';
import { useDraftEditor } from '../../useDraftEditor';
import { AddPagesSheet, ArrangePagesSheet } from '../pages/PageSheets';
import { ReadingStage } from './ReadingStage';
import { ReviewForm } from './ReviewForm';
import type { ReviewQueue } from './ReviewQueue';

type PageSheet = 'add' | 'arrange' | null;

type Options = {
  /** Begins by asking for a file. */
  attach?: boolean;
  queue?: ReviewQueue;
};

/** Reading, then the form. */
function DraftSteps({ open, attach, queue }: Options & { open: OpenDraft }): ReactElement {
  const editor = useDraftEditor(open);
  const { draft } = editor;
  const pagesKey = pagesKeyOf(draft.pages);
  const [sheet, setSheet] = useState<PageSheet>(attach && !draft.hasContent ? 'add' : null);
  const [stoppedAt, setStoppedAt] = useState<string>();
  const stop = useCallback(() => setStoppedAt(pagesKey), [pagesKey]);
  const rereading = useAction();
  const focused = useIsFocused();
  useDiscardOnLeave(draft.id, !queue);

  async function readAgain(): Promise<void> {
    await changeDraft(draft.id, (stored) => ({ ...stored, reading: 'due' }));
    setStoppedAt(undefined);
  }

  const due = draft.reading === 'due';
  const stopped = due && stoppedAt === pagesKey;
  // Reading waits while the user is still adding or arranging pages.
  if (due && !stopped && !sheet && focused)
    return <ReadingStage key={pagesKey} draft={draft} onStop={stop} />;
  return (
    <>
      <ReviewForm
        editor={{ ...editor, failure: editor.failure ?? rereading.failure }}
        queue={queue}
        readingStopped={stopped}
        onReadAgain={() => void rereading.run(readAgain)}
        onAddPages={() => setSheet('add')}
        onArrangePages={() => setSheet('arrange')}
      />
      {sheet === 'add' && <AddPagesSheet draft={draft} onClose={() => setSheet(null)} />}
      {sheet === 'arrange' && <ArrangePagesSheet draft={draft} onClose={() => setSheet(null)} />}
    </>
  );
}

/** Key it by its `id`. */
export function DraftReview({ id, ...options }: Options & { id: string }): ReactElement {
  const { t } = useLocale();
  const query = useOpenDraftQuery(id);
  // A draft that was saved or discarded stays in view while its screen slides away.
  const [open, setOpen] = useState<OpenDraft>();
  if (query.data && (open || !query.isFetching) && query.data !== open) setOpen(query.data);

  if (open) return <DraftSteps open={open} {...options} />;
  if (query.isFetching) return <LoadingPlaceholder />;
  return (
    <StackScreen title={t('review.title')}>
      <QueryPlaceholder query={query} />
    </StackScreen>
  );
}
