import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { scaledType } from '@/src/infrastructure/theme/scaledType';
import { usePalette } from '@/src/infrastructure/theme/theme';
import type { ColorName, TypeVariant } from '@/src/infrastructure/theme/tokens';

type Props = TextProps & { variant?: TypeVariant; color?: ColorName; centered?: boolean };

export function AppText({ variant = 'body', color = 'text', centered, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text
      style={[scaledType[variant], { color: palette[color] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
