import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';

import { usePalette } from '@/src/infrastructure/theme/theme';
import type { ColorName } from '@/src/infrastructure/theme/tokens';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'primary' }: Props): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
