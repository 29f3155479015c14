import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { RowGroup } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import type { ReceiptItem } from '@/src/utils/receiptParts';

import { puttingItem } from '../../../domain/form/choices';
import { ItemSheet } from './ItemSheet';
import type { Review } from './useReviewForm';

type RowProps = { item: ReceiptItem; currency: string; onPress: () => void };

function ItemRow({
  item: { name, amount, serial, warrantyMonths },
  currency,
  onPress,
}: RowProps): ReactElement {
  const { t, formatMoney } = useLocale();
  const price = amount === null ? '' : formatMoney(amount, currency);
  const facts = [
    serial && t('review.items.serialIs', { serial }),
    warrantyMonths !== null && t('review.items.warrantyIs', { count: warrantyMonths }),
  ].filter(Boolean);
  return (
    <Touchable
      label={t('review.items.editOne', { item: [name, price, ...facts].filter(Boolean).join(', ') })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.pair}>
          <AppText variant="label" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption">{price}</AppText>
        </View>
        {facts.length > 0 && (
          <AppText variant="small" color="muted">
            {facts.join(' · ')}
          </AppText>
        )}
      </View>
      <Icon name="edit" size={16} />
    </Touchable>
  );
}

/** The receipt's items, folded away until they are asked for. */
export function ItemTable({ review: { form, choose } }: { review: Review }): ReactElement {
  const { t } = useLocale();
  const [unfolded, setUnfolded] = useState(false);
  const [edited, setEdited] = useState<number | null>(null);
  const { items, texts } = form;
  return (
    <View style={styles.table}>
      <Touchable
        label={`${t('review.items.title')}, ${items.length}`}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
        style={styles.header}
      >
        <AppText variant="label">{t('review.items.title')}</AppText>
        <View style={styles.texts}>
          {items.length > 0 && <Pill tone="info" text={String(items.length)} />}
        </View>
        <Icon name={unfolded ? 'expand-less' : 'expand-more'} size={20} color="muted" />
      </Touchable>
      {unfolded && (
        <RowGroup>
          {items.map((item, index) => (
            <ItemRow key={index} item={item} currency={texts.currency} onPress={() => setEdited(index)} />
          ))}
          <ActionButton
            kind="quiet"
            icon="add"
            label={t('review.items.add')}
            onPress={() => setEdited(items.length)}
          />
        </RowGroup>
      )}
      {edited !== null && (
        <ItemSheet
          item={items[edited]}
          currency={texts.currency}
          onPut={(item) => choose(puttingItem(edited, item))}
          onClose={() => setEdited(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginTop: -space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  texts: { flex: 1, gap: 2 },
  pair: { flexDirection: 'row', gap: space.md },
  name: { flex: 1 },
});
