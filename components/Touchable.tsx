import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { size } from '@/src/infrastructure/theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** What a screen reader says. No control goes without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
