import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { side?: number } & ({ icon: IconName } | { letters: string });

/** A tinted square with an icon or a name's initials. */
export function IconTile({ side = 44, ...content }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { minWidth: side, minHeight: side }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(side * 0.54)} />
      ) : (
        <AppText variant={side > 56 ? 'section' : 'strong'} color="primary">
          {content.letters}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.primaryTint,
  },
}));
