import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

import { stacked, type Cell, type Line } from '../layout/lines';
import { patternOf } from './lexicon';
import { datesIn } from './partialDates';
import { laterDayOf, type Calendar } from './periods';
import { TOPICS } from './sentences';
import { has, is, tokensOf } from './tokens';

const CUE = patternOf([
  'liefer',
  'stell',
  'ankunft',
  'kommt',
  'liver',
  'livr',
  'arriv',
  'get it',
  'réception',
]);
/** A return period that began later than this would end beyond what a receipt can hold. */
const LATEST_DAYS = 350;
const LONGEST_LINE = 200;

function dayAfterLabel(line: Line, calendar: Calendar): CalendarDate | undefined {
  const tokens = tokensOf(line.text, line.folded, calendar.purchase);
  const at = tokens.findIndex((token) => is(token, 'delivery'));
  if (at < 0 || has(tokens, 'returns', 'warranty')) return undefined;
  const after = tokens.slice(at + 1);
  const date = after.find((token) => token.date);
  const label = line.cells.find(({ end }) => tokens[at]!.start < end)!;
  const between = date ? after.slice(0, after.indexOf(date)) : [];
  const isInReach = date && date.start <= (line.cells[line.cells.indexOf(label) + 1] ?? label).end;
  if (isInReach && !has(between, ...TOPICS, 'stop', 'price') && between.length < 6) {
    return laterDayOf(date, calendar, line.folded.slice(date.start, date.end));
  }
  const below: Cell | undefined = /\d/.test(label.text) ? undefined : stacked(label, 'next');
  const folded = below?.line.folded.slice(below.start, below.end) ?? '';
  const [first] = folded.includes(':') ? [] : datesIn(folded, calendar.purchase);
  return first && laterDayOf({ date: first }, calendar, folded.slice(first.start, first.end));
}

/** The day of delivery, if it is later than the purchase. Of several the first, from which no period ends too late. */
export function deliveryDateOf(lines: readonly Line[], calendar: Calendar): CalendarDate | undefined {
  const { purchase } = calendar;
  if (!purchase) return undefined;
  return lines
    .filter(
      ({ folded, next }) =>
        folded.length < LONGEST_LINE && CUE.test(folded) && /\d/.test(folded + (next?.folded ?? '')),
    )
    .flatMap((line) => dayAfterLabel(line, calendar) ?? [])
    .filter((day) => daysBetween(purchase, day) <= LATEST_DAYS)
    .sort()[0];
}
