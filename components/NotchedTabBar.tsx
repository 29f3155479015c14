import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { shadow, size, space } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BAR_HEIGHT = 64;
const BUTTON_SIDE = 64;
const BUTTON_RISE = 28;
const NOTCH_RADIUS = BUTTON_SIDE / 2 + 7;
const SHOULDER = 12;
const NARROW_WINDOW = 380;

/** The bar's top edge: flat, over a soft shoulder, round the button, and flat again. */
function topEdge(width: number): string {
  const left = width / 2 - NOTCH_RADIUS;
  const right = width / 2 + NOTCH_RADIUS;
  return [
    `M-1,0.5 H${left - SHOULDER} Q${left},0.5 ${left + 1},${SHOULDER}`,
    `A${NOTCH_RADIUS},${NOTCH_RADIUS} 0 0 0 ${right - 1},${SHOULDER}`,
    `Q${right},0.5 ${right + SHOULDER},0.5 H${width + 1}`,
  ].join(' ');
}

type Props = BottomTabBarProps & { addLabel: string; onAdd: () => void };

export function NotchedTabBar({
  state,
  descriptors,
  navigation,
  insets,
  addLabel,
  onAdd,
}: Props): ReactElement {
  const { width } = useWindowDimensions();
  const palette = usePalette();
  const styles = useStyles();
  const height = BAR_HEIGHT + insets.bottom;

  const tabs = state.routes.map((route, index) => {
    const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
    const focused = index === state.index;
    const color = focused ? 'primary' : 'muted';
    const open = (): void => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      navigation.navigate(route.name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={title}
        aria-selected={focused}
        onPress={open}
        style={styles.tab}
      >
        {tabBarIcon?.({ focused, color: palette[color], size: 24 })}
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, width < NARROW_WINDOW && styles.narrowLabel]}
        >
          {title}
        </AppText>
        <View style={[styles.dot, focused && styles.activeDot]} />
      </Touchable>
    );
  });
  const half = tabs.length / 2;

  // The frame reaches up round the button: Android sends no touch to a child outside its parent.
  return (
    <View role="navigation" style={[styles.frame, { height: height + BUTTON_RISE }]}>
      <View aria-hidden style={styles.ground}>
        <Svg width={width} height={height}>
          <Path d={`${topEdge(width)} V${height + 1} H-1 Z`} fill={palette.card} stroke={palette.divider} />
        </Svg>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, half)}
        <View style={styles.gap} />
        {tabs.slice(half)}
      </View>
      <Touchable label={addLabel} onPress={onAdd} style={styles.add}>
        <Icon name="add" size={32} color="onPrimary" />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    marginTop: -BUTTON_RISE,
    paddingTop: BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  ground: { ...StyleSheet.absoluteFillObject, top: BUTTON_RISE, backgroundColor: palette.background },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: size.contentWidth, height: BAR_HEIGHT },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: space.xs },
  // As in the system's own tab bars, the labels keep their size.
  label: { maxWidth: '100%', fontSize: 12, lineHeight: 16 },
  narrowLabel: { fontSize: 10 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  activeDot: { backgroundColor: palette.primary },
  gap: { width: BUTTON_SIDE + space.sm },
  add: {
    position: 'absolute',
    top: 0,
    width: BUTTON_SIDE,
    height: BUTTON_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BUTTON_SIDE / 2,
    backgroundColor: palette.primary,
    boxShadow: shadow.raised,
  },
}));
