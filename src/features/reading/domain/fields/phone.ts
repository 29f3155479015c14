import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js/min';

import { legibilityOf } from '../judging/legibility';
import type { Term } from '../languages/Vocabulary';
import { cellAt, says, stacked, within, type Cell, type Line } from '../layout/lines';
import type { Parties } from '../parties/parties';
import type { Sheet } from '../Sheet';
import type { Finding } from '../TextReader';
import { matchesIn } from '../tokens/letters';
import type { Phrase } from '../tokens/phrases';

const HEAD_ROWS = 10;
const MOST_NUMBERS = 12;
/** Digits alone on a line are a barcode's or a till's, unless they have a phone number's length. */
const BARE = /^\d{10,11}$/;
const LABEL_REACH = 22;
const NUMBER =
  /(?<![\d/*#-]|\d[., ]|\d\d:|te(?=1\D))\(?\+?\(?\d(?:[ ./()-]{0,3}\d){6,14}(?![\d/*]|[a-z]{2}\d|[,:]\d)/g;
const DIALLABLE = /^\(?[+0]|^(?:1[ -])?\(?\d{3}[ .)-]{1,3}\d{3}[ .-]{1,3}\d{4}$|^1 ?800 /;
/** "T:" and a misread "Tel.". */
const SHORT_LABEL = /(?:(?:^|\s)t ?[:.]|[it]e[l1][.:#]*) *$/;
const OTHER_LABELS: Term[] = [
  'fax',
  'register',
  'bank',
  'otherNumber',
  'itemDetail',
  'order',
  'invoice',
  'ticket',
  'transaction',
  'number',
  'tax',
];

function labelOf(line: Line, start: number): { phrases: Phrase[] } {
  const phrases = within(line.phrases, start - LABEL_REACH, start).filter(
    ({ end }) => !/\d{3}|[a-z],/.test(line.text.slice(end, start)),
  );
  const cell = cellAt(line, start);
  const head = phrases.length === 0 && start === cell.start ? stacked(cell, 'previous') : undefined;
  return head && /^\D{1,11}$/.test(head.text) ? head : { phrases };
}

function numbersOn(line: Line): { number: string; start: number; labelled: boolean }[] {
  return matchesIn(line.folded, NUMBER).flatMap(({ 0: number, index: start }) => {
    if (
      [...line.dates, ...line.amounts].some(
        (token) => token.start < start + number.length && start < token.end,
      )
    )
      return [];
    const label = labelOf(line, start);
    const labelled = says(label, 'phone') || SHORT_LABEL.test(line.folded.slice(0, start));
    const isOther =
      says(label, ...OTHER_LABELS) ||
      // Bare digits after some other word are that word's number.
      (/^\d+$/.test(number) && /[a-z]\W*$/.test(line.folded.slice(0, start))) ||
      line.amounts.length + line.dates.length > 0 ||
      (/\b[A-Z]{1,3} ?$/.test(line.text.slice(0, start)) && !/[)-]/.test(number));
    const looksLikeOne = DIALLABLE.test(number) || (BARE.test(line.text) && line.row < HEAD_ROWS);
    return labelled || (!isOther && looksLikeOne)
      ? [{ number: number.replace(/^\((?!.*\))/, ''), start, labelled }]
      : [];
  });
}

function isUnderBuyersCaption(cell: Cell): boolean {
  const caption = stacked(cell, 'previous');
  return caption !== undefined && says(caption, 'buyer') && !/\d/.test(caption.text);
}

/** The number if it can be dialled. A bar after it is often read as a digit of its own. */
function validPart(number: string, region: string | undefined): string | undefined {
  const regions = region ? [region] : ['US', 'GB'];
  return [number, number.replace(/ \d$/, '')].find((part) =>
    regions.some((code) => isSupportedCountry(code) && isValidPhoneNumber(part, code)),
  );
}

const digitsOf = (number: string): string => number.replace(/\D/g, '').slice(-8);

export function findPhone(
  { lines, country, judge }: Sheet,
  { sellers, buyerCells, links, inLetter }: Parties,
): Finding<string> | undefined {
  const candidates = lines
    .flatMap((line, row) =>
      numbersOn(line).map((found) => ({ ...found, row, cell: cellAt(line, found.start) })),
    )
    .filter(({ cell }) => !buyerCells.has(cell) && !says(cell.line, 'buyer') && !isUnderBuyersCaption(cell))
    .slice(0, MOST_NUMBERS)
    .flatMap(({ number, labelled, row, cell }) => {
      const value = validPart(number, country?.code);
      if (!value) return [];
      const pro = {
        labelled,
        withSellersAddress: sellers[0]?.cells.some(({ line }) => line === cell.line) ?? false,
        inHead: row < HEAD_ROWS,
        besideLink: links.some((link) => link.cell.line === cell.line),
        international: value.includes('+'),
        grouped: /\d[ ./)-]+\d/.test(value),
      };
      const contra = {
        inProse: cell.text.replace(/\S*[.@]\S+/g, '').length > value.length + 25,
        laterPage: cell.line.page > lines[0]!.page,
        lowerDown: Math.min(row / (4 * HEAD_ROWS), 1),
      };
      return [{ value, cell, pro, contra }];
    });
  return judge('phone', {
    candidates,
    agree: (one, other) => digitsOf(one) === digitsOf(other),
    trustIn: ({ cell, pro }) => ({
      pro: { labelled: pro.labelled, withSellersAddress: pro.withSellersAddress, inHead: pro.inHead },
      contra: {
        ...legibilityOf(cell),
        bareInLetter: inLetter && !pro.labelled && !pro.withSellersAddress,
        bareDigits: !pro.labelled && !pro.grouped,
      },
    }),
  })?.finding;
}
