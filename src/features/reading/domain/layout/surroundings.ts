import { countLetters } from '../tokens/letters';
import { senderOn } from './mailHeaders';
import { says, within, type Cell, type Line } from './lines';

export interface Content {
  /** Each page's lines without what a phone, a browser or a forwarding mail put around them. */
  pages: Line[][];
  /** The heads and feet that a browser printed: its time of printing, the page's title and its address. */
  margins: Line[];
}

const SIGNAL = /\b(?:[345]g|lte|wi-?fi|wlan|volte)\b|%/;
const CLOCK = /\b\d\d?:\d\d\b/;
const STATUS_LETTERS = 16;
const ADDRESS_BAR = /^(?:https?:\/\/|file:\/\/|about:blank)/i;
const PAGE_COUNT = /^(?:[a-z]{4,5} )?\d\d? ?(?:\/|of|von|sur) ?\d\d?$/i;
const ONLY_A_TIME = /^[, ]*(?:\d\d?:\d\d(?: ?[ap]m)?)?$/i;
/** A forwarding mail says little before the one that it quotes. */
const COVER_ROWS = 40;

function isStatusBar({ folded, dates, amounts, phrases }: Line): boolean {
  const hasClock = CLOCK.exec(folded);
  if (!hasClock || dates.length + amounts.length > 0 || countLetters(folded) > STATUS_LETTERS) return false;
  return SIGNAL.test(folded) || (hasClock.index === 0 && phrases.length === 0);
}

function isStamp({ line, start, end }: Cell): boolean {
  const [date] = within(line.dates, start, end);
  return date?.start === start && ONLY_A_TIME.test(line.text.slice(date.end, end));
}

const hasStamp = ({ cells }: Line): boolean => cells.some(isStamp);
const hasAddress = ({ cells }: Line): boolean => cells.some(({ text }) => ADDRESS_BAR.test(text));
const countsPages = ({ cells }: Line): boolean => cells.some(({ text }) => PAGE_COUNT.test(text));

/** A till may open with a date too, so a stamp counts only with a second sign of a browser. */
function marginsOf(lines: readonly Line[]): Line[] {
  const edges = [...new Set([lines[0]!, lines.at(-1)!])].filter(({ cells }) => cells.length <= 2);
  const isPrinted =
    (edges.some(hasAddress) && edges.some((line) => hasStamp(line) || countsPages(line))) ||
    (lines[0]!.cells.length === 2 && hasStamp(lines[0]!) && /\d, \d\d?:\d\d/.test(lines[0]!.text));
  return lines.filter(
    (line) =>
      (isPrinted && edges.includes(line) && (hasStamp(line) || hasAddress(line))) ||
      (says(line, 'mailbox') && line.cells.length === 2 && hasStamp(line) && !senderOn(line)),
  );
}

/** How many lines stand above the innermost mail's sender. A reply that quotes an enquiry keeps its own text. */
function coverLength(lines: readonly Line[]): number {
  const head = lines.slice(0, COVER_ROWS);
  const firstPrice = head.findIndex(({ amounts }) => amounts.length > 0);
  const last = head.findLastIndex((line, row) => (firstPrice < 0 || row < firstPrice) && senderOn(line));
  const cover = head.slice(0, Math.max(last, 0));
  const mark = cover.findLastIndex((line) => says(line, 'forwarded'));
  // Some programs quote the subject and the date above the sender.
  const isDivider = mark >= last - 3 && mark > cover.findLastIndex(senderOn);
  return mark >= 0 ? (isDivider ? mark + 1 : last) : 0;
}

function renumbered(lines: Line[]): Line[] {
  lines.forEach((line, row) => Object.assign(line, { row, previous: lines[row - 1], next: lines[row + 1] }));
  return lines;
}

/** Takes the lines apart into the purchase's own and the rest. The own ones are linked up anew. */
export function contentOf(pages: readonly Line[][]): Content {
  const margins: Line[] = [];
  const own = pages.map((lines) => {
    if (lines.length === 0) return lines;
    const printed = marginsOf(lines);
    margins.push(...printed);
    const rest = lines.filter((line) => !printed.includes(line) && !(line.row === 0 && isStatusBar(line)));
    const kept = rest.slice(coverLength(rest));
    return kept.length < lines.length ? renumbered(kept) : lines;
  });
  return { pages: own, margins };
}
