import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/src/infrastructure/theme/theme';
import { radius, type Hue } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { side?: number; hue?: Hue } & ({ icon: IconName } | { letters: string });

/** A tinted square with an icon or a name's initials. */
export function IconTile({ side = 44, hue, ...content }: Props): ReactElement {
  const color = hue ?? 'primary';
  const backgroundColor = usePalette()[`${color}Tint`];
  return (
    <View aria-hidden style={[styles.tile, { minWidth: side, minHeight: side, backgroundColor }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(side * 0.54)} color={color} />
      ) : (
        <AppText variant={side > 56 ? 'section' : 'strong'} color={color}>
          {content.letters}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
