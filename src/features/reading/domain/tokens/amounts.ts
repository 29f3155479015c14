import { MAX_CENTS, type Cents } from '@/src/utils/money';

import { matchesIn, type Span } from './letters';

export interface PrintedAmount extends Span {
  /** Without its sign. */
  cents: Cents;
  negative: boolean;
  /** In "2 129,00" the 2 may be a quantity: this is the amount without it. */
  withoutQuantity?: Cents;
  /** Its point was misread, or a tax code or currency sign ran into it as a digit. */
  blurred?: boolean;
}

const CLEAR_MARK = String.raw`(?:us|ca|c|au|a|nz)?\$|[€£¥₹]|euros?|eur|chf|gbp|usd|cad|aud|inr|jpy|sek|nok|dkk|czk|huf|rs\.?`;
const MARK = String.raw`${CLEAR_MARK}|s?fr\.?|rm`;
const WHOLE = String.raw`[1-9]\d{0,2}(?:[ .,']\d{3}){1,2}|\d{1,7}`;
const UNIT = String.raw` ?(?:%|(?:kg|ml|cl|cm|mm|oz|lbs?|ltr|liter|litres?|uhr|[ap]m|gal|kwh)(?![a-z]))|[lgmh](?![a-z]|$)`;
const AMOUNT = new RegExp(
  String.raw`(?<!\d|\d[.,:/])(?:(${WHOLE})(?:(?: ?[.,] ?|€)(\d\d)|[.,](?:--?|–|—))|(?<![a-z.,])\.(\d\d)|(${WHOLE}))` +
    String.raw`(?!\d|[.,/:]\d|${UNIT})`,
  'g',
);
const MARK_BEFORE = new RegExp(String.raw`(?<![a-z])(?:${CLEAR_MARK}) ?-?$`);
const MARK_AFTER = new RegExp(String.raw`^-? ?(?:${CLEAR_MARK})(?![a-z\d])`);
const MINUS_BEFORE = new RegExp(String.raw`(?:(?<![\d-])[-–]|(?:^|\t)[-–] )(?:(?:${MARK}) ?)?$`);
const CONTEXT = 8;
/** At the end of a line: 4,421 for "4,42 1", 48:69, or 12 99. */
const BLURRED =
  /(?<=\t|[a-z:] )(?:(\d{1,4})[.,](\d\d)(?:[1-9]\d?|(?<=\d\t\d+.\d\d)0)|(\d{1,4})[:;']([6-9]\d)|([1-9]\d{0,2}) (\d\d)(?= ?€|$))(?: ?[€e]| [a-d])?$/;

const WITHOUT_CENTS = /(?<=^\D+[\t :])([1-9]\d{1,3})[.,]?$/;

const toCents = (whole: string, fraction: string): Cents => Number(whole.replace(/\D/g, '') + fraction);

/** The sums of money in a folded line. A whole number counts only beside a currency, or where the line `isSum`. */
export function findAmounts(folded: string, isSum = false): PrintedAmount[] {
  const amounts: PrintedAmount[] = [];
  for (const match of matchesIn(folded, AMOUNT)) {
    const { 0: printed, 1: beforePoint, 2: fraction, 3: bareFraction, 4: bareWhole, index: start } = match;
    const end = start + printed.length;
    const before = folded.slice(Math.max(start - CONTEXT, 0), start);
    const after = folded.slice(end, end + CONTEXT);
    if (bareWhole && (bareWhole.startsWith('0') || !(MARK_BEFORE.test(before) || MARK_AFTER.test(after))))
      continue;

    const whole = beforePoint ?? bareWhole ?? '0';
    const hundredths = fraction ?? bareFraction ?? '00';
    const cents = toCents(whole, hundredths);
    if (cents > MAX_CENTS) continue;
    amounts.push({
      start,
      end,
      cents,
      negative: MINUS_BEFORE.test(before) || /^-(?![\d-])/.test(after),
      withoutQuantity: whole.includes(' ') ? toCents(whole.slice(whole.indexOf(' ')), hundredths) : undefined,
    });
  }
  const last = amounts.at(-1);
  if (last?.end === folded.length) return amounts;
  const blurred = BLURRED.exec(folded) ?? (isSum && !last ? WITHOUT_CENTS.exec(folded) : null);
  if (!blurred) return amounts;
  const [whole = '', fraction = '00'] = blurred.slice(1).filter(Boolean);
  const cents = toCents(whole, fraction);
  // Behind another amount, it has to be the line total of that unit price.
  if (last && (blurred.index < last.end || cents % last.cents !== 0)) return amounts;
  return [...amounts, { start: blurred.index, end: folded.length, cents, negative: false, blurred: true }];
}
