import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { useForeground } from '@/components/useForeground';
import { tellUser, type Destination } from '@/src/features/capture/presentation';
import { currentLocale, useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { radius, shadow, space } from '@/src/infrastructure/theme/tokens';
import { Failure, failureCodeOf } from '@/src/utils/failure';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { arrivals, collectArrivals } from '../data/arrivals';
import { beginNextShare, finishShare, type WaitingShare } from '../data/inbox';
import { readOrder } from '../domain/sharedOrder';
import { takeInFiles, takeInOrder } from './intake';
import { useOpenDestination } from './useOpenDestination';

// A file that brings the app down must not do so at every launch.
const MOST_ATTEMPTS = 3;

function tellNotAdded(reason: string): null {
  void tellUser(currentLocale().t('capture.notAdded'), reason);
  return null;
}

const tellFailure = (error: unknown): null =>
  tellNotAdded(currentLocale().t(`failures.${failureCodeOf(error)}`));

async function takeIn({ id, share, attempts }: WaitingShare): Promise<Destination | null> {
  if (attempts > MOST_ATTEMPTS) throw new Failure('unexpected');
  if ('uris' in share) return takeInFiles(id, share.uris);
  const order = readOrder(share.text);
  return 'refusal' in order
    ? tellNotAdded(currentLocale().t(`intake.refusals.${order.refusal}`))
    : takeInOrder(order);
}

function AddingBanner(): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View style={[styles.banner, { top: useSafeAreaInsets().top + space.sm }]}>
      <ActivityIndicator aria-hidden color={usePalette().onPrimary} />
      <AppText aria-live="polite" variant="label" color="onPrimary">
        {t('capture.adding')}
      </AppText>
    </View>
  );
}

/** Turns what other apps share or open with this one into drafts, one at a time and each once. */
export function ShareService(): ReactElement | null {
  const open = useOpenDestination();
  const [enqueue] = useState(createSerialQueue);
  const [isAdding, setAdding] = useState(false);

  const receive = useCallback(() => {
    async function emptyInbox(): Promise<void> {
      for (let waiting = await beginNextShare(); waiting; waiting = await beginNextShare()) {
        const hasFiles = 'uris' in waiting.share;
        if (hasFiles) setAdding(true);
        const destination = await takeIn(waiting).catch(tellFailure);
        if (hasFiles) setAdding(false);
        await finishShare(waiting, destination !== null);
        if (destination) open(destination);
      }
    }
    // Collecting does not wait its turn: a question about an earlier share may be open for long.
    collectArrivals()
      .then(() => enqueue(emptyInbox))
      .catch(tellFailure);
  }, [enqueue, open]);

  // iOS does not promise that the share extension can open the app, so every return looks as well.
  useForeground(receive);
  useEffect(() => {
    receive();
    return arrivals.subscribe(receive);
  }, [receive]);

  return isAdding ? <AddingBanner /> : null;
}

const useStyles = themedStyles((palette) => ({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.chip,
    backgroundColor: palette.primary,
    boxShadow: shadow.raised,
    pointerEvents: 'none',
  },
}));
