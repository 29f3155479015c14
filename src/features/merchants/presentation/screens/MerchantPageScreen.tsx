import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { QueryPlaceholder } from '@/components/Placeholder';
import { StackScreen } from '@/components/Screen';
import type { ReceiptRow } from '@/src/features/receipts/domain';
import { ReceiptCard } from '@/src/features/receipts/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { initialsOf } from '../../domain/directory';
import { ContactActions } from '../components/ContactActions';
import { ContactDetails } from '../components/ContactDetails';
import { DeleteMerchant } from '../components/DeleteMerchant';
import { PurchaseSummary } from '../components/PurchaseSummary';
import { useAllReceipts, useMerchantPageQuery, type MerchantPage } from '../merchantQueries';

const openEditor = (id: string): void => router.navigate({ pathname: '/edit-merchant', params: { id } });

// The page has said who the merchant is, so each card leads with its product.
const renderReceipt: ListRenderItem<ReceiptRow> = ({ item }) => (
  <View style={styles.receipt}>
    <ReceiptCard receipt={item.product ? { ...item, merchantName: null } : item} />
  </View>
);

function Profile({ page, all }: { page: MerchantPage; all?: ReceiptRow[] }): ReactElement {
  const { merchant } = page;
  const { t } = useLocale();
  return (
    <View style={styles.profile}>
      <View style={styles.hero}>
        <IconTile letters={initialsOf(merchant.name)} side={72} />
        <AppText
          role="heading"
          aria-level={2}
          variant="amount"
          color="primary"
          centered
          selectable
          style={styles.name}
        >
          {merchant.name}
        </AppText>
      </View>
      <ContactActions merchant={merchant} receipts={all ?? page.receipts} />
      {page.receipts.length > 0 && <PurchaseSummary receipts={all} />}
      <ContactDetails page={page} onEdit={() => openEditor(merchant.id)} />
      <AppText role="heading" aria-level={2} variant="overline" color="muted" style={styles.heading}>
        {t('tabs.receipts')}
      </AppText>
    </View>
  );
}

export function MerchantPageScreen(): ReactElement {
  const { t } = useLocale();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { bottom } = useSafeAreaInsets();
  const query = useMerchantPageQuery(id);
  const page = query.error ? undefined : query.currentData;
  const all = useAllReceipts(page);

  return (
    <StackScreen
      title={t('merchants.page.title')}
      actions={
        page && (
          <IconButton icon="edit" label={t('common.edit')} onPress={() => openEditor(page.merchant.id)} />
        )
      }
    >
      {page ? (
        <FlashList
          data={all ?? page.receipts}
          keyExtractor={(receipt) => receipt.id}
          renderItem={renderReceipt}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<Profile page={page} all={all} />}
          ListEmptyComponent={<DeleteMerchant merchant={page.merchant} />}
          contentContainerStyle={{ paddingBottom: bottom + space.md }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  profile: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.sm },
  hero: { alignItems: 'center', gap: space.sm },
  name: { maxWidth: '100%' },
  heading: { marginLeft: space.xs },
  receipt: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
