import { StyleSheet, type TextStyle } from 'react-native';

import { typeScale, type TypeVariant } from './tokens';

const rem = (points: number): string => `${points / 16}rem`;

/** In rem, since a browser applies the user's text size to nothing else. */
export const scaledType = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([variant, style]) => [
      variant,
      { ...style, fontSize: rem(style.fontSize), lineHeight: rem(style.lineHeight) } as unknown as TextStyle,
    ]),
  ),
) as Record<TypeVariant, TextStyle>;
