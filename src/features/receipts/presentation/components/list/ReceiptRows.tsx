import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { useAction } from '@/components/useAction';
import { size, space } from '@/src/infrastructure/theme/tokens';

import type { ReceiptRow } from '../../../domain/receipt';
import type { Choose } from '../../useReceiptFilter';
import type { Answer } from '../../useReceiptWindow';
import { ReceiptCard } from '../ReceiptCard';
import { EmptyList } from './EmptyList';
import { ListHeader } from './ListHeader';

const USUAL_CARD_HEIGHT = 110;

// The phones' default. A browser's is twice that, which doubles the unseen cards that a search has to draw.
const DRAW_DISTANCE = 250;

// By default a row counts only after 250 ms on screen, which no row of a fling reaches.
const SEEN_AT_ONCE = { minimumViewTime: 0 };

const renderSlot: ListRenderItem<ReceiptRow | null> = ({ item }) => (
  <View style={styles.slot}>
    {item ? <ReceiptCard receipt={item} /> : <Card style={styles.pending}>{null}</Card>}
  </View>
);

/** What later features add to the list. */
export type ListExtras = {
  /** Shown above the rows, also where there are none. */
  notice?: ReactNode;
  /** Makes the list one that can be pulled down. */
  onRefresh?: () => Promise<unknown>;
};

type Props = ListExtras &
  Answer & {
    onTopRow: (index: number) => void;
    hasArchive: boolean;
    choose: Choose;
  };

export const ReceiptRows = memo(function ReceiptRows({
  filter,
  slots,
  partial,
  onTopRow,
  hasArchive,
  choose,
  notice,
  onRefresh,
}: Props): ReactElement {
  const refreshing = useAction();
  const list = useRef<FlashListRef<ReceiptRow | null>>(null);
  const { text, shelf } = filter;
  const filterKey = JSON.stringify(filter);

  useScrollToTop(list);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset())
      list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={list}
      data={slots}
      // By position, since most slots are empty. The list holds its place by these keys, but not across filters.
      keyExtractor={(_slot, index) => `${index} ${filterKey}`}
      renderItem={renderSlot}
      drawDistance={DRAW_DISTANCE}
      viewabilityConfig={SEEN_AT_ONCE}
      onViewableItemsChanged={({ viewableItems: [top] }) => top && onTopRow(top.index ?? 0)}
      ListHeaderComponent={
        <ListHeader
          offersArchive={shelf === 'both' || (shelf === 'active' && (hasArchive || text !== ''))}
          includesArchive={shelf === 'both'}
          choose={choose}
          notice={notice}
          partial={partial}
        />
      }
      refreshing={refreshing.busy}
      onRefresh={onRefresh && (() => void refreshing.run(onRefresh))}
      ListEmptyComponent={<EmptyList filter={filter} hasArchive={hasArchive} choose={choose} />}
      // In a browser `keyboardDismissMode` would also leave the search field when new results scroll up.
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: size.tabBarOverhang },
  slot: { paddingTop: space.md, paddingHorizontal: space.lg },
  pending: { height: USUAL_CARD_HEIGHT },
});
