import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getHostname } from 'tldts';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { openOutside } from '@/components/openOutside';
import { Row, RowGroup } from '@/components/Row';
import { ValueRow } from '@/components/ValueRow';
import { useCategories } from '@/src/features/categories/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import type { Receipt } from '../../../domain/receipt';

export function PurchaseFacts({ receipt }: { receipt: Receipt }): ReactElement {
  const { t, formatDate } = useLocale();
  const { purchaseDate, orderNumber, orderUrl, categoryId, notes } = receipt;
  const category = useCategories().find(({ id }) => id === categoryId);

  return (
    <>
      <RowGroup heading={t('receipts.detail.purchase')}>
        <ValueRow label={t('receipts.facts.purchaseDate')} value={formatDate(purchaseDate)} />
        {orderNumber ? <ValueRow label={t('receipts.facts.orderNumber')} value={orderNumber} /> : null}
        {category && <ValueRow label={t('receipts.facts.category')} value={category.name} />}
        {orderUrl ? (
          <Row
            icon="link"
            title={t('receipts.detail.openOrder')}
            description={getHostname(orderUrl) ?? undefined}
            trailing={<Icon name="open-in-new" size={20} color="muted" />}
            onPress={() => openOutside(orderUrl)}
          />
        ) : null}
      </RowGroup>
      {notes !== '' && (
        <RowGroup heading={t('receipts.facts.notes')}>
          <AppText selectable style={styles.notes}>
            {notes}
          </AppText>
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notes: { padding: space.lg } });
