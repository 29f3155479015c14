import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js/min';

import type { Country } from '../countries';
import { weigh, type Candidate } from '../evidence';
import type { Term } from '../languages/Vocabulary';
import { cellAt, says, stacked, within, type Line } from '../layout/lines';
import type { Parties } from '../parties/parties';
import { highest } from '../statistics';
import { matchesIn } from '../tokens/letters';
import type { Phrase } from '../tokens/phrases';

const WEIGHTS = {
  labelled: 3,
  valid: 1.5,
  withSellersAddress: 2.5,
  inHead: 1.5,
  besideLink: 1,
  international: 1,
  grouped: 1,
  inProse: -0.8,
};
const LEAST = 2.5;
const HEAD_ROWS = 10;
const MOST_NUMBERS = 12;
const LABEL_REACH = 22;
const NUMBER =
  /(?<![\d/*#-]|\d[., ]|\d\d:|te(?=1\D))\(?\+?\(?\d(?:[ ./()-]{0,3}\d){6,14}(?![\d/*]|[a-z]{2}\d|[,:]\d)/g;
const DIALLABLE = /^\(?[+0]|^(?:1[ -])?\(?\d{3}\)?[ .-]{1,2}\d{3}[ .-]\d{4}$|^1 ?800 /;
/** "T:" and a misread "Tel.". */
const SHORT_LABEL = /(?:(?:^|\s)t ?[:.]|[it]e[l1][.:]*) *$/;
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
    ({ end }) => !/\d{3}/.test(line.text.slice(end, start)),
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
      line.amounts.length + line.dates.length > 0 ||
      /\b[A-Z]{1,3} ?$/.test(line.text.slice(0, start));
    return labelled || (!isOther && DIALLABLE.test(number))
      ? [{ number: number.replace(/^\((?!.*\))/, ''), start, labelled }]
      : [];
  });
}

export function findPhone(
  lines: readonly Line[],
  { sellers, buyerCells, links }: Parties,
  country?: Country,
): string | undefined {
  const region = country && isSupportedCountry(country.code) ? country.code : undefined;
  const candidates = lines
    .flatMap((line, row) =>
      numbersOn(line).map((found) => ({ ...found, row, cell: cellAt(line, found.start) })),
    )
    .filter(({ cell }) => !buyerCells.has(cell))
    .slice(0, MOST_NUMBERS)
    .map(({ number, labelled, row, cell }): Candidate<string> => ({
      value: number,
      score: weigh(WEIGHTS, {
        labelled,
        valid: isValidPhoneNumber(number, region),
        withSellersAddress: sellers[0]?.cells.some(({ line }) => line === cell.line) ?? false,
        inHead: row < HEAD_ROWS,
        besideLink: links.some((link) => link.cell.line === cell.line),
        international: number.includes('+'),
        grouped: /\d[ ./)-]+\d/.test(number),
        inProse: cell.text.replace(/\S*[.@]\S+/g, '').length > number.length + 25,
      }),
    }));
  const best = highest(candidates, ({ score }) => score);
  return best && best.score >= LEAST ? best.value : undefined;
}
