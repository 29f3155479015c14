import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { space } from '@/src/infrastructure/theme/tokens';

export type Offer = { label: string; take: () => void; icon?: IconName };

export function ChipRow({ offers }: { offers: readonly Offer[] }): ReactElement | null {
  if (offers.length === 0) return null;
  return (
    <View style={styles.row}>
      {offers.map(({ label, take, icon }) => (
        <Chip key={label} label={label} icon={icon} onPress={take} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
