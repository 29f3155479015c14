import type { TextKey, Translate } from '@/src/infrastructure/localization/texts';

import { FIELD_LIMITS, type FieldName, type FieldProblem } from '../../../domain/receiptForm';

export const FIELD_LABELS: Record<FieldName, TextKey> = {
  merchant: 'review.fields.merchant',
  purchaseDate: 'receipts.facts.purchaseDate',
  amount: 'receipts.facts.amount',
  currency: 'review.fields.currency',
  product: 'receipts.facts.product',
  returnDays: 'review.fields.returnDays',
  mfrWarrantyMonths: 'review.fields.mfrWarrantyMonths',
  statutoryMonths: 'review.fields.statutoryMonths',
  categoryId: 'receipts.facts.category',
  orderNumber: 'receipts.facts.orderNumber',
  orderUrl: 'review.fields.orderUrl',
  notes: 'receipts.facts.notes',
};

export function listFields(t: Translate, names: readonly FieldName[]): string {
  return names.map((name) => t(FIELD_LABELS[name])).join(', ');
}

/** The sentence for a problem that a schema of `receiptForm` reported. */
export function problemText(t: Translate, problem: string | undefined, limitOf: string): string | undefined {
  const limit = (FIELD_LIMITS as Partial<Record<string, number>>)[limitOf] ?? '';
  return problem && t(`review.problems.${problem as FieldProblem}`, { limit });
}
