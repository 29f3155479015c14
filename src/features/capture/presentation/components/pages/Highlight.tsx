import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/src/features/reading/domain';
import { themedStyles } from '@/src/infrastructure/theme/theme';

const AIR = 4;

type Props = { frame: Frame; doubtful?: boolean };

export function Highlight({ frame: { left, top, width, height }, doubtful }: Props): ReactElement {
  const styles = useStyles();
  const around = { left: left - AIR, top: top - AIR, width: width + 2 * AIR, height: height + 2 * AIR };
  return <View testID="page-highlight" style={[styles.highlight, doubtful && styles.doubtful, around]} />;
}

const useStyles = themedStyles((palette) => ({
  highlight: {
    position: 'absolute',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.highlight,
  },
  doubtful: { borderColor: palette.warning, backgroundColor: 'transparent' },
}));
