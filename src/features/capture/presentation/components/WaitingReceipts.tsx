import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { allowsNewReceipt } from '@/src/features/unlock/domain';
import { useQuota } from '@/src/features/unlock/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { PILE_HREF, reviewHref } from '../captureLinks';
import { useUnfinishedDraftsQuery } from '../draftQueries';
import { PileRow } from '../pile/PileRow';
import { UnfinishedDrafts } from './UnfinishedDrafts';

function KeptDrafts(): ReactElement | null {
  const { t } = useLocale();
  const drafts = (useUnfinishedDraftsQuery().data ?? []).filter(({ draft }) => !draft.savedHashes);
  if (drafts.length === 0) return null;
  return (
    <>
      <AppText role="heading" aria-level={2} variant="overline" color="muted">
        {t('capture.unfinished.kept')}
      </AppText>
      <UnfinishedDrafts drafts={drafts} onResume={(id) => router.push(reviewHref(id))} />
    </>
  );
}

/** For the top of the list: the pile, and at the free limit the drafts that the Capture sheet would show. */
export function WaitingReceipts(): ReactElement {
  const quota = useQuota();
  return (
    <>
      <PileRow onPress={() => router.push(PILE_HREF)} />
      {quota && !allowsNewReceipt(quota) && <KeptDrafts />}
    </>
  );
}
