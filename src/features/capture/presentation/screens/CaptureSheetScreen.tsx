import { randomUUID } from 'expo-crypto';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { goBack } from '@/components/Screen';
import { SheetPanel } from '@/components/Sheet';
import { hasFreeSlot } from '@/src/features/unlock/data';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { startManualDraft } from '../../data/draftBeginning';
import { PILE_HREF, reviewHref, unlockHref } from '../captureLinks';
import { RouteRows } from '../components/RouteRows';
import { UnfinishedDrafts } from '../components/UnfinishedDrafts';
import { useUnfinishedDraftsQuery } from '../draftQueries';
import { PileRow } from '../pile/PileRow';
import { useOpenInPlace } from '../stackNavigation';
import { useCaptureRoutes } from '../useCaptureRoutes';

function CaptureChoices(): ReactElement {
  const { t } = useLocale();
  const [draftId] = useState(randomUUID);
  const routes = useCaptureRoutes({ draftId });
  const openInPlace = useOpenInPlace();
  const unfinished = (useUnfinishedDraftsQuery().data ?? []).filter(({ draft }) => draft.id !== draftId);

  return (
    <SheetPanel title={t('capture.title')} onClose={goBack}>
      <PileRow onPress={() => openInPlace(PILE_HREF)} />
      {unfinished.length > 0 && (
        <>
          <AppText role="heading" aria-level={2} variant="overline" color="muted">
            {t('capture.unfinished.title', { count: unfinished.length })}
          </AppText>
          <UnfinishedDrafts drafts={unfinished} onResume={(id) => openInPlace(reviewHref(id))} />
          <View />
        </>
      )}
      <RouteRows routes={routes} />
      <View style={styles.quietChoices}>
        <ActionButton
          kind="quiet"
          icon="edit"
          label={t('capture.byHand')}
          onPress={() => routes.run(async () => openInPlace(reviewHref(await startManualDraft())))}
          style={styles.quietChoice}
        />
        <ActionButton
          kind="quiet"
          icon="link"
          label={t('capture.pasteLink')}
          onPress={() => routes.run(async () => openInPlace('/share'))}
          style={styles.quietChoice}
        />
      </View>
    </SheetPanel>
  );
}

export function CaptureSheetScreen(): ReactElement | null {
  // Not the cached quota, which still says "full" for a moment after unlocking. If this fails, Save checks again.
  const [allowed, setAllowed] = useState<boolean>();
  useEffect(() => void hasFreeSlot().then(setAllowed, () => setAllowed(true)), []);
  if (allowed === undefined) return null;
  return allowed ? <CaptureChoices /> : <Redirect href={unlockHref('/capture')} />;
}

const styles = StyleSheet.create({
  quietChoices: { flexDirection: 'row', flexWrap: 'wrap' },
  quietChoice: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
