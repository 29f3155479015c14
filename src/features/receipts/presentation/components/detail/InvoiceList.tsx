import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Row';
import { ValueRow } from '@/components/ValueRow';
import { useLocale } from '@/src/infrastructure/localization/locale';

import type { Receipt } from '../../../domain/receipt';

/** The invoices that count, where the receipt's files hold several. */
export function InvoiceList({ receipt }: { receipt: Receipt }): ReactElement | null {
  const { t, formatMoney } = useLocale();
  const counted = receipt.subTotals.filter(({ leftOut }) => !leftOut);
  if (receipt.subTotals.length < 2 || counted.length === 0) return null;

  return (
    <RowGroup heading={t('receipts.detail.invoices', { count: counted.length })}>
      {counted.map(
        ({ amount, currency = receipt.currency, number, firstPage, lastPage = firstPage }, index) => (
          <ValueRow
            key={index}
            label={t('receipts.facts.invoice', { number: number ?? index + 1 })}
            value={formatMoney(amount, currency)}
          >
            {firstPage !== undefined && lastPage !== undefined && (
              <AppText variant="caption" color="muted" style={styles.pages}>
                {firstPage === lastPage
                  ? t('receipts.page', { page: firstPage + 1 })
                  : t('receipts.share.pageRange', { first: firstPage + 1, last: lastPage + 1 })}
              </AppText>
            )}
          </ValueRow>
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ pages: { marginTop: -6 } });
