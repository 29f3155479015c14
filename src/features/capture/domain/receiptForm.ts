import { z } from 'zod';

import type { Receipt } from '@/src/features/receipts/domain/receipt';
import { MAX_RETURN_DAYS, MAX_WARRANTY_MONTHS } from '@/src/features/settings/domain/settings';
import { isCalendarDate, plusDays, today } from '@/src/utils/calendar';
import type { Language } from '@/src/utils/language';
import { MAX_CENTS, parseTypedAmount, toDecimalString, type Cents } from '@/src/utils/money';

/** The longest text, or the largest number, that each field takes. */
export const FIELD_LIMITS = {
  merchant: 200,
  product: 500,
  orderNumber: 100,
  orderUrl: 10_000,
  notes: 10_000,
  mfrWarrantyMonths: MAX_WARRANTY_MONTHS,
  returnDays: MAX_RETURN_DAYS,
} as const;

/** Each has a sentence under `review.problems` in the locales. */
export type FieldProblem =
  | 'nameMissing'
  | 'tooLong'
  | 'amountInvalid'
  | 'amountAmbiguous'
  | 'amountRange'
  | 'currency'
  | 'dateMissing'
  | 'dateInvalid'
  | 'dateFuture'
  | 'count'
  | 'link';

const EARLIEST_DATE = '1900-01-01';
const CURRENCY_SIGNS: Record<string, string> = { '€': 'EUR', EURO: 'EUR', '£': 'GBP', $: 'USD' };

/** A field whose text is turned into a value, or refused with a problem. */
function parsed<Value>(read: (text: string, refuse: (problem: FieldProblem) => never) => Value) {
  return z.string().transform((text, context) =>
    read(text.trim(), (message) => {
      // The other rules still run, so that the form shows all its errors at once.
      context.issues.push({ code: 'custom', message, input: text, continue: true });
      return z.NEVER;
    }),
  );
}

const limitedText = (limit: number) =>
  parsed((text, refuse) => (text.length > limit ? refuse('tooLong') : text));

const count = (limit: number) =>
  parsed((text, refuse) => (/^\d*$/.test(text) && Number(text) <= limit ? Number(text) : refuse('count')));

const amount = parsed((text, refuse) => {
  if (text === '') return null;
  const typed = parseTypedAmount(text);
  if ('problem' in typed) return refuse(typed.problem === 'invalid' ? 'amountInvalid' : 'amountAmbiguous');
  return typed.cents < 0 || typed.cents > MAX_CENTS ? refuse('amountRange') : typed.cents;
});

const currency = parsed((text, refuse) => {
  const code = CURRENCY_SIGNS[text.toUpperCase()] ?? text.toUpperCase();
  return /^[A-Z]{3}$/.test(code) ? code : refuse('currency');
});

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
  categoryId: z.string(),
  orderNumber: limitedText(FIELD_LIMITS.orderNumber),
  orderUrl,
  notes: limitedText(FIELD_LIMITS.notes),
});

export const receiptFormSchema = fields.refine(({ merchant, product }) => merchant !== '' || product !== '', {
  path: ['merchant'],
  message: 'nameMissing' satisfies FieldProblem,
  when: () => true,
});

/** Every field as the text that stands in it. */
export type FormTexts = z.input<typeof fields>;
export type FormValues = z.output<typeof fields>;
export type FieldName = keyof FormTexts;

export const FIELD_NAMES = fields.keyof().options;

/** What one field's text means, or undefined while it is not valid. */
export function valueOf<Name extends FieldName>(name: Name, text: string): FormValues[Name] | undefined {
  return fields.shape[name].safeParse(text).data as FormValues[Name] | undefined;
}

export function amountText(cents: Cents, language: Language): string {
  return toDecimalString(cents).replace('.', language === 'en' ? '.' : ',');
}

/** The currency that a typed amount such as "12,50 €" names. A dollar sign agrees with any dollar. */
export function currencyNamedIn(typedAmount: string, current: string): string | undefined {
  const [mark] = /[€£$]|EUR|GBP|USD|CHF|CAD|AUD/.exec(typedAmount.toUpperCase()) ?? [];
  if (!mark || (mark === '$' && /^(US|CA|AU|NZ|SG|HK)D$/i.test(current))) return undefined;
  return CURRENCY_SIGNS[mark] ?? mark;
}

export function blankTexts(defaults: { currency: string; returnDays: number }): FormTexts {
  return {
    ...(Object.fromEntries(FIELD_NAMES.map((name) => [name, ''])) as FormTexts),
    currency: defaults.currency,
    returnDays: String(defaults.returnDays),
  };
}

export function textsOf(receipt: Receipt, language: Language): FormTexts {
  return {
    merchant: receipt.merchantName ?? '',
    purchaseDate: receipt.purchaseDate,
    amount: receipt.amount === null ? '' : amountText(receipt.amount, language),
    currency: receipt.currency,
    product: receipt.product,
    returnDays: String(receipt.returnDays),
    mfrWarrantyMonths: receipt.mfrWarrantyMonths === 0 ? '' : String(receipt.mfrWarrantyMonths),
    categoryId: receipt.categoryId ?? '',
    orderNumber: receipt.orderNumber ?? '',
    orderUrl: receipt.orderUrl ?? '',
    notes: receipt.notes,
  };
}
