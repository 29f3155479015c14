import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { space } from '@/src/infrastructure/theme/tokens';

export type Offer = { label: string; take: () => void; icon?: IconName };

const MAX_WRAPPED = 3;

/** A few chips wrap. More scroll sideways, so that they push no field out of sight. */
export function ChipRow({ offers }: { offers: readonly Offer[] }): ReactElement | null {
  if (offers.length === 0) return null;
  const chips = offers.map(({ label, take, icon }) => (
    <Chip key={label} label={label} icon={icon} onPress={take} />
  ));
  if (offers.length <= MAX_WRAPPED) return <View style={[styles.row, styles.wrapped]}>{chips}</View>;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.row}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
});
