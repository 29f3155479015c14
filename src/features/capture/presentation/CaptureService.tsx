import { router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { recoverCaptures } from '../data/recovery';
import { reviewHref } from './captureLinks';
import { FileDropTarget } from './components/FileDropTarget';
import { UnfinishedDrafts } from './components/UnfinishedDrafts';
import { useUnfinishedDraftsQuery } from './draftQueries';

function ResumeOffer({ ids, onClose }: { ids: string[]; onClose: () => void }): ReactElement | null {
  const { t } = useLocale();
  // Not the cached list: it may still hold the draft that was closed a moment ago.
  const { data, isFetching } = useUnfinishedDraftsQuery();
  const [shown, setShown] = useState(false);
  const drafts = (data ?? []).filter(({ draft }) => ids.includes(draft.id));
  if (!shown && !isFetching && data) setShown(true);
  const [latest] = drafts;
  if (!shown || !latest) return null;

  function resume(draftId: string): void {
    onClose();
    router.push(reviewHref(draftId));
  }

  return (
    <Sheet title={t('capture.unfinished.title', { count: drafts.length })} onClose={onClose}>
      <AppText color="muted">{t('capture.unfinished.text')}</AppText>
      <UnfinishedDrafts drafts={drafts} onResume={resume} />
      {drafts.length === 1 && (
        <ActionButton label={t('capture.unfinished.goOn')} onPress={() => resume(latest.draft.id)} />
      )}
    </Sheet>
  );
}

/** Offers what the last run left unfinished, once the user is on the list, and takes dropped files. */
export function CaptureService(): ReactElement {
  const [leftIds, setLeftIds] = useState<string[]>([]);
  const onList = usePathname() === '/';

  useEffect(() => {
    // If this fails, the Capture sheet still lists the drafts, and the next launch tries again.
    recoverCaptures().then((ids) => ids.length > 0 && setLeftIds(ids), console.warn);
  }, []);

  return (
    <>
      {onList && leftIds.length > 0 && <ResumeOffer ids={leftIds} onClose={() => setLeftIds([])} />}
      <FileDropTarget />
    </>
  );
}
