import type { SubTotal } from '@/src/utils/receiptParts';

export type CopyPair = { keptId: string; copyId: string };

export interface ReceiptFile {
  receiptId: string;
  subTotals: SubTotal[];
  hash: string;
  /** The device that added it. */
  addedBy: string;
}

/**
 * Receipts from different devices that hold the same files and count the same invoices in them. `files` come
 * by receipt, the oldest first. The oldest stays, so two devices never each drop the other's.
 */
export function pairCopies(files: readonly ReceiptFile[]): CopyPair[] {
  const receipts = new Map<string, { key: string; addedBy: string }>();
  for (const { receiptId, subTotals, hash, addedBy } of files) {
    const leftOut = subTotals.flatMap((invoice, index) => (invoice.leftOut ? index : [])).join();
    receipts.set(receiptId, { key: `${receipts.get(receiptId)?.key ?? leftOut} ${hash}`, addedBy });
  }

  const oldest = new Map<string, { keptId: string; addedBy: string }>();
  const pairs: CopyPair[] = [];
  for (const [id, { key, addedBy }] of receipts) {
    const first = oldest.get(key);
    if (!first) oldest.set(key, { keptId: id, addedBy });
    else if (first.addedBy !== addedBy) pairs.push({ keptId: first.keptId, copyId: id });
  }
  return pairs;
}
