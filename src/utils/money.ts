import { currenciesMarkedBy } from './currencies';

/** Money is a whole number of hundredths of its currency. */
export type Cents = number;

export const MAX_CENTS: Cents = 999_999_999;

/** `ambiguous`: "1.234" is a thousand and more to a German and little over one to a Briton. */
export type TypedAmount = { cents: Cents } | { problem: 'invalid' | 'ambiguous' };

const MARKED = /^([^\d\s.,-]+\.?)?\s*([\d.,-](?:[\d\s.,'-]|€(?=\d))*)([^\d\s.,'-]+\.?)?$/;
const AMOUNT = /^(-?)(\d*|\d{1,3}([., '])\d{3}(?:\3\d{3})*)(?:([.,€])(\d{0,2}|--?))?$/;

/** A typed amount's figure, and the currencies that the signs or codes around it may stand for. */
export function splitTypedAmount(text: string): { figure: string; currencies: string[] } | null {
  const plain = text.normalize('NFKC').replace(/’/g, "'").replace(/[–−]/g, '-').trim();
  const [, before, figure, after] = MARKED.exec(plain) ?? [];
  if (figure === undefined) return null;
  const marks = [before, after, figure.includes('€') ? '€' : undefined].filter((mark) => mark !== undefined);
  const [first = [], ...others] = marks.map(currenciesMarkedBy);
  const currencies = first.filter((code) => others.every((named) => named.includes(code)));
  return marks.length > 0 && currencies.length === 0 ? null : { figure: figure.trim(), currencies };
}

/** Reads an amount as people type it in any of the app's languages: 49,90 or 1 234.50 or 1.234,50 €. */
export function parseTypedAmount(text: string): TypedAmount {
  const bare = splitTypedAmount(text)?.figure ?? '';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(bare)) return { problem: 'ambiguous' };

  const [, sign, whole = '', groupMark, decimalMark, fraction = ''] = AMOUNT.exec(bare) ?? [];
  const misgrouped = groupMark !== undefined && (groupMark === decimalMark || whole.startsWith('0'));
  if (sign === undefined || misgrouped || !/\d/.test(bare)) return { problem: 'invalid' };

  const cents = Number(whole.replace(/\D/g, '')) * 100 + Number(fraction.replace(/-/g, '').padEnd(2, '0'));
  return { cents: sign && cents ? -cents : cents };
}

/** 4990 → "49.90", the form for files and other programs. */
export function toDecimalString(cents: Cents): string {
  return (cents / 100).toFixed(2);
}
