import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { useCategories } from '@/src/features/categories/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { size, space } from '@/src/infrastructure/theme/tokens';

import type { Choose } from '../../useReceiptFilter';

type Props = {
  categoryId: string | null;
  /** Null where it is not offered. */
  endingSoon: boolean | null;
  choose: Choose;
};

export const ListFilters = memo(function ListFilters({
  categoryId,
  endingSoon,
  choose,
}: Props): ReactElement {
  const { t } = useLocale();
  const categories = useCategories();
  const { width } = useWindowDimensions();
  return (
    <ScrollView
      horizontal
      // A wide window is often worked with a mouse, which needs a bar to drag.
      showsHorizontalScrollIndicator={width > size.contentWidth}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('receipts.list.all')}
        selected={categoryId === null && !endingSoon}
        onPress={() => choose({ categoryId: null, endingSoon: false })}
      />
      {endingSoon !== null && (
        <Chip
          icon="schedule"
          label={t('receipts.list.endingSoon')}
          selected={endingSoon}
          onPress={() => choose({ endingSoon: !endingSoon })}
        />
      )}
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === categoryId}
          onPress={() => choose({ categoryId: id === categoryId ? null : id })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xs, paddingHorizontal: space.lg },
});
