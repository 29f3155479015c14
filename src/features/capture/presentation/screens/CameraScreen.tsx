import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { FailureNotice } from '@/components/Notice';
import { goBack } from '@/components/Screen';
import { pagesOf } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { size, space } from '@/src/infrastructure/theme/tokens';

import { reviewHref, type CameraParams } from '../captureLinks';
import { FramingGuide } from '../components/camera/FramingGuide';
import { NoCamera } from '../components/camera/NoCamera';
import { ShutterBar } from '../components/camera/ShutterBar';
import { Viewfinder } from '../components/camera/Viewfinder';
import type { CameraState, Shutter } from '../components/camera/ViewfinderProps';
import { useOpenDraftQuery } from '../draftQueries';
import { importFiles } from '../importFiles';
import { useIsBehind, useOpenInPlace } from '../stackNavigation';
import { useCaptureRoutes } from '../useCaptureRoutes';

function goBackAnd(then?: () => void): void {
  goBack();
  then?.();
}

/** Takes one photo, or for a scan as many as the user wants. Each shot is in the draft before the next. */
export function CameraScreen(): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const params = useLocalSearchParams<CameraParams>();
  const [draftId] = useState(() => params.draft ?? randomUUID());
  const source = params.source === 'scan' ? 'scan' : 'camera';
  const target = { draftId, replacing: params.replacing };

  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [torch, setTorch] = useState(false);
  const focused = useIsFocused();
  const openInPlace = useOpenInPlace();
  const reviewIsBehind = useIsBehind('review', draftId);
  const routes = useCaptureRoutes(target, reviewIsBehind ? goBackAnd : undefined);
  const pages = pagesOf(useOpenDraftQuery(draftId).data?.draft.pages ?? []);
  const lastPage = source === 'scan' ? pages[pages.length - 1] : undefined;

  const toReview = (): void => (reviewIsBehind ? goBack() : openInPlace(reviewHref(draftId)));

  async function shoot(): Promise<void> {
    if (!shutter.current) return;
    await importFiles({ ...target, source }, [await shutter.current.shoot()]);
    if (source === 'camera') toReview();
  }

  const blocked = state === 'denied' || state === 'unavailable' ? state : null;
  return (
    <View style={styles.screen}>
      <SafeAreaView role="main" style={[styles.screen, blocked && styles.hidden]}>
        {focused && !blocked && <StatusBar style="light" />}
        <View style={styles.header}>
          <IconButton
            icon="close"
            color="onStage"
            label={t('common.close')}
            disabled={routes.busy}
            onPress={() => (pages.length > 0 ? toReview() : goBack())}
          />
          <AppText
            role="heading"
            aria-live="polite"
            variant="strong"
            color="onStage"
            centered
            style={styles.title}
          >
            {lastPage ? t('capture.pages', { count: pages.length }) : t(`capture.routes.${source}.title`)}
          </AppText>
          <View style={styles.torch}>
            {state === 'readyWithTorch' && (
              <IconButton
                role="switch"
                aria-checked={torch}
                icon={torch ? 'flashlight-on' : 'flashlight-off'}
                color={torch ? 'accent' : 'onStage'}
                label={t('capture.camera.torch')}
                onPress={() => setTorch(!torch)}
              />
            )}
          </View>
        </View>
        <View style={styles.screen}>
          {focused && <Viewfinder ref={shutter} torch={torch} onState={setState} />}
          <FramingGuide hint={t(lastPage ? 'capture.camera.hintNext' : 'capture.camera.hint')} />
          <View style={styles.failure}>{!blocked && <FailureNotice code={routes.failure} />}</View>
        </View>
        <ShutterBar
          ready={state === 'ready' || state === 'readyWithTorch'}
          busy={routes.busy}
          lastPage={lastPage}
          onShoot={() => routes.run(shoot)}
          onDone={toReview}
        />
      </SafeAreaView>
      {blocked && <NoCamera reason={blocked} routes={routes} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.stage },
  // The viewfinder stays mounted, so that it starts as soon as the permission is given.
  hidden: { display: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  title: { flex: 1 },
  torch: { minWidth: size.touch },
  failure: { position: 'absolute', top: space.lg, left: space.lg, right: space.lg },
}));
