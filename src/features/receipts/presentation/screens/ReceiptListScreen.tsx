import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { QueryPlaceholder } from '@/components/Placeholder';
import { TabScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import { space } from '@/src/infrastructure/theme/tokens';

import { hasArchivedReceipts } from '../../data/receiptRows';
import type { ReceiptFilter } from '../../domain/search';
import { CategoryChips } from '../components/list/CategoryChips';
import { ReceiptRows, type ListExtras } from '../components/list/ReceiptRows';
import { useReceiptFilter, type Choose } from '../useReceiptFilter';
import { useReceiptWindow } from '../useReceiptWindow';

const { useHasArchiveQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    hasArchive: build.query<boolean, void>({
      query: () => () => readDb(hasArchivedReceipts),
      providesTags: ['receipts'],
    }),
  }),
});

const Results = memo(function Results({
  filter,
  choose,
  ...extras
}: ListExtras & {
  filter: ReceiptFilter;
  choose: Choose;
}): ReactElement {
  const { query, filter: answered, ...window } = useReceiptWindow(filter);
  const archive = useHasArchiveQuery();
  if (!answered || query.error || archive.isLoading) return <QueryPlaceholder query={query} />;
  return (
    <ReceiptRows
      {...window}
      {...extras}
      filter={answered}
      hasArchive={archive.data ?? false}
      choose={choose}
    />
  );
});

export function ReceiptListScreen(extras: ListExtras): ReactElement {
  const { t } = useLocale();
  const { typed, categoryId, archiveView, filter, choose } = useReceiptFilter();

  return (
    <TabScreen
      title={t('tabs.receipts')}
      actions={
        <Chip
          icon="inventory-2"
          label={t('receipts.list.archiveView')}
          selected={archiveView}
          onPress={() => choose({ archiveView: !archiveView })}
        />
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('receipts.list.search')}
          value={typed}
          onChange={(text) => choose({ typed: text })}
        />
      </View>
      <CategoryChips chosen={categoryId} choose={choose} />
      <Results {...extras} filter={filter} choose={choose} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: space.xs, paddingHorizontal: space.lg } });
