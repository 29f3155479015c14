import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { defaultCategoryOf, type DefaultCategory } from '@/src/features/categories/domain/category';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { ReceiptRow, ReceiptSource } from '../../domain/receipt';
import { useStatusPill } from '../useStatusPill';

const ICONS: Partial<Record<DefaultCategory | ReceiptSource, IconName>> = {
  electronics: 'devices',
  household: 'kitchen',
  furniture: 'chair',
  clothing: 'checkroom',
  tools: 'handyman',
  leisure: 'directions-bike',
  pdf: 'description',
  link: 'link',
};

function iconOf({ categoryId, source }: ReceiptRow): IconName {
  return ICONS[defaultCategoryOf(categoryId ?? '') ?? source] ?? 'receipt-long';
}

/** A receipt in a list. It opens Detail. */
export const ReceiptCard = memo(function ReceiptCard({ receipt }: { receipt: ReceiptRow }): ReactElement {
  const { formatDate, formatMoney } = useLocale();
  const pill = useStatusPill(receipt);
  const { id, merchantName, product, amount, currency } = receipt;
  const [title, subtitle] = merchantName === null ? [product, ''] : [merchantName, product];
  const price = amount === null ? null : formatMoney(amount, currency);
  const date = formatDate(receipt.purchaseDate);

  return (
    <TouchableCard
      label={[title, price, subtitle, date, pill?.text].filter(Boolean).join(', ')}
      onPress={() => router.navigate({ pathname: '/receipt', params: { id } })}
      style={styles.card}
    >
      <IconTile icon={iconOf(receipt)} side={48} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="strong" numberOfLines={1} style={styles.name}>
            {title}
          </AppText>
          {price && (
            <AppText variant="strong" color="primary">
              {price}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          {subtitle !== '' && (
            <AppText variant="caption" numberOfLines={1} style={styles.name}>
              {subtitle}
            </AppText>
          )}
          <AppText variant="caption" color="muted">
            {date}
          </AppText>
        </View>
        {pill && (
          <View style={styles.pill}>
            <Pill {...pill} />
          </View>
        )}
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1, gap: 2 },
  // With large text, the amount and the date move to a line of their own.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  pill: { marginTop: 6 },
});
