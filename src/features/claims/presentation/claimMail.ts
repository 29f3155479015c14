import type { MailDraft } from '@/src/features/merchants/domain';
import type { Receipt } from '@/src/features/receipts/domain';
import { localeFor } from '@/src/infrastructure/localization/locale';
import { marketplaceSaleOf } from '@/src/shops/marketplaceSale';
import type { CalendarDate } from '@/src/utils/calendar';

import { deadlinesFor, goodsOf, type Claim } from '../domain/claim';

/** The mail's text: facts, and of the deadlines only those that still run. The order link and notes stay out. */
export function claimMail(receipt: Receipt, claim: Claim, today: CalendarDate): MailDraft {
  const { t, formatDate, formatMoney } = localeFor(claim.language);
  const { orderNumber, currency, amount } = receipt;
  const goods = goodsOf(receipt, claim.item);
  const single = goods.length === 1 ? goods[0] : undefined;
  const price = single ? single.amount : amount;
  const date = formatDate(receipt.purchaseDate);

  const facts: [label: string, value: string | null | undefined][] = [
    ...goods.flatMap(({ name, serial }): typeof facts => [
      [t('receipts.facts.product'), name],
      [t('claims.facts.serial'), serial],
    ]),
    [t('receipts.facts.amount'), price === null ? null : formatMoney(price, currency)],
    [t('receipts.facts.purchaseDate'), date],
    [t('receipts.facts.orderNumber'), orderNumber],
    [t('claims.facts.marketplace'), marketplaceSaleOf(receipt)?.marketplace],
    ...deadlinesFor(receipt, claim)
      .filter((deadline) => deadline.date >= today)
      .map((deadline): [string, string] => [t(`claims.facts.${deadline.name}`), formatDate(deadline.date)]),
  ];
  const lines = facts.flatMap(([label, value]) => (value ? t('merchants.mail.line', { label, value }) : []));
  const purchase = orderNumber
    ? t('merchants.mail.orderSubject', { orderNumber, date })
    : t('merchants.mail.subject', { date });
  const topic = t(`claims.mail.${claim.kind}.subject`);

  return {
    subject: [single?.name ? t('merchants.mail.line', { label: topic, value: single.name }) : topic, purchase]
      .join(' – ')
      .replace(/\s+/g, (gap) => (gap === '\u00a0' ? gap : ' ')),
    body: [
      t(`claims.mail.${claim.kind}.opening`),
      lines.join('\n'),
      ...(receipt.pages.length > 0 ? [t('claims.mail.attached')] : []),
      t(`claims.mail.${claim.kind}.request`),
      t('claims.mail.closing'),
    ].join('\n\n'),
  };
}
