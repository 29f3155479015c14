import { findTotal, type Total } from './fields/amount';
import { findReferences, type Reference } from './fields/orderNumber';
import { says, type Line } from './layout/lines';
import { countRepeatedRows } from './layout/overlap';
import { highest } from './statistics';
import { entriesOf, plays, type Entry } from './sums/entries';
import { TOTALS } from './sums/roles';
import { countLetters, squeeze } from './tokens/letters';

/** The pages of one purchase, or of one credit note. */
export interface Invoice {
  lines: Line[];
  entries: Entry[];
  references: Reference[];
  number?: string;
  total?: Total;
  isCreditNote: boolean;
}

const TITLE_ROWS = 25;

function isCreditNoteTitle({ cells }: Line): boolean {
  return cells.some(({ phrases: [first], start, text, line }) => {
    const rest = line.text.slice(first?.end, start + text.length);
    return (
      first?.start === start &&
      first.terms.includes('creditNote') &&
      /^[A-Z]/.test(text) &&
      line.amounts.length === 0 &&
      !/[a-z]{4}.*[a-z]{4}/.test(rest.replace(/num\S+/i, ''))
    );
  });
}

function numberOf(references: readonly Reference[], kind: Reference['kind']): string | undefined {
  return highest(
    references.filter((reference) => reference.kind === kind),
    ({ score }) => score,
  )?.value;
}

function readPage(lines: Line[]): Invoice {
  const entries = entriesOf(lines);
  const references = findReferences(lines);
  const total = findTotal(entries);
  const isRefund = total?.entry !== undefined && total.entry.negative && plays(total.entry, ...TOTALS);
  const isCreditNote = isRefund || lines.slice(0, TITLE_ROWS).some(isCreditNoteTitle);
  return { lines, entries, references, number: numberOf(references, 'invoice'), total, isCreditNote };
}

const statesTotal = ({ total }: Invoice): boolean =>
  total?.entry !== undefined && plays(total.entry, ...TOTALS);

/** Whether a total has goods above it, or at least no sign that it sums up a card payment or the savings. */
function isPurchase({ entries, lines, total }: Invoice): boolean {
  const { entry } = total!;
  const above = entries.slice(0, entries.indexOf(entry!));
  if (above.some(({ role, line }) => role === 'item' && countLetters(line.text) > 3)) return true;
  const isSummary =
    lines.some((line) => says(line, 'cardSlip')) || above.some(({ role }) => role === 'discount');
  return entry!.line !== lines[0] && !isSummary;
}

function continuesByItsOwnWord({ lines, entries }: Invoice): boolean {
  const isLaterPage = (line: Line): boolean =>
    line.phrases.some(
      ({ terms, start, end }) =>
        terms.includes('page') &&
        line.cells.some(
          (cell) =>
            cell.start === start || /\d ?(?:\/|[a-z]{2,3}) ?\d/.test(line.folded.slice(end, end + 12)),
        ) &&
        /^[\s:]*(?:[2-9]|\d\d)/.test(line.text.slice(end)),
    );
  return (
    entries[0]?.role === 'carryOver' ||
    (lines.some(isLaterPage) && !lines.some((line) => /(?:page|seite)[\s:]*1\b/.test(line.folded)))
  );
}

const datesOf = ({ lines }: Invoice): string[] =>
  lines.flatMap(({ dates }) =>
    dates.map(({ readings }) => readings.dayFirst ?? readings.monthFirst ?? readings.yearFirst ?? ''),
  );

function startsAnother(page: Invoice, before: readonly Invoice[]): boolean {
  const first = before[0]!;
  if (page.isCreditNote !== first.isCreditNote && (page.isCreditNote || statesTotal(page)))
    return page.isCreditNote || !continuesByItsOwnWord(page);
  const number = before.find((other) => other.number)?.number;
  if (page.number && number) {
    const repeatsTotal = before.some(({ total }) => total?.value === page.total?.value);
    if (squeeze(page.number) === squeeze(number) || (repeatsTotal && continuesByItsOwnWord(page)))
      return false;
    if (page.entries.length > 0 && !page.lines.some((line) => says(line, 'cardSlip') && line.row < 8))
      return true;
  }
  const closing = before.findLast(statesTotal);
  if (!closing || !statesTotal(page) || continuesByItsOwnWord(page) || !isPurchase(page)) return false;
  if (page.total!.value !== closing.total!.value)
    return !page.entries.some(({ cents, role }) => role !== 'item' && cents === closing.total!.value);

  // The same total again is a copy or a summary, unless the day or the ticket is another.
  const [ticket, earlierTicket] = [page, closing].map(({ references }) => numberOf(references, 'ticket'));
  const [days, earlierDays] = [datesOf(page), datesOf(closing)];
  const isOtherDay =
    days.length > 0 && earlierDays.length > 0 && !days.some((day) => earlierDays.includes(day));
  return isOtherDay || (ticket !== undefined && earlierTicket !== undefined && ticket !== earlierTicket);
}

function joined(pages: readonly Invoice[]): Invoice {
  if (pages.length === 1) return pages[0]!;
  const entries = pages.flatMap((page) => page.entries);
  return {
    lines: pages.flatMap((page) => page.lines),
    entries,
    references: pages.flatMap((page) => page.references),
    number: pages.find((page) => page.number)?.number,
    total: findTotal(entries),
    isCreditNote: pages[0]!.isCreditNote,
  };
}

/** Groups pages into invoices. A page whose number came before returns to that invoice. */
export function splitIntoInvoices(pages: readonly Line[][]): Invoice[] {
  const groups: Invoice[][] = [];
  const byNumber = new Map<string, Invoice[]>();
  let current: Invoice[] | undefined;
  pages.forEach((lines, index) => {
    const repeated = countRepeatedRows(pages[index - 1] ?? [], lines);
    const page = readPage(lines.slice(repeated));
    if (page.lines.length === 0) return;
    const key =
      page.number && !page.isCreditNote ? `${squeeze(page.number)} ${page.total?.value}` : undefined;
    const earlier = byNumber.get(key ?? '');
    if (earlier) current = earlier;
    else if (!current || (repeated === 0 && startsAnother(page, current))) groups.push((current = []));
    current.push(page);
    if (key) byNumber.set(key, current);
  });
  return groups.map(joined);
}
