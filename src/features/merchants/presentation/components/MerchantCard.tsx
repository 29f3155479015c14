import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { MerchantRow } from '../../data/merchantRows';
import { initialsOf } from '../../domain/directory';

const TILE = 48;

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

  // The initials are no part of the button's name, so the button lies over their tile and does not hold it.
  return (
    <Card style={styles.card}>
      <IconTile letters={initialsOf(name)} side={TILE} />
      <Touchable
        label={[name, ...facts].join(', ')}
        onPress={() => router.navigate({ pathname: '/merchant', params: { id } })}
        style={styles.button}
      >
        <View style={styles.texts}>
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="muted">
            {facts.join(' · ')}
          </AppText>
        </View>
        <Icon name="chevron-right" size={20} color="muted" />
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingRight: 0 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginLeft: -(space.lg + TILE),
    paddingLeft: space.lg + TILE + space.md,
    paddingRight: space.sm,
    paddingVertical: space.lg,
  },
  texts: { flex: 1, gap: 2 },
});
