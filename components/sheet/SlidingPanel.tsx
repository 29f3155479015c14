import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, size, space } from '@/src/infrastructure/theme/tokens';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SLIDE_OUT_MS, type CloseSheet } from './useSheetExit';

const SLIDE_IN = { duration: 240, easing: Easing.out(Easing.cubic) };
const DRAG_START = 8;
const CLOSING_DRAG = 90;
const CLOSING_SPEED = 700;

export type SheetContent = ReactNode | ((close: CloseSheet) => ReactNode);

type Props = { title: string; leaving: boolean; close: CloseSheet; children: SheetContent };

/** The sheet over its scrim. It slides in, and follows a drag on its header. */
export function SlidingPanel({ title, leaving, close, children }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const height = useSharedValue(useWindowDimensions().height);
  const away = useSharedValue(1);
  const dragged = useSharedValue(0);
  const dismiss = (): void => close();

  useEffect(() => {
    away.set(leaving ? withTiming(1, { duration: SLIDE_OUT_MS }) : withTiming(0, SLIDE_IN));
  }, [away, leaving]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, released) => {
      if (released && (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED)) scheduleOnRN(dismiss);
      else dragged.set(withTiming(0, SLIDE_IN));
    });
  const fading = useAnimatedStyle(() => ({ opacity: 1 - away.get() }));
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateY: away.get() * height.get() + dragged.get() }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: top + space.xl }]}>
      <Animated.View style={[styles.scrim, fading]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
        style={[styles.sheet, leaving && styles.leaving, sliding]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="section" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" color="muted" label={t('common.close')} onPress={dismiss} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          {typeof children === 'function' ? children(close) : children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.contentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  leaving: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.md,
    borderRadius: 2,
    backgroundColor: palette.divider,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
}));
