import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import { useCategories } from '@/src/features/categories/presentation/useCategories';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { size, space } from '@/src/infrastructure/theme/tokens';

import type { Choose } from '../../useReceiptFilter';

type Props = { chosen: string | null; choose: Choose };

export const CategoryChips = memo(function CategoryChips({ chosen, choose }: Props): ReactElement {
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
      {[{ id: null, name: t('receipts.list.all') }, ...categories].map(({ id, name }) => (
        <Chip
          key={id ?? 'all'}
          label={name}
          selected={id === chosen}
          onPress={() => choose({ categoryId: id === chosen ? null : id })}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.xs, paddingHorizontal: space.lg },
});
