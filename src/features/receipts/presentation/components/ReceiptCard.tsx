import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { NameAndPrice } from '@/components/NameAndPrice';
import { Pill } from '@/components/Pill';
import { categoryLook } from '@/src/features/categories/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { ReceiptRow, ReceiptSource } from '../../domain/receipt';
import { useStatusPill } from '../useStatusPill';
import { ReceiptMenu } from './ReceiptMenu';

const SOURCE_ICONS: Partial<Record<ReceiptSource, IconName>> = { pdf: 'description', link: 'link' };

/** A receipt in a list. It opens Detail, and a menu on a long press. */
export const ReceiptCard = memo(function ReceiptCard({ receipt }: { receipt: ReceiptRow }): ReactElement {
  const { t, formatDate, formatMoney } = useLocale();
  const pill = useStatusPill(receipt, receipt.itemEnds);
  // Not a flag: the list can give this card another receipt while the menu is open.
  const [menuFor, setMenuFor] = useState<ReceiptRow | null>(null);
  const { id, merchantName, product, amount, currency, categoryId, source, matchedLine } = receipt;
  const [title, subtitle] = merchantName === null ? [product, ''] : [merchantName, product];
  const price = amount === null ? null : formatMoney(amount, currency);
  const date = formatDate(receipt.purchaseDate);
  const look = categoryId ? categoryLook(categoryId) : { icon: SOURCE_ICONS[source] ?? 'receipt-long' };

  return (
    <>
      <TouchableCard
        label={[title, price, subtitle, date, matchedLine, pill?.text].filter(Boolean).join(', ')}
        onPress={() => router.navigate({ pathname: '/receipt', params: { id } })}
        onLongPress={() => setMenuFor(receipt)}
        accessibilityActions={[{ name: 'longpress', label: t('receipts.list.more') }]}
        onAccessibilityAction={() => setMenuFor(receipt)}
        style={styles.card}
      >
        <IconTile {...look} side={48} />
        <View style={styles.texts}>
          <NameAndPrice name={title} price={price} />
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
          {matchedLine && (
            <View style={styles.match}>
              <Icon name="search" size={16} color="muted" />
              <AppText variant="caption" color="muted" numberOfLines={2} style={styles.matchedLine}>
                {matchedLine}
              </AppText>
            </View>
          )}
          {pill && (
            <View style={styles.pill}>
              <Pill {...pill} />
            </View>
          )}
        </View>
      </TouchableCard>
      {menuFor && <ReceiptMenu receipt={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1, gap: 2 },
  // With large text, the date moves to a line of its own.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  match: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  matchedLine: { flex: 1 },
  pill: { marginTop: 6 },
});
