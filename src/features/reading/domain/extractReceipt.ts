import type { CalendarDate } from '@/src/utils/calendar';

import { findCountry } from './countries';
import { parseEmbeddedInvoice, withEmbeddedInvoice } from './embeddedInvoice';
import { findCurrency } from './fields/currency';
import { findDate } from './fields/date';
import { findMerchant } from './fields/merchant';
import { findOrderNumber } from './fields/orderNumber';
import { findPeriods } from './fields/periods';
import { dearest, findProduct } from './fields/product';
import { findReturnDays } from './fields/returnDays';
import { findSeller } from './fields/seller';
import { findWarranty } from './fields/warranty';
import { splitIntoInvoices, type Invoice } from './invoices';
import { findLanguage } from './languages/detection';
import { linesOf } from './layout/lines';
import { findParties } from './parties/parties';
import { sum } from './statistics';
import { findItems } from './sums/items';
import type { Finding, FoundFields, OCRResult, TextPage } from './TextReader';

export interface ExtractionContext {
  today: CalendarDate;
  /** Names of saved merchants, which are recognised more readily. */
  knownMerchants?: readonly string[];
  /** The XML files embedded in the PDFs. */
  embeddedXml?: readonly string[];
}

/** Credit notes and pages without an amount count only if there is nothing else. */
function purchasesAmong(invoices: readonly Invoice[]): Invoice[] {
  const purchases = invoices.filter(({ total, isCreditNote }) => total && !isCreditNote);
  return purchases.length > 0 ? purchases : invoices.slice(0, 1);
}

function sumOf(invoices: readonly Invoice[], isComplete: boolean): Finding<number> | undefined {
  const totals = invoices.flatMap(({ total }) => total ?? []);
  const [first] = totals;
  if (!first) return undefined;
  return {
    value: sum(totals.map(({ value }) => value)),
    doubtful: !isComplete || totals.some(({ doubtful }) => doubtful) || invoices[0]!.isCreditNote,
    runnersUp: totals.length > 1 ? [] : first.runnersUp,
    place: first.place,
  };
}

/** Reads a receipt's fields from positioned text. Places are in the coordinates of the pages as given. */
export function extractReceipt(
  pages: readonly TextPage[],
  { today, knownMerchants = [], embeddedXml = [] }: ExtractionContext,
): Omit<OCRResult, 'pages'> {
  const invoices = purchasesAmong(splitIntoInvoices(pages.map(linesOf)));
  const [first] = invoices;
  if (!first) return { fields: {}, seller: {}, invoices: [], invoiceCount: 0 };

  const { lines } = first;
  const stated = invoices.length === 1 ? embeddedXml.map(parseEmbeddedInvoice).find(Boolean) : undefined;
  const language = findLanguage(lines);
  const country = findCountry(lines, language);
  const printed = invoices.map((invoice) => findCurrency(invoice.lines, invoice.total?.entry, country));
  const currencies = printed.map((currency) => currency ?? printed.find(Boolean));
  const summed = invoices.filter((_, index) => currencies[index]?.value === currencies[0]?.value);
  const items = dearest(
    invoices.flatMap((invoice) => findItems(invoice.lines, invoice.entries, invoice.total?.value)),
  );
  const itemCells = items.map(({ cell }) => cell);
  const parties = findParties(lines);
  const merchant = findMerchant({
    lines,
    parties,
    language,
    country,
    knownMerchants,
    itemCells,
    statedSeller: stated?.seller,
  });
  const date = findDate(lines, today, country);
  const periods = invoices.flatMap((invoice) => findPeriods(invoice.lines, date?.value, country));

  const read: FoundFields = {
    merchant,
    product: findProduct(items, language),
    amount: sumOf(summed, summed.length === invoices.length),
    currency: currencies[0],
    date,
    orderNumber: findOrderNumber(first.references),
    warrantyMonths: findWarranty(periods, items[0]?.cell.line),
    returnDays: findReturnDays(periods),
  };
  const fields = stated ? withEmbeddedInvoice(read, stated, lines, today) : read;
  const totals = invoices.flatMap(({ total, number, lines: [firstLine] }, index) => {
    const [amount, currency] = stated ? [fields.amount, fields.currency] : [total, currencies[index]];
    return amount
      ? [{ amount: amount.value, currency: currency?.value, number, firstPage: firstLine!.page }]
      : [];
  });
  return {
    fields: withoutGaps(fields),
    seller: withoutGaps(findSeller({ lines, parties, language, country }, merchant?.value)),
    invoices: totals,
    invoiceCount: totals.length,
  };
}

function withoutGaps<Values extends object>(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)) as Values;
}
