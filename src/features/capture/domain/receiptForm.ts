import { z } from 'zod';

import type { Receipt } from '@/src/features/receipts/domain';
import { MAX_RETURN_DAYS, MAX_WARRANTY_MONTHS } from '@/src/features/settings/domain';
import { isCalendarDate, plusDays, today } from '@/src/utils/calendar';
import { cleanText } from '@/src/utils/cleanText';
import { CURRENCIES, hasCents } from '@/src/utils/currencies';
import type { Language } from '@/src/utils/language';
import { MAX_CENTS, parseTypedAmount, toDecimalString, type Cents } from '@/src/utils/money';
import type { ReceiptItem } from '@/src/utils/receiptParts';

/** The longest text, or the largest number, that each field takes. */
export const FIELD_LIMITS = {
  merchant: 200,
  product: 500,
  orderNumber: 100,
  orderUrl: 10_000,
  notes: 10_000,
  mfrWarrantyMonths: MAX_WARRANTY_MONTHS,
  returnDays: MAX_RETURN_DAYS,
  statutoryMonths: MAX_WARRANTY_MONTHS,
  serial: 100,
} as const;

/** Each has a sentence under `review.problems` in the locales. */
export type FieldProblem =
  | 'nameMissing'
  | 'tooLong'
  | 'amountInvalid'
  | 'amountAmbiguous'
  | 'amountRange'
  | 'amountCents'
  | 'itemName'
  | 'currency'
  | 'dateMissing'
  | 'dateInvalid'
  | 'dateFuture'
  | 'count'
  | 'link';

const EARLIEST_DATE = '1900-01-01';

/** A field whose text is turned into a value, or refused with a problem. */
function parsed<Value>(read: (text: string, refuse: (problem: FieldProblem) => never) => Value) {
  return z.string().transform((text, context) =>
    read(cleanText(text), (message) => {
      // The other rules still run, so that the form shows all its errors at once.
      context.issues.push({ code: 'custom', message, input: text, continue: true });
      return z.NEVER;
    }),
  );
}

const limitedText = (limit: number) =>
  parsed((text, refuse) => (text.length > limit ? refuse('tooLong') : text));

const isCount = (text: string, limit: number): boolean => /^\d*$/.test(text) && Number(text) <= limit;

const count = (limit: number) =>
  parsed((text, refuse) => (isCount(text, limit) ? Number(text) : refuse('count')));

const amount = parsed((text, refuse) => {
  if (text === '') return null;
  const typed = parseTypedAmount(text);
  if ('problem' in typed) return refuse(typed.problem === 'invalid' ? 'amountInvalid' : 'amountAmbiguous');
  return typed.cents < 0 || typed.cents > MAX_CENTS ? refuse('amountRange') : typed.cents;
});

const currency = parsed((code, refuse) => (CURRENCIES.has(code) ? code : refuse('currency')));

const purchaseDate = parsed((date, refuse) => {
  if (date === '') return refuse('dateMissing');
  if (!isCalendarDate(date) || date < EARLIEST_DATE) return refuse('dateInvalid');
  return date > plusDays(today(), 1) ? refuse('dateFuture') : date;
});

const webLink = z.url({ protocol: /^https?$/, hostname: /\./ });

const orderUrl = parsed((text, refuse) => {
  if (text === '') return null;
  // People leave out the scheme, and keyboards capitalise it.
  const link = /^[\w-]+(\.[\w-]+)+([/?#]|$)/.test(text)
    ? `https://${text}`
    : text.replace(/^https?:/i, (scheme) => scheme.toLowerCase());
  if (link.length > FIELD_LIMITS.orderUrl) return refuse('tooLong');
  return /^https?:\/\/\S+$/.test(link) && webLink.safeParse(link).success ? link : refuse('link');
});

const fields = z.object({
  merchant: limitedText(FIELD_LIMITS.merchant),
  purchaseDate,
  amount,
  currency,
  product: limitedText(FIELD_LIMITS.product),
  returnDays: count(FIELD_LIMITS.returnDays),
  mfrWarrantyMonths: count(FIELD_LIMITS.mfrWarrantyMonths),
  statutoryMonths: count(FIELD_LIMITS.statutoryMonths),
  categoryId: z.string(),
  orderNumber: limitedText(FIELD_LIMITS.orderNumber),
  orderUrl,
  notes: limitedText(FIELD_LIMITS.notes),
});

const fitsCurrency = (cents: unknown, code: string): boolean =>
  typeof cents !== 'number' || hasCents(code) || cents % 100 === 0;

const problemAt = (field: string, message: FieldProblem) => ({ path: [field], message, when: () => true });

export const receiptFormSchema = fields
  .refine(({ merchant, product }) => merchant !== '' || product !== '', problemAt('merchant', 'nameMissing'))
  .refine((values) => fitsCurrency(values.amount, values.currency), problemAt('amount', 'amountCents'));

const itemFields = z.object({
  name: limitedText(FIELD_LIMITS.product),
  amount,
  serial: limitedText(FIELD_LIMITS.serial).transform((serial) => serial || null),
  warrantyMonths: parsed((text, refuse) =>
    text === '' ? null : isCount(text, FIELD_LIMITS.mfrWarrantyMonths) ? Number(text) : refuse('count'),
  ),
});

export type ItemTexts = z.input<typeof itemFields>;

export function itemFormSchema(code: string): z.ZodType<ReceiptItem, ItemTexts> {
  return itemFields
    .refine(({ name }) => name !== '', problemAt('name', 'itemName'))
    .refine((item) => fitsCurrency(item.amount, code), problemAt('amount', 'amountCents'));
}

/** Every field as the text that stands in it. */
export type FormTexts = z.input<typeof fields>;
export type FormValues = z.output<typeof fields>;
export type FieldName = keyof FormTexts;

export const FIELD_NAMES = fields.keyof().options;

/** What one field's text means, or undefined while it is not valid. */
export function valueOf<Name extends FieldName>(name: Name, text: string): FormValues[Name] | undefined {
  return fields.shape[name].safeParse(text).data as FormValues[Name] | undefined;
}

export function amountText(cents: Cents, code: string, language: Language): string {
  if (!hasCents(code) && cents % 100 === 0) return String(cents / 100);
  return toDecimalString(cents).replace('.', language === 'en' ? '.' : ',');
}

export function byField<Value>(valueFor: (name: FieldName) => Value): Record<FieldName, Value> {
  return Object.fromEntries(FIELD_NAMES.map((name) => [name, valueFor(name)])) as Record<FieldName, Value>;
}

export function textsOf(receipt: Receipt, language: Language): FormTexts {
  return {
    merchant: receipt.merchantName ?? '',
    purchaseDate: receipt.purchaseDate,
    amount: receipt.amount === null ? '' : amountText(receipt.amount, receipt.currency, language),
    currency: receipt.currency,
    product: receipt.product,
    returnDays: String(receipt.returnDays),
    mfrWarrantyMonths: receipt.mfrWarrantyMonths === 0 ? '' : String(receipt.mfrWarrantyMonths),
    statutoryMonths: String(receipt.statutoryMonths),
    categoryId: receipt.categoryId ?? '',
    orderNumber: receipt.orderNumber ?? '',
    orderUrl: receipt.orderUrl ?? '',
    notes: receipt.notes,
  };
}
