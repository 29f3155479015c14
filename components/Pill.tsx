import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/infrastructure/theme/theme';
import { radius, space, tones, type Tone } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { text: string; tone: Tone; icon?: IconName };

export function Pill({ text, tone, icon }: Props): ReactElement {
  const { color, ground } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[ground] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="small" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
  },
  text: { flexShrink: 1 },
});
