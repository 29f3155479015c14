import { withoutGaps } from '@/src/utils/withoutGaps';

import { withEmbeddedInvoice, type EmbeddedInvoice } from './embeddedInvoice';
import { findCurrency } from './fields/currency';
import { findDate } from './fields/date';
import { findMerchant } from './fields/merchant';
import { findOrderNumber } from './fields/orderNumber';
import { findSeller } from './fields/seller';
import { natureOf } from './items/natureOf';
import { readGoods } from './items/readGoods';
import { findParties } from './parties/parties';
import type { Sheet } from './Sheet';
import { nonPurchase } from './terms/nonPurchase';
import { readTerms } from './terms/readTerms';
import type { FoundFields, FoundInvoice } from './TextReader';

export function readInvoice(
  sheet: Sheet,
  knownMerchants: readonly string[],
  stated?: EmbeddedInvoice,
): FoundInvoice {
  const { lines, language, country, today, total, isCreditNote } = sheet;
  const goods = readGoods(sheet);
  const setting = { lines, language, country, parties: findParties(lines) };
  const itemCells = goods.items.map(({ cell }) => cell);
  const merchant = findMerchant({ ...setting, knownMerchants, itemCells, statedSeller: stated?.seller });
  const date = findDate(lines, today, country);
  const { itemWarranties, deliveryDate, ...periods } = readTerms(sheet, goods, date);
  const looksLike = nonPurchase(sheet);
  const { entry: _entry, ...amount } = total ?? {};

  const fields: FoundFields = {
    merchant,
    product: goods.product,
    amount:
      total && !looksLike
        ? { ...(amount as typeof total), doubtful: total.doubtful || isCreditNote }
        : undefined,
    currency: findCurrency(lines, total?.entry, country),
    date,
    orderNumber: findOrderNumber(sheet.references),
    ...periods,
  };
  return {
    fields: withoutGaps(stated ? withEmbeddedInvoice(fields, stated, lines, today) : fields),
    seller: withoutGaps(findSeller(setting, merchant?.value)),
    doubtfulDetails: [],
    items: goods.items.map(({ name, amount, serial }, index) => ({
      name,
      amount,
      serial,
      warrantyMonths: itemWarranties[index] ?? null,
    })),
    ...natureOf(sheet, goods, merchant?.value),
    language: language?.code,
    deliveryDate,
    looksLike,
    number: sheet.number,
    firstPage: lines[0]!.page,
    lastPage: lines.at(-1)!.page,
  };
}
