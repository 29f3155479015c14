import { within, type Cell } from '../layout/lines';
import { countLetters, type Span } from '../tokens/letters';

const anyOf = (...patterns: RegExp[]): string => `(?:${patterns.map(({ source }) => source).join('|')})`;

const COUNT =
  /\d{1,3} ?(?:[xX×*@]|of:|[Ss]t[kc]\.?|[Ss]t(?!\.)|pcs?|ex\. de ?:|Exemplare? von:)(?: |(?=[A-Z][A-Za-z]{2}))/;
const BEFORE_NAME = new RegExp(
  `^${anyOf(
    /[^A-Za-zÀ-ÿŒ\d[]/, // bullets and stars
    /\[[\w-]+\]|\d{5,}(?![\d-])|\d{3,}(?:[.-]\d{2,}){1,3} |(?=\w*\d{4})[\dA-Z]{9,} /, // article numbers
    COUNT,
    /\d{1,2}\)(?=\d{5})/,
    /\d{1,4}\.? (?![a-z]{1,2} |%|(?:Y(?:ear|EAR|R)|J(?:ahre|AHRE)|P(?:ack|ACK|iece|IECE|ort|ORT)|Seater|Tier|Inch|Zoll)\b)|\d[.,]\d{3} (?=[A-Z][A-Za-z]{2})|\d(?=[A-Z][A-Za-z]{3})/, // a bare quantity or position
    /[A-CxX] (?=\w{3})|[A-Z]{1,2} (?=\w?\d{6})/, // a tax code
  )}+`,
);
const AFTER_NAME = new RegExp(
  `${anyOf(
    /[\s*#€£$:,=(–|-]/,
    /\s(?:\d{9,} [A-Z]|\d{6,}[A-Z]{0,2}|\(\d+\)?)|\[\w+ ?[:#] ?[\w-]+\]|\((?:#|SKU|Art|R[ée]f)[^()]*\)/, // article numbers
    /\s(?:[x×] ?\d{1,2}|\d{1,2} ?[x×@]|[aà@]|\(?(?:Qty|Menge|Qté)[.: ]*\d+\)?)/, // quantities
    /\s\(?(?:S\/N|SN:|IMEI|Serial:)[ :]*[\w-]{5,}\)?/, // serial numbers
    /\s(?:\d+[.,]\d+ ?%|EUR|CHF|<\w>)/, // tax rates and codes
  )}+$`,
);
const COUNTED = new RegExp(`^\\W*${COUNT.source}| [x×] ?\\d{1,2}$`);
/** What stands between a name and a price in the same cell. */
const BEFORE_PRICE =
  /(?:(?:^|\s)(?:for|für|pour|je|at))?(?:(?:^|\s)(?:[A-Z]{1,3} ?\$|S|Fr\.?|Rs\.?|USD|GBP|CAD)|\s?[$€£])?\s?$/;
/** Your order of "Desk Lamp" has shipped. */
const QUOTED =
  /(?:order|bestell|command|shipped|dispatched|delivered|versandt|versendet|expédi)[^"„«“]{0,20}["„«“] ?([^"“”»]{4,}?)[ .…]*["“”»]/i;
const LONGEST_WORDING = 200;
/** Fewer letters than this after a figure make it a price, and more make it a size within the name. */
const LETTERS_AFTER_SIZE = 5;

export const hasCount = (printed: string): boolean => COUNTED.test(printed);

/** Where a name begins, after any bullet, quantity and article number. */
export const startOfName = (printed: string): number => BEFORE_NAME.exec(printed)?.[0].length ?? 0;

/** Without the article number, quantity or tax code after a name. */
export function withoutTail(text: string): string {
  // Most names end with a word or a small number, and the search for a tail is slow.
  const endsPlainly = /[a-zß-ÿ]{2}(?: \d{1,3})?$/.test(text) && !/(?:Qty|Menge|Qté)\D{0,3}\d+$/.test(text);
  return endsPlainly ? text : text.replace(AFTER_NAME, '');
}

/** The part of a cell that could name an item: what a subject line quotes, or what stands clear of the price. */
export function wordedPartOf({ line, start, end, text }: Cell): Span & { isQuoted?: boolean } {
  const quoted = /["„«“]/.test(text) ? QUOTED.exec(text)?.[1] : undefined;
  if (quoted)
    return {
      start: start + text.indexOf(quoted),
      end: start + text.indexOf(quoted) + quoted.length,
      isQuoted: true,
    };

  const lettersAfter = (amount: Span): number => countLetters(line.text.slice(amount.end, end));
  const price = within(line.amounts, start, end).find(
    (amount) =>
      lettersAfter(amount) < LETTERS_AFTER_SIZE ||
      /[$€£]/.test(line.text.slice(Math.max(amount.start - 1, 0), amount.end + 2)),
  );
  if (!price) return { start, end: Math.min(end, start + LONGEST_WORDING) };
  const before = line.text.slice(start, price.start).replace(BEFORE_PRICE, '');
  const opensWithUnitPrice =
    countLetters(before) < 2 &&
    line.amounts.at(-1)!.start >= end &&
    lettersAfter(price) >= LETTERS_AFTER_SIZE;
  return opensWithUnitPrice
    ? { start: price.end, end }
    : { start, end: start + Math.min(before.length, LONGEST_WORDING) };
}
