import type { CalendarDate } from '@/src/utils/calendar';

import { findTotal, type Total } from './fields/amount';
import { findReferences, numberOf, type Reference } from './fields/orderNumber';
import { createJudge, type Judge } from './judging/judge';
import { means, says, type Cell, type Line } from './layout/lines';
import { countRepeatedRows } from './layout/overlap';
import { highest } from './statistics';
import { entriesOf, plays, type Entry } from './sums/entries';
import { TOTALS } from './sums/roles';
import { countLetters, squeeze } from './tokens/letters';
import { lettersIn } from './tokens/phrases';

/** The pages of one purchase, or of one credit note. */
export interface Invoice {
  lines: Line[];
  entries: Entry[];
  references: Reference[];
  number?: string;
  total?: Total;
  isCreditNote: boolean;
}

/** A number this long does not come again by chance. */
export const UNIQUE_NUMBER_LENGTH = 5;
const TITLE_ROWS = 25;
const TITLE_PAGE_ROWS = 2;
const CARD_SLIP_ROWS = 8;
/** Letters that a title may have besides known words, such as those of its number. */
const SPARE_LETTERS = 8;

function isCreditNoteTitle({ phrases, start, text, line }: Cell): boolean {
  const opens = phrases[0]?.start === start && means(phrases[0], 'creditNote') && /^[A-Z]/.test(text);
  return opens && line.amounts.length === 0 && countLetters(text) - lettersIn(phrases) < SPARE_LETTERS;
}

export const statesTotal = ({ total }: Pick<Invoice, 'total'>): boolean =>
  total?.entry !== undefined && plays(total.entry, ...TOTALS);

export function readPage(lines: Line[], judge = createJudge()): Invoice {
  const entries = entriesOf(lines);
  const references = findReferences(lines);
  const total = findTotal(entries, judge);
  const isRefund = statesTotal({ total }) && total!.entry!.negative;
  // Below the total, the word is part of the shop's terms.
  const totalRow = statesTotal({ total }) ? lines.indexOf(total!.entry!.line) : lines.length;
  const head = lines.slice(0, Math.min(totalRow, TITLE_ROWS));
  const isCreditNote = isRefund || head.some(({ cells }) => cells.some(isCreditNoteTitle));
  return { lines, entries, references, number: numberOf(references, 'invoice'), total, isCreditNote };
}

/** Whether a total has goods above it, or at least no sign that it sums up a card payment or the savings. */
function closesPurchase(total: Entry, { entries, lines }: Invoice): boolean {
  const above = entries.slice(0, entries.indexOf(total));
  const goods = above.filter(({ role, line }) => role === 'item' && countLetters(line.text) > 3);
  const bonuses = above.filter(({ role }) => role === 'discount' || role === 'aside');
  const isSettled = entries.some((entry) => plays(entry, 'cash', 'card', 'tax'));
  if (goods.length > (isSettled ? 0 : bonuses.length)) return true;
  const isSummary = lines.some((line) => says(line, 'cardSlip')) || bonuses.length > 0;
  return total.line !== lines[0] && !isSummary;
}

/** Whether the page has a total that ends a purchase. */
export function closesWithTotal(page: Invoice): boolean {
  return statesTotal(page) && closesPurchase(page.total!.entry!, page);
}

export interface PageNumber {
  page: number;
  of?: number;
}

/** From "Page 2" at the start of a cell, or "page 2 of 3" anywhere. */
function pageNumbersIn({ phrases, start, line }: Cell): PageNumber[] {
  return phrases
    .filter((phrase) => means(phrase, 'page'))
    .flatMap((phrase) => {
      const [, page, of] =
        /^[\s:]*(\d+)(?: ?(?:\/|[a-z]{2,3}) ?(\d+))?/.exec(line.folded.slice(phrase.end)) ?? [];
      return page && (of || phrase.start === start)
        ? [{ page: Number(page), of: Number(of) || undefined }]
        : [];
    });
}

/** The lowest, since a page may also point to the next. */
export function pageNumberOf({ lines }: Invoice): PageNumber | undefined {
  return highest(
    lines.flatMap(({ cells }) => cells.flatMap(pageNumbersIn)),
    ({ page }) => -page,
  );
}

export function saysItContinues(page: Invoice): boolean {
  return page.entries[0]?.role === 'carryOver' || (pageNumberOf(page)?.page ?? 1) > 1;
}

export function daysOf({ lines }: Invoice): CalendarDate[] {
  return lines.flatMap(({ dates }) =>
    dates.flatMap(({ readings }) => Object.values(readings).find(Boolean) ?? []),
  );
}

/** The same total again is a copy or a summary, unless the day or the ticket is another. */
function isOtherVisit(page: Invoice, earlier: Invoice): boolean {
  const [order, earlierOrder] = [page, earlier].map(({ references }) => numberOf(references, 'order'));
  // An order's confirmation and its invoice are days apart. A counter's short order numbers come again.
  if (order && order === earlierOrder && order.length >= UNIQUE_NUMBER_LENGTH) return false;
  const [days, earlierDays] = [daysOf(page), new Set(daysOf(earlier))];
  const [ticket, earlierTicket] = [page, earlier].map(({ references }) => numberOf(references, 'ticket'));
  const isOtherDay = days.length > 0 && earlierDays.size > 0 && !days.some((day) => earlierDays.has(day));
  return isOtherDay || Boolean(ticket && earlierTicket && ticket !== earlierTicket);
}

function hasOwnTotal(page: Invoice, before: readonly Invoice[]): boolean {
  const earlier = before.findLast(statesTotal);
  if (!earlier || !closesWithTotal(page) || saysItContinues(page)) return false;
  const earlierTotal = earlier.total!.value;
  if (page.total!.value === earlierTotal) return isOtherVisit(page, earlier);
  const takesItUp = (entry: Entry): boolean =>
    entry.cents === earlierTotal && plays(entry, ...TOTALS, 'subtotal', 'net', 'amount', 'card');
  return !page.entries.some(takesItUp);
}

function startsAnother(page: Invoice, before: readonly Invoice[]): boolean {
  if (page.isCreditNote !== before[0]!.isCreditNote) return page.isCreditNote || !saysItContinues(page);

  const number = before.find((other) => other.number)?.number;
  if (!page.number || !number) return hasOwnTotal(page, before);
  if (squeeze(page.number) === squeeze(number)) return false;
  // Another number is misread or the terminal's, if the page says so otherwise.
  const repeatsTotal = before.some(({ total }) => total?.value === page.total?.value);
  const isCardSlip = page.lines.slice(0, CARD_SLIP_ROWS).some((line) => says(line, 'cardSlip'));
  if (repeatsTotal && (isCardSlip || saysItContinues(page))) return false;
  return page.entries.length > 0;
}

function joined(pages: readonly Invoice[], judge: Judge): Invoice {
  if (pages.length === 1) return pages[0]!;
  const entries = pages.flatMap((page) => page.entries);
  return {
    lines: pages.flatMap((page) => page.lines),
    entries,
    references: pages.flatMap((page) => page.references),
    number: pages.find((page) => page.number)?.number,
    total: findTotal(entries, judge),
    isCreditNote: pages[0]!.isCreditNote,
  };
}

/** A web page's title that was shared with its link. It names a make where an invoice names the seller. */
const isMereTitle = (lines: readonly Line[]): boolean =>
  lines.length <= TITLE_PAGE_ROWS &&
  lines.every(({ source, amounts, dates }) => source === 'exact' && amounts.length + dates.length === 0);

/** Groups pages into invoices. A page whose number and total came before is a copy, and joins that invoice. */
export function splitIntoInvoices(pages: readonly Line[][], judge: Judge): Invoice[] {
  const groups: Invoice[][] = [];
  const seen = new Map<string, Invoice[]>();
  let current: Invoice[] | undefined;
  pages.forEach((lines, index) => {
    const repeatedRows = countRepeatedRows(pages[index - 1] ?? [], lines);
    const isSuperseded = index === 0 && isMereTitle(lines) && pages[1]?.length;
    if (repeatedRows === lines.length || isSuperseded) return;
    const page = readPage(lines.slice(repeatedRows), judge);
    const identity = page.number && !page.isCreditNote ? `${squeeze(page.number)} ${page.total?.value}` : '';
    const original = seen.get(identity);
    if (original) {
      current = original;
    } else if (!current || (repeatedRows === 0 && startsAnother(page, current))) {
      current = [];
      groups.push(current);
    }
    current.push(page);
    if (identity) seen.set(identity, current);
  });
  return groups.map((group) => joined(group, judge));
}
