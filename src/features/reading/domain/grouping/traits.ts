import { shopKey } from '@/src/shops/chains';
import type { CalendarDate } from '@/src/utils/calendar';
import type { Cents } from '@/src/utils/money';
import { withoutGaps } from '@/src/utils/withoutGaps';

import { numberOf } from '../fields/orderNumber';
import { closesWithTotal, daysOf, pageNumberOf, readPage, saysItContinues, type Invoice } from '../invoices';
import { linesOf, says } from '../layout/lines';
import { sum } from '../statistics';
import { plays, signed } from '../sums/entries';
import type { OCRResult } from '../TextReader';
import { matchesIn, squeeze } from '../tokens/letters';

/** What tells whether a file belongs to the same purchase as another. Small, and fit to be stored as JSON. */
export interface FileTraits {
  /** The key of the seller's name, where it is not in doubt. */
  shop?: string;
  invoice?: string;
  order?: string;
  ticket?: string;
  /** Every date on its first and last page. */
  days: CalendarDate[];
  /** Every time of day on them, in minutes. */
  times: number[];
  /** The amount that it would be saved with. */
  amount?: Cents;
  /** A total line closes the purchase. */
  isClosed: boolean;
  /** The sum of the prices above any total. */
  goods: Cents;
  /** The number that its first page bears. */
  page?: number;
  /** It calls itself a later page. */
  continues: boolean;
  /** It says that another page follows. */
  announcesMore: boolean;
  isCardSlip: boolean;
  isCreditNote: boolean;
  /** Running text without prices, such as terms of sale. */
  isProse: boolean;
  /** The rows of a single page, for finding where two shots overlap. */
  rows?: string;
}

const TIME = /(?:^|[^\d:])([01]?\d|2[0-3]):([0-5]\d)(?!\d)/g;
const SENTENCE_LENGTH = 55;
const LEAST_SENTENCES = 3;
const MOST_STORED = 12;
const LONGEST_ROWS = 8000;

const distinct = <Value>(values: Value[]): Value[] => [...new Set(values)].slice(0, MOST_STORED);

function timesOf({ lines }: Invoice): number[] {
  return lines
    .filter((line) => line.dates.length > 0 || matchesIn(line.folded, TIME).length === 1)
    .flatMap(({ folded }) => matchesIn(folded, TIME))
    .map(([, hour, minute]) => Number(hour) * 60 + Number(minute));
}

function goodsOf({ entries, total }: Invoice): Cents {
  const end = entries.findIndex((entry) => entry.cents === total?.value && entry.role !== 'item');
  const above = end < 0 ? entries : entries.slice(0, end);
  return sum(
    above.filter(({ role, endsLine }) => endsLine && (role === 'item' || role === 'discount')).map(signed),
  );
}

function announcesMore(page: Invoice): boolean {
  const number = pageNumberOf(page);
  const carriesOver = page.entries.slice(1).some((entry) => plays(entry, 'carryOver'));
  return number?.of ? number.page < number.of : carriesOver && !closesWithTotal(page);
}

export function traitsOf({ pages, text, fields, invoices }: OCRResult): FileTraits {
  const ends = pages.length > 1 ? [pages[0]!, pages.at(-1)!] : [pages[0] ?? { text: '', blocks: [] }];
  const read = ends.map((page) => readPage(linesOf(page, 0)));
  const [first, last] = [read[0]!, read.at(-1)!];
  const references = read.flatMap((page) => page.references);
  const key = (number?: string): string | undefined => number && squeeze(number);
  const isClosed = pages.length > 2 ? Boolean(fields.amount) : read.some(closesWithTotal);
  const sentences = first.lines.filter((line) =>
    line.cells.some((cell) => cell.text.length > SENTENCE_LENGTH),
  );
  return withoutGaps({
    shop: fields.merchant && !fields.merchant.doubtful ? shopKey(fields.merchant.value) : undefined,
    invoice: key(invoices[0]?.number),
    order: key(numberOf(references, 'order')),
    ticket: key(numberOf(references, 'ticket')),
    days: distinct(read.flatMap(daysOf)),
    times: distinct(read.flatMap(timesOf)),
    amount: fields.amount?.value,
    isClosed,
    goods: goodsOf(first),
    page: pageNumberOf(first)?.page,
    continues: saysItContinues(first),
    announcesMore: announcesMore(last),
    isCardSlip: first.lines.some((line) => says(line, 'cardSlip')),
    isCreditNote: first.isCreditNote,
    isProse: !isClosed && sentences.length >= Math.max(LEAST_SENTENCES, 2 * first.entries.length),
    rows: pages.length === 1 && text.length <= LONGEST_ROWS ? text : undefined,
  });
}
