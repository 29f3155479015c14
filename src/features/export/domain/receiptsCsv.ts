import Papa from 'papaparse';

import { deadlinesOf, type PurchaseTerms } from '@/src/features/reminders/domain';
import { toDecimalString, type Cents } from '@/src/utils/money';

export interface ExportedReceipt extends PurchaseTerms {
  id: string;
  merchant: string | null;
  product: string;
  amount: Cents | null;
  currency: string;
  category: string | null;
  orderNumber: string | null;
  archived: boolean;
}

const COLUMNS = [
  'id',
  'date',
  'merchant',
  'product',
  'amount',
  'currency',
  'category',
  'orderNumber',
  'returnEnd',
  'warrantyEnd',
  'archived',
];

// Excel takes a file without this mark for its own code page.
const BYTE_ORDER_MARK = '\ufeff';

// Papa's own pattern misses a formula with a line break in it.
const FORMULA = /^(?:[\t\r]|\s*[=+\-@])/;

/** RFC 4180, every value in quotes, with an apostrophe before text that a spreadsheet would run. */
export function receiptsCsv(receipts: readonly ExportedReceipt[]): string {
  const rows = receipts.map((receipt) => {
    const { returnEnd, warrantyEnd } = deadlinesOf(receipt);
    return [
      receipt.id,
      receipt.purchaseDate,
      receipt.merchant,
      receipt.product,
      receipt.amount === null ? null : toDecimalString(receipt.amount),
      receipt.currency,
      receipt.category,
      receipt.orderNumber,
      returnEnd,
      warrantyEnd,
      String(receipt.archived),
    ];
  });
  const body = rows.length > 0 ? `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA })}\r\n` : '';
  return `${BYTE_ORDER_MARK}${COLUMNS.join(',')}\r\n${body}`;
}
