import type { Finding, FoundFields, OCRResult } from '@/src/features/reading/domain/TextReader';
import type { Language } from '@/src/utils/language';

import type { Draft, DraftInvoice, FieldEvidence } from './draft';
import { countedTotals, sumOf } from './invoiceSum';
import { amountText, FIELD_NAMES, type FieldName } from './receiptForm';

type TextFindings = Partial<Record<FieldName, Finding<string>>>;

const MAX_RUNNERS_UP = 3;

function asText<Value>(
  finding: Finding<Value> | undefined,
  write: (value: Value) => string = String,
): Finding<string> | undefined {
  return finding && { ...finding, value: write(finding.value), runnersUp: finding.runnersUp.map(write) };
}

function textFindings(found: FoundFields, language: Language): TextFindings {
  return {
    merchant: found.merchant,
    product: found.product,
    amount: asText(found.amount, (cents) => amountText(cents, language)),
    currency: found.currency,
    purchaseDate: found.date,
    orderNumber: found.orderNumber,
    mfrWarrantyMonths: asText(found.warrantyMonths),
    returnDays: asText(found.returnDays),
  };
}

function evidenceOf({ value, doubtful, runnersUp, place }: Finding<string>, decided: boolean): FieldEvidence {
  const offers = [...new Set([value, ...runnersUp])].slice(0, 1 + MAX_RUNNERS_UP);
  if (decided) return { offers: [value], place };
  return { detected: value, doubtful, offers: doubtful ? offers : [], place };
}

/** The invoices just read. One that the user has left out stays out. */
function invoicesOf(result: Pick<OCRResult, 'invoices'>, earlier: readonly DraftInvoice[]): DraftInvoice[] {
  if (result.invoices.length < 2) return [];
  const leftOut = earlier.filter((invoice) => invoice.leftOut);
  return result.invoices.map(({ fields, number }) => {
    const [amount, currency] = [fields.amount?.value ?? 0, fields.currency?.value];
    const match = leftOut.findIndex((invoice) => invoice.amount === amount && invoice.number === number);
    if (match >= 0) leftOut.splice(match, 1);
    return { amount, currency, number, leftOut: match >= 0 };
  });
}

/** Fills the fields from a reading. Where the user has decided, what was read is only offered. */
export function withReading(
  draft: Draft,
  result: Pick<OCRResult, 'fields' | 'seller' | 'invoices'>,
  language: Language,
): Draft {
  const invoices = invoicesOf(result, draft.invoices);
  const fields = { ...result.fields };
  const currency = draft.decided.includes('currency') ? draft.texts.currency : fields.currency?.value;
  const totals = countedTotals(invoices, currency ?? draft.texts.currency);
  if (fields.amount && totals.length > 0) fields.amount = { ...fields.amount, value: sumOf(totals) };

  const findings = textFindings(fields, language);
  const texts = { ...draft.texts };
  const evidence: Draft['evidence'] = {};
  for (const name of FIELD_NAMES) {
    const finding = findings[name];
    const decided = draft.decided.includes(name);
    if (!decided) texts[name] = finding?.value ?? draft.initialTexts[name];
    if (finding) evidence[name] = evidenceOf(finding, decided);
  }

  return {
    ...draft,
    reading: Object.keys(evidence).length > 0 ? 'settled' : 'failed',
    texts,
    evidence,
    invoices,
    printedName: fields.merchant?.value,
    seller: result.seller,
  };
}

/** What a saved merchant brings to its next receipt. */
export interface MerchantHabits {
  name: string;
  categoryId: string | null;
  returnDays: number | null;
}

/** Fills in a saved merchant's name and habits, but not over the user's choice or a printed return period. */
export function withMerchantHabits(draft: Draft, { name, categoryId, returnDays }: MerchantHabits): Draft {
  const texts = { ...draft.texts };
  const evidence = { ...draft.evidence };
  const isOpen = (field: FieldName): boolean => !draft.decided.includes(field);

  if (isOpen('merchant')) {
    texts.merchant = name;
    evidence.merchant = { detected: name, offers: [], place: evidence.merchant?.place };
  }
  if (isOpen('categoryId')) texts.categoryId = categoryId ?? draft.initialTexts.categoryId;
  if (isOpen('returnDays') && evidence.returnDays?.detected === undefined) {
    texts.returnDays = String(returnDays ?? draft.initialTexts.returnDays);
  }
  return { ...draft, texts, evidence };
}
