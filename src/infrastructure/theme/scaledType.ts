import type { TextStyle } from 'react-native';

import { typeScale, type TypeVariant } from './tokens';

/** The type scale at the user's text size. Phones scale text themselves. */
export const scaledType: Record<TypeVariant, TextStyle> = typeScale;
