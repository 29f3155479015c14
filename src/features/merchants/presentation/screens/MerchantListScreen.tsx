import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useDeferredValue, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { EmptyPlaceholder, QueryPlaceholder } from '@/components/Placeholder';
import { ScreenScroll, TabScreen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { size, space } from '@/src/infrastructure/theme/tokens';

import type { MerchantRow } from '../../data/merchantRows';
import { matchingNames, underLetters } from '../../domain/directory';
import { MerchantCard } from '../components/MerchantCard';
import { useMerchantRowsQuery } from '../merchantQueries';

/** A merchant, or the letter above a group of them. */
type Entry = MerchantRow | string;

const renderEntry: ListRenderItem<Entry> = ({ item }) => (
  <View style={styles.entry}>
    {typeof item === 'string' ? (
      <AppText role="heading" aria-level={2} variant="overline" color="muted" style={styles.letter}>
        {item}
      </AppText>
    ) : (
      <MerchantCard merchant={item} />
    )}
  </View>
);

function Directory({ merchants }: { merchants: MerchantRow[] }): ReactElement {
  const { t } = useLocale();
  const list = useRef<FlashListRef<Entry>>(null);
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed);
  const entries = useMemo(() => underLetters(matchingNames(merchants, text)), [merchants, text]);

  useScrollToTop(list);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('merchants.list.search')} value={typed} onChange={setTyped} />
      </View>
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={(entry) => typeof entry}
        renderItem={renderEntry}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon="search-off"
            title={t('merchants.list.noMatch')}
            text={t('merchants.list.noMatchText')}
          />
        }
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function NoMerchants(): ReactElement {
  const { t } = useLocale();
  return (
    <ScreenScroll>
      <EmptyPlaceholder
        icon="storefront"
        title={t('merchants.list.empty')}
        text={t('merchants.list.emptyText')}
      >
        <ActionButton label={t('merchants.list.scan')} onPress={() => router.navigate('/capture')} />
      </EmptyPlaceholder>
    </ScreenScroll>
  );
}

export function MerchantListScreen(): ReactElement {
  const { t } = useLocale();
  const query = useMerchantRowsQuery();
  const merchants = query.error ? undefined : query.data;
  return (
    <TabScreen title={t('tabs.merchants')}>
      {!merchants && <QueryPlaceholder query={query} />}
      {merchants && (merchants.length > 0 ? <Directory merchants={merchants} /> : <NoMerchants />)}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  content: { paddingBottom: size.tabBarOverhang },
  entry: { paddingTop: space.md, paddingHorizontal: space.lg },
  letter: { marginTop: space.xs, marginLeft: space.xs },
});
