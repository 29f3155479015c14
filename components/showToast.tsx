import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, shadow, size, space } from '@/src/infrastructure/theme/tokens';
import { createObservable } from '@/src/utils/observable';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useJustChanged } from './useJustChanged';

interface Toast {
  text: string;
  action?: { label: string; run: () => unknown };
}

const SHOWN_MS = 6000;
const ABOVE_TAB_BAR = 64 + size.tabBarOverhang;

const current = createObservable<Toast | null>(null);

/** Says for a few seconds what has just happened, in the place of any earlier message. */
export function showToast(toast: Toast): void {
  current.set(toast);
  AccessibilityInfo.announceForAccessibility(toast.text);
}

/** Mounted once, at the root. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const toast = useSyncExternalStore(current.subscribe, current.get);
  const justShown = useJustChanged(toast);
  useEffect(() => () => current.set(null), []);
  useEffect(() => {
    const timer = toast && setTimeout(() => current.set(null), SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);
  if (!toast) return null;

  const { text, action } = toast;
  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <View style={styles.toast}>
        <AppText role="status" variant="caption" color="onPrimary" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            disabled={justShown}
            onPress={() => {
              current.set(null);
              action.run();
            }}
            style={styles.action}
          >
            <AppText variant="label" color="onPrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 480,
    borderRadius: radius.control,
    backgroundColor: palette.primary,
    boxShadow: shadow.raised,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 14, paddingHorizontal: space.lg },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
}));
