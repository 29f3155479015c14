import type { FoundFields, FoundInvoice, PagePlace } from '@/src/features/reading/domain';
import type { Receipt } from '@/src/features/receipts/domain';

import { countPages, type Draft, type DraftInput, type Findings } from './draft';
import { subTotalOf, tallyOf, type Tally } from './form/tally';
import type { FieldName } from './receiptForm';

const READ_AS: Partial<Record<FieldName, keyof FoundFields>> = {
  merchant: 'merchant',
  purchaseDate: 'date',
  currency: 'currency',
  product: 'product',
  orderNumber: 'orderNumber',
  mfrWarrantyMonths: 'warrantyMonths',
  returnDays: 'returnDays',
};

/** A correction goes with the invoices that it corrects. What no invoice states, such as a note, goes to all. */
function inputFor(invoice: FoundInvoice, { typed, details, items }: DraftInput, tally: Tally): DraftInput {
  const { counted, purchase } = tally;
  const isFirst = invoice === counted[0];
  const concerns = ([name]: [string, string]): boolean => {
    const read = READ_AS[name as FieldName];
    if (!read) return name !== 'amount';
    const corrected = purchase.fields[read];
    return corrected ? invoice.fields[read]?.value === corrected.value : isFirst;
  };
  const invoiceWith = (name: string): FoundInvoice | undefined =>
    counted.find((other) => other.items.some((item) => item.name === name)) ?? counted[0];
  return {
    typed: Object.fromEntries(Object.entries(typed).filter(concerns)),
    confirmed: {},
    details: isFirst ? details : {},
    items: counted.includes(invoice) ? items?.filter(({ name }) => invoiceWith(name) === invoice) : undefined,
  };
}

/** The invoice with its pages counted among `kept`. */
function renumbered(invoice: FoundInvoice, kept: readonly number[]): FoundInvoice {
  const at = (page: number): number => kept.filter((other) => other <= page).length - 1;
  const moved = (place?: PagePlace): PagePlace | undefined => place && { ...place, page: at(place.page) };
  const fields = Object.entries(invoice.fields).map(([name, found]) => [
    name,
    { ...found, place: moved(found.place) },
  ]);
  return {
    ...invoice,
    fields: Object.fromEntries(fields),
    firstPage: at(invoice.firstPage),
    lastPage: at(invoice.lastPage),
  };
}

function findingsOn(kept: readonly number[], found: Findings): Findings {
  const texts = found.text?.split('\f');
  return {
    invoices: found.invoices
      .filter(({ firstPage }) => kept.includes(firstPage))
      .map((one) => renumbered(one, kept)),
    unread: found.unread.flatMap((fault) =>
      kept.includes(fault.page) ? { ...fault, page: kept.indexOf(fault.page) } : [],
    ),
    printed: kept.map((page) => found.printed[page] ?? null),
    text: texts ? kept.map((page) => texts[page]).join('\f') : null,
  };
}

/**
 * A draft for each ticked invoice, all still under the draft's id. Each has the files that hold its pages, and those
 * that follow up to the next invoice. Other invoices in these files are unticked.
 */
export function separateInvoices(draft: Draft, saved: Receipt | null): Draft[] {
  const { found } = draft;
  const tally = tallyOf(draft, saved);
  if (!found) return [draft];
  const files = draft.pages.map((file, index) => {
    const first = countPages(draft.pages.slice(0, index));
    const last = first + file.pageCount - 1;
    const begun = tally.ticked.filter(({ firstPage }) => firstPage <= last);
    const inside = begun.filter(({ lastPage }) => lastPage >= first);
    return { file, first, owners: inside.length > 0 ? inside : [begun.at(-1) ?? tally.ticked[0]] };
  });

  return tally.ticked.map((invoice) => {
    const own = files.filter(({ owners }) => owners.includes(invoice));
    const kept = own.flatMap(({ file, first }) =>
      Array.from({ length: file.pageCount }, (_, page) => first + page),
    );
    const others = found.invoices.filter((other) => other !== invoice && kept.includes(other.firstPage));
    const leftOut = others.map((other) => subTotalOf(renumbered(other, kept)));
    return {
      ...draft,
      pages: own.map(({ file }) => file),
      found: findingsOn(kept, found),
      input: { ...inputFor(invoice, draft.input, tally), leftOut },
    };
  });
}
