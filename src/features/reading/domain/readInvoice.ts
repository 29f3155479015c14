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

function amountOf({ total, isCreditNote }: Sheet): FoundFields['amount'] {
  if (!total) return undefined;
  const { entry: _entry, ...finding } = total;
  return { ...finding, doubtful: finding.doubtful || isCreditNote };
}

export function readInvoice(
  sheet: Sheet,
  knownMerchants: readonly string[],
  stated?: EmbeddedInvoice,
): FoundInvoice {
  const { lines, language, today } = sheet;
  const goods = readGoods(sheet);
  const parties = findParties(sheet);
  const itemCells = goods.items.map(({ cell }) => cell);
  const knownNames = stated?.seller ? [stated.seller] : knownMerchants;
  const { merchant, ...sale } = findMerchant(sheet, parties, itemCells, knownNames);
  const date = findDate(sheet);
  const { itemWarranties, deliveryDate, ...periods } = readTerms(sheet, goods, date);
  const looksLike = nonPurchase(sheet);

  const fields: FoundFields = {
    merchant,
    product: goods.product,
    amount: looksLike ? undefined : amountOf(sheet),
    currency: findCurrency(sheet),
    date,
    orderNumber: findOrderNumber(sheet.references, sheet.judge),
    ...periods,
  };
  return {
    fields: withoutGaps(stated ? withEmbeddedInvoice(fields, stated, lines, today) : fields),
    ...findSeller(sheet, parties, merchant),
    ...sale,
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
