import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { ownWarrantiesOf } from '@/src/features/reminders/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import { marketplaceSaleOf } from '@/src/shops/marketplaceSale';

import type { Receipt } from '../../../domain/receipt';
import { useStatusPill } from '../../useStatusPill';

/** Who, what and how much, and where the receipt stands today. */
export function Headline({ receipt }: { receipt: Receipt }): ReactElement {
  const { t, formatMoney } = useLocale();
  const pill = useStatusPill(
    receipt,
    ownWarrantiesOf(receipt).map(({ end }) => end),
  );
  const { merchantId, merchantName, product, amount, currency } = receipt;
  const sale = marketplaceSaleOf(receipt);
  const shop = sale ? t('merchants.soldBy', { ...sale }) : merchantName;

  return (
    <View style={styles.headline}>
      {merchantId !== null && shop !== null && (
        <Touchable
          role="link"
          label={t('receipts.detail.openMerchant', { name: shop })}
          onPress={() => router.navigate({ pathname: '/merchant', params: { id: merchantId } })}
          style={styles.merchant}
        >
          <AppText variant="section" color="primary" style={styles.shrinking}>
            {shop}
          </AppText>
          <Icon name="chevron-right" />
        </Touchable>
      )}
      {product !== '' && (
        <AppText selectable variant={merchantName === null ? 'section' : 'body'}>
          {product}
        </AppText>
      )}
      <View style={styles.total}>
        {amount === null ? (
          <AppText color="muted">{t('receipts.detail.noAmount')}</AppText>
        ) : (
          <AppText selectable variant="amount" color="primary" style={styles.shrinking}>
            {formatMoney(amount, currency)}
          </AppText>
        )}
        {pill && (
          <View style={styles.shrinking}>
            <Pill {...pill} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: space.xs },
  // The target keeps its height without pushing the lines apart.
  merchant: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: space.sm,
    marginVertical: -6,
  },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
    marginTop: space.sm,
  },
});
