import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { QueryPlaceholder } from '@/components/Placeholder';
import { TabScreen } from '@/components/Screen';
import { QuotaBanner } from '@/src/features/unlock/presentation/components/QuotaBanner';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import { size, space } from '@/src/infrastructure/theme/tokens';

import { hasArchivedReceipts } from '../../data/receiptRows';
import type { ReceiptRow } from '../../domain/receipt';
import { EmptyList } from '../components/EmptyList';
import { IncludeArchived, ListFilters } from '../components/ListFilters';
import { ReceiptCard } from '../components/ReceiptCard';
import { useReceiptFilter } from '../useReceiptFilter';
import { useReceiptWindow } from '../useReceiptWindow';

const { useHasArchiveQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    hasArchive: build.query<boolean, void>({
      query: () => () => readDb(hasArchivedReceipts),
      providesTags: ['receipts'],
    }),
  }),
});

const USUAL_CARD_HEIGHT = 110;

// By default a row counts only after 250 ms on screen, which no row of a fling reaches.
const SEEN_AT_ONCE = { minimumViewTime: 0 };

const renderSlot: ListRenderItem<ReceiptRow | null> = ({ item }) => (
  <View style={styles.slot}>
    {item ? <ReceiptCard receipt={item} /> : <Card style={styles.pending}>{null}</Card>}
  </View>
);

export function ReceiptListScreen(): ReactElement {
  const { t } = useLocale();
  const list = useRef<FlashListRef<ReceiptRow | null>>(null);
  const controls = useReceiptFilter();
  const { query, filter, slots, onTopRow } = useReceiptWindow(controls.filter);
  const hasArchive = useHasArchiveQuery().data ?? false;
  const { archiveView, choose } = controls;
  const shown = JSON.stringify(filter);

  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [shown]);

  return (
    <TabScreen
      title={t('tabs.receipts')}
      actions={
        <Chip
          icon="inventory-2"
          label={t('receipts.archived')}
          selected={archiveView}
          onPress={() => choose({ archiveView: !archiveView })}
        />
      }
    >
      <ListFilters controls={controls} />
      {filter && !query.error ? (
        <FlashList
          ref={list}
          data={slots}
          keyExtractor={(_slot, index) => `${index} ${shown}`}
          renderItem={renderSlot}
          viewabilityConfig={SEEN_AT_ONCE}
          onViewableItemsChanged={({ viewableItems: [top] }) => top && onTopRow(top.index ?? 0)}
          ListHeaderComponent={
            <View style={styles.header}>
              <IncludeArchived controls={controls} hasArchive={hasArchive} />
              <QuotaBanner />
            </View>
          }
          ListEmptyComponent={<EmptyList filter={filter} hasArchive={hasArchive} choose={choose} />}
          // In a browser `keyboardDismissMode` would also leave the search field when new results scroll up.
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: size.tabBarOverhang },
  header: { paddingTop: space.xs, paddingHorizontal: space.lg },
  slot: { paddingTop: space.md, paddingHorizontal: space.lg },
  pending: { height: USUAL_CARD_HEIGHT },
});
