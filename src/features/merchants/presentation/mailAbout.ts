import { findReceipt } from '@/src/features/receipts/data';
import { readDb } from '@/src/infrastructure/database/database';
import type { Locale } from '@/src/infrastructure/localization/locale';
import { Failure } from '@/src/utils/failure';

import type { MailDraft } from '../domain/contactLinks';

/** The start of a mail to the shop, with what it needs to find the purchase. */
export async function mailAbout(
  receiptId: string,
  { t, formatDate, formatMoney }: Locale,
): Promise<MailDraft> {
  const receipt = await readDb((db) => findReceipt(db, receiptId));
  if (!receipt) throw new Failure('not-found');
  const { product, orderNumber, amount, currency } = receipt;
  const date = formatDate(receipt.purchaseDate);
  const facts = [
    ['product', product],
    ['purchaseDate', date],
    ['orderNumber', orderNumber],
    ['amount', amount === null ? null : formatMoney(amount, currency)],
  ] as const;
  const lines = facts.flatMap(([fact, value]) =>
    value ? t('merchants.mail.line', { label: t(`receipts.facts.${fact}`), value }) : [],
  );
  return {
    subject: orderNumber
      ? t('merchants.mail.orderSubject', { orderNumber, date })
      : t('merchants.mail.subject', { date }),
    body: `${t('merchants.mail.opening')}\n\n${lines.join('\n')}\n\n`,
  };
}
