import type { OCRResult } from '@/src/features/reading/domain/TextReader';
import { failureCodeOf } from '@/src/utils/failure';
import type { FailureCode } from '@/src/utils/failure';
import { toDecimalString } from '@/src/utils/money';

export function reportOf({
  fields,
  seller,
  invoices,
  invoiceCount,
  items,
  consumable,
}: Omit<OCRResult, 'pages' | 'unread' | 'printed'>): object {
  return {
    merchant: fields.merchant?.value ?? null,
    product: fields.product?.value ?? null,
    amount: fields.amount ? toDecimalString(fields.amount.value) : null,
    currency: fields.currency?.value ?? null,
    date: fields.date?.value ?? null,
    orderNumber: fields.orderNumber?.value ?? null,
    warrantyMonths: fields.warrantyMonths?.value ?? null,
    returnDays: fields.returnDays?.value ?? null,
    invoiceCount,
    subTotals:
      invoices.length > 1 ? invoices.map((invoice) => toDecimalString(invoice.fields.amount!.value)) : [],
    items: items.map(({ name, amount, serial }) => ({
      name,
      amount: amount === null ? null : toDecimalString(amount),
      serial,
    })),
    consumable,
    contact: {
      address: seller.address ?? null,
      phone: seller.phone ?? null,
      email: seller.email ?? null,
      website: seller.website ?? null,
    },
    unsure: (Object.keys(fields) as (keyof typeof fields)[]).filter((name) => fields[name]?.doubtful),
  };
}

const ERRORS: Partial<Record<FailureCode, string>> = {
  'pdf-cannot-open': 'pdf-cannot-open',
  'too-large': 'too-large',
  'too-many-pages': 'too-large',
  'too-many-pixels': 'too-large',
  unsupported: 'unsupported',
};

export function errorOf(error: unknown): string {
  return ERRORS[failureCodeOf(error)] ?? 'unreadable';
}
