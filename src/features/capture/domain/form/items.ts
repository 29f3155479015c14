import type { Receipt } from '@/src/features/receipts/domain';
import type { Origin, ReceiptItem } from '@/src/utils/receiptParts';

import type { Draft } from '../draft';
import type { Tally } from './tally';

export interface ItemTable {
  items: ReceiptItem[];
  origin: Origin;
  /** The warranty that an item without its own was read or saved under. */
  baseMonths: number;
}

/** Items that stood under a warranty of `from` months, for a receipt that has `to`. */
export function rebased(items: readonly ReceiptItem[], from: number, to: number): ReceiptItem[] {
  return items.map((item) =>
    from === to || item.warrantyMonths !== null ? item : { ...item, warrantyMonths: from },
  );
}

export function itemTableOf(
  { input }: Draft,
  tally: Tally,
  saved: Receipt | null,
  withdrawn: boolean,
): ItemTable {
  const readMonths = tally.purchase.fields.warrantyMonths?.value ?? 0;
  const read = tally.counted.flatMap(({ items, fields }) =>
    rebased(items, fields.warrantyMonths?.value ?? 0, readMonths),
  );
  const savedOrigin = saved?.origins.items ?? 'read';
  const readWins = tally.replacesSaved && savedOrigin !== 'typed' && (read.length > 0 || withdrawn);
  const table: ItemTable =
    saved && !readWins
      ? { items: saved.items, origin: savedOrigin, baseMonths: saved.mfrWarrantyMonths }
      : { items: read, origin: 'read', baseMonths: readMonths };
  return input.items ? { ...table, items: input.items, origin: 'typed' } : table;
}
