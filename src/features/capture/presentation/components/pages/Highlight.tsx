import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Frame } from '@/src/features/reading/domain/TextReader';
import { themedStyles } from '@/src/infrastructure/theme/theme';

const AIR = 4;

export function Highlight({ frame: { left, top, width, height } }: { frame: Frame }): ReactElement {
  const around = { left: left - AIR, top: top - AIR, width: width + 2 * AIR, height: height + 2 * AIR };
  return <View testID="page-highlight" style={[useStyles().highlight, around]} />;
}

const useStyles = themedStyles((palette) => ({
  highlight: {
    position: 'absolute',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.highlight,
  },
}));
