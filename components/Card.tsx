import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, shadow, space } from '@/src/infrastructure/theme/tokens';

import { Touchable, type TouchableProps } from './Touchable';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function Card({ children, style }: Props): ReactElement {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

export function TouchableCard({ style, ...rest }: TouchableProps): ReactElement {
  return <Touchable style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    boxShadow: shadow.card,
  },
}));
