import { useMemo, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import type { ReceiptRow } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import { fold } from '@/src/utils/folding';
import { toDecimalString } from '@/src/utils/money';

import { ChooserSheet } from './ChooserSheet';

type Props = {
  receipts: readonly ReceiptRow[];
  /** Without a receipt for a blank mail. */
  onChoose: (receiptId?: string) => void;
  onClose: () => void;
};

export function WriteSheet({ receipts, onChoose, onClose }: Props): ReactElement {
  const { t, formatDate, formatMoney } = useLocale();
  const options = useMemo(
    () =>
      receipts.map((receipt) => {
        const price = receipt.amount === null ? '' : toDecimalString(receipt.amount).replace('.', ',');
        return { ...receipt, nameFolded: `${fold(receipt.product)} ${receipt.purchaseDate} ${price}` };
      }),
    [receipts],
  );
  return (
    <ChooserSheet
      title={t('merchants.mail.title')}
      searchLabel={t('merchants.mail.search')}
      options={options}
      rowOf={({ product, purchaseDate, amount, currency }) => ({
        icon: 'receipt-long',
        title: product || t('receipts.detail.title'),
        description: [
          formatDate(purchaseDate),
          ...(amount === null ? [] : [formatMoney(amount, currency)]),
        ].join(' · '),
      })}
      onChoose={({ id }) => onChoose(id)}
      onClose={onClose}
    >
      <Row look="sheet" icon="edit" title={t('merchants.mail.blank')} onPress={() => onChoose()} />
      <AppText role="heading" aria-level={2} variant="overline" color="muted" style={{ marginTop: space.sm }}>
        {t('merchants.mail.aboutReceipt')}
      </AppText>
    </ChooserSheet>
  );
}
