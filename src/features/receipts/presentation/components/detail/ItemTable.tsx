import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { ownEndOf } from '@/src/features/reminders/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';
import type { ReceiptItem } from '@/src/utils/receiptParts';

import type { Receipt } from '../../../domain/receipt';

// A grocery slip would push the deadlines off the screen.
const SHOWN_AT_FIRST = 5;

function ItemRow({ item, receipt }: { item: ReceiptItem; receipt: Receipt }): ReactElement {
  const { t, formatDate, formatMoney } = useLocale();
  const styles = useStyles();
  const { name, amount, serial, warrantyMonths } = item;
  const end = ownEndOf(receipt, item);
  const facts = [
    { label: t('receipts.items.serial'), value: serial },
    {
      label: t('reminders.manufacturer'),
      value: warrantyMonths && t('receipts.items.months', { count: warrantyMonths }),
    },
    { label: t('reminders.ends.warranty'), value: end && formatDate(end) },
  ].filter(({ value }) => value);

  return (
    <View style={styles.item}>
      <View style={styles.line}>
        <AppText selectable style={styles.name}>
          {name}
        </AppText>
        {amount !== null && <AppText variant="strong">{formatMoney(amount, receipt.currency)}</AppText>}
      </View>
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ label, value }) => (
            <View key={label} style={styles.fact}>
              <AppText variant="small" color="muted">
                {label}
              </AppText>
              <AppText selectable variant="caption">
                {value}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const saysMoreThanHeadline = ({ name, serial, warrantyMonths }: ReceiptItem, receipt: Receipt): boolean =>
  name !== receipt.product ||
  serial !== null ||
  (warrantyMonths ?? receipt.mfrWarrantyMonths) !== receipt.mfrWarrantyMonths;

/** The receipt's items under a heading that counts them and folds them away. */
export function ItemTable({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  const [open, setOpen] = useState(true);
  const [whole, setWhole] = useState(false);
  const { items } = receipt;
  if (items.length <= 1 && !items.some((item) => saysMoreThanHeadline(item, receipt))) return null;

  const shown = whole || items.length === SHOWN_AT_FIRST + 1 ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <View>
      <Touchable
        label={`${t('receipts.items.title')}, ${items.length}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.header}
      >
        <AppText variant="overline" color="muted">
          {t('receipts.items.title')}
        </AppText>
        <View style={styles.count}>
          <AppText variant="small" color="primary">
            {items.length}
          </AppText>
        </View>
        <Icon name={open ? 'expand-less' : 'expand-more'} size={20} color="muted" />
      </Touchable>
      {open && (
        <RowGroup>
          {shown.map((item, index) => (
            <ItemRow key={index} item={item} receipt={receipt} />
          ))}
          {shown.length < items.length && (
            <ActionButton
              kind="quiet"
              label={t('receipts.items.showAll', { count: items.length })}
              onPress={() => setWhole(true)}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: -space.sm,
    paddingHorizontal: space.xs,
  },
  count: {
    marginRight: 'auto',
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.primaryTint,
  },
  item: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.sm },
  fact: { maxWidth: '100%' },
}));
