import type { CalendarDate } from '@/src/utils/calendar';

import { combineInvoices } from './combineInvoices';
import { findCountry } from './countries';
import { parseEmbeddedInvoice } from './embeddedInvoice';
import { slipsOn } from './grouping/sideBySide';
import { splitIntoInvoices, type Invoice } from './invoices';
import { createJudge, type Judge } from './judging/judge';
import { findLanguage } from './languages/detection';
import { contentOf } from './layout/surroundings';
import { mediumOf } from './layout/medium';
import { readInvoice } from './readInvoice';
import type { OCRResult, TextPage } from './TextReader';

export interface ExtractionContext {
  today: CalendarDate;
  /** Names of saved merchants, which are recognised more readily. */
  knownMerchants?: readonly string[];
  /** The XML files embedded in the PDFs. */
  embeddedXml?: readonly string[];
  judge?: Judge;
}

/** Credit notes and pages without an amount count only if there is nothing else. */
function purchasesAmong(invoices: readonly Invoice[]): Invoice[] {
  const purchases = invoices.filter(({ total, isCreditNote }) => total && !isCreditNote);
  return purchases.length > 0 ? purchases : invoices.slice(0, 1);
}

/** Reads a receipt's fields from positioned text. Places are in the coordinates of the pages as given. */
export function extractReceipt(
  pages: readonly TextPage[],
  { today, knownMerchants = [], embeddedXml = [], judge = createJudge() }: ExtractionContext,
): Omit<OCRResult, 'pages' | 'unread' | 'printed'> {
  const slips = pages.map(slipsOn);
  const content = contentOf(slips.flat());
  const purchases = purchasesAmong(splitIntoInvoices(content.pages, judge));
  const stated = purchases.length === 1 ? embeddedXml.map(parseEmbeddedInvoice).find(Boolean) : undefined;
  const invoices = purchases.map((invoice) => {
    const language = findLanguage(invoice.lines);
    const margins = content.margins.filter(
      ({ page }) => page <= invoice.lines.at(-1)!.page && page >= invoice.lines[0]!.page,
    );
    const country = findCountry([...invoice.lines, ...margins], language, judge);
    const sheet = { ...invoice, medium: mediumOf(invoice.lines), language, country, margins, today, judge };
    return readInvoice(sheet, knownMerchants, stated);
  });
  return {
    ...combineInvoices(invoices),
    text: slips
      .map((onPage) =>
        onPage
          .flat()
          .map(({ text }) => text)
          .join('\n'),
      )
      .join('\f'),
    invoices,
    invoiceCount: invoices.filter(({ fields }) => fields.amount).length,
  };
}
