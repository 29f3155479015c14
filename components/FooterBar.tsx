import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

type Props = {
  children: ReactNode;
  /** Its height above the home bar. */
  onHeight?: (height: number) => void;
};

/** Holds a screen's main buttons below what scrolls. */
export function FooterBar({ children, onHeight }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      onLayout={(event) => onHeight?.(event.nativeEvent.layout.height - bottom)}
      style={[styles.bar, { paddingBottom: bottom + space.md }]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.background,
  },
}));
