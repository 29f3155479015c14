import { isSupportedCountry, isValidPhoneNumber } from 'libphonenumber-js/min';

import type { Country } from '../countries';
import { weigh } from '../evidence';
import { cellAt, says, stacked, within, type Line } from '../layout/lines';
import type { Parties } from '../parties/parties';
import { highest } from '../statistics';

const WEIGHTS = {
  labelled: 3,
  valid: 1.5,
  withSellersAddress: 2.5,
  inHead: 1.5,
  international: 1,
  grouped: 1,
  inProse: -0.8,
};
const LEAST = 2.5;
const HEAD_ROWS = 10;
const NUMBER = /(?<![\d/*#-]|\d[., ])\(?\+?\(?\d(?:[ ./()-]{0,3}\d){6,14}(?![\d/*]|[a-z]{2}\d|[,:]\d)/g;
const DIALLABLE = /^\(?[+0]|^(?:1[ -])?\(?\d{3}\)?[ .:-]{1,2}\d{3}[ .-]\d{4}$|^1 ?800 /;
const LABEL_REACH = 22;

export function findPhone(
  lines: readonly Line[],
  { sellers, buyerCells }: Parties,
  country?: Country,
): string | undefined {
  const region = country && isSupportedCountry(country.code) ? country.code : undefined;
  const candidates = lines.flatMap((line, row) =>
    [...line.folded.matchAll(NUMBER)].flatMap(({ 0: number, index: start }) => {
      const cell = cellAt(line, start);
      const isOtherToken = [...line.dates, ...line.amounts].some(
        (token) => token.start < start + number.length && start < token.end,
      );
      if (isOtherToken || buyerCells.has(cell)) return [];

      const before = within(line.phrases, start - LABEL_REACH, start).filter(
        ({ end }) => !/\d{3}/.test(line.text.slice(end, start)),
      );
      const head = before.length === 0 && start === cell.start ? stacked(cell, 'previous') : undefined;
      const label = {
        phrases: head && !/\d/.test(head.text) && head.text.length < 12 ? head.phrases : before,
      };
      const labelled =
        says(label, 'phone') || /(?:^|\s)t ?[:.] ?$|[it]e[l1][.: ]+$/.test(line.folded.slice(0, start));
      const isOtherNumber = says(
        label,
        'register',
        'bank',
        'otherNumber',
        'itemDetail',
        'order',
        'invoice',
        'ticket',
        'transaction',
        'number',
      );
      if (says(label, 'fax') && !labelled) return [];
      if (!labelled && (isOtherNumber || !DIALLABLE.test(number) || line.amounts.length > 0)) return [];

      const score = weigh(WEIGHTS, {
        labelled,
        valid: isValidPhoneNumber(number, region),
        withSellersAddress: sellers[0]?.cells.some((other) => other.line === line) ?? false,
        inHead: row < HEAD_ROWS,
        international: number.includes('+'),
        grouped: /\d[ ./)-]+\d/.test(number),
        inProse: cell.text.length > number.length + 25,
      });
      return [{ number, score }];
    }),
  );
  const best = highest(candidates, ({ score }) => score);
  return best && best.score >= LEAST ? best.number.replace(/^\((?!.*\))/, '') : undefined;
}
