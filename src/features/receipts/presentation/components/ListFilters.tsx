import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { SearchField } from '@/components/SearchField';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { FilterControls } from '../useReceiptFilter';

type Props = { controls: FilterControls };

export function ListFilters({ controls }: Props): ReactElement {
  const { t } = useLocale();
  const { typed, categories, categoryId, choose } = controls;

  return (
    <View style={styles.filters}>
      <View style={styles.inset}>
        <SearchField
          label={t('receipts.list.search')}
          value={typed}
          onChange={(text) => choose({ typed: text })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.inset, styles.chips]}
      >
        <Chip
          label={t('receipts.list.all')}
          selected={categoryId === null}
          onPress={() => choose({ categoryId: null })}
        />
        {categories.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            selected={id === categoryId}
            onPress={() => choose({ categoryId: id === categoryId ? null : id })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

/** Offered while searching, and whenever the archive holds something. */
export function IncludeArchived({
  controls,
  hasArchive,
}: Props & { hasArchive: boolean }): ReactElement | null {
  const { t } = useLocale();
  const { typed, archiveView, includeArchived, choose } = controls;
  if (archiveView || !(hasArchive || includeArchived || typed !== '')) return null;
  return (
    <Touchable
      role="checkbox"
      aria-checked={includeArchived}
      label={t('receipts.list.includeArchived')}
      onPress={() => choose({ includeArchived: !includeArchived })}
      style={styles.checkbox}
    >
      <Icon
        name={includeArchived ? 'check-box' : 'check-box-outline-blank'}
        size={22}
        color={includeArchived ? 'primary' : 'muted'}
      />
      <AppText variant="caption" style={styles.checkboxLabel}>
        {t('receipts.list.includeArchived')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filters: { paddingVertical: space.xs },
  inset: { paddingHorizontal: space.lg },
  chips: { gap: space.sm, paddingTop: space.sm },
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    marginTop: -space.xs,
  },
  checkboxLabel: { flexShrink: 1 },
});
