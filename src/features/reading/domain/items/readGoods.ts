import type { ReceiptItem } from '@/src/utils/receiptParts';

import { dearest, findProduct } from '../fields/product';
import type { Cell } from '../layout/lines';
import type { Sheet } from '../Sheet';
import { findItems } from '../sums/items';
import type { Finding } from '../TextReader';

/** An item, with the cell that its name begins in. */
export interface PrintedItem extends Omit<ReceiptItem, 'warrantyMonths'> {
  cell: Cell;
}

export interface Goods {
  /** In the order of the page. */
  items: PrintedItem[];
  product?: Finding<string>;
  /** The item that `product` names. */
  productItem?: PrintedItem;
}

export function readGoods({ lines, entries, total, language }: Sheet): Goods {
  const found = findItems(lines, entries, total?.value);
  const items = found.map(({ name, cents, cell }) => ({ name, amount: cents, serial: null, cell }));
  const ranked = dearest(found);
  return { items, product: findProduct(ranked, language), productItem: items[found.indexOf(ranked[0]!)] };
}
