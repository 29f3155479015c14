import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/src/infrastructure/theme/theme';
import { radius, space, type ColorName } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { color: 'onPrimary', ground: 'primary' },
  tinted: { color: 'primary', ground: 'primaryTint' },
  danger: { color: 'danger', ground: 'dangerTint' },
  quiet: { color: 'primary', ground: null },
} as const satisfies Record<string, { color: ColorName; ground: ColorName | null }>;

export type ButtonKind = keyof typeof KINDS;

type Props = Omit<TouchableProps, 'children'> & { kind?: ButtonKind; icon?: IconName; busy?: boolean };

export function ActionButton({
  kind = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  const { color, ground } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, ground && { backgroundColor: palette[ground] }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <AppText variant="strong" color={color} centered style={styles.label}>
        {rest.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 14,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
