import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { MerchantRow } from '../../data/merchantRows';
import { initialsOf } from '../../domain/directory';

/** A merchant in the list. It opens the Merchant Page. */
export const MerchantCard = memo(function MerchantCard({
  merchant,
}: {
  merchant: MerchantRow;
}): ReactElement {
  const { t, formatDate } = useLocale();
  const { id, name, receiptCount, lastPurchase } = merchant;
  const facts = lastPurchase
    ? [
        t('merchants.receiptCount', { count: receiptCount }),
        t('merchants.list.last', { date: formatDate(lastPurchase) }),
      ]
    : [t('merchants.noReceipts')];

  return (
    <TouchableCard
      label={[name, ...facts].join(', ')}
      onPress={() => router.navigate({ pathname: '/merchant', params: { id } })}
      style={styles.card}
    >
      <IconTile letters={initialsOf(name)} side={48} />
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {facts.join(' · ')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="muted" />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.sm },
  texts: { flex: 1, gap: 2 },
});
