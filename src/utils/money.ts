/** Money is a whole number of hundredths of its currency. */
export type Cents = number;

export const MAX_CENTS: Cents = 999_999_999;

/** `ambiguous`: "1.234" is a thousand and more to a German and little over one to a Briton. */
export type TypedAmount = { cents: Cents } | { problem: 'invalid' | 'ambiguous' };

const CURRENCY_MARK =
  /^(?:[a-z]{0,2}[€$£¥]|[a-z]{3}|euros?|s?fr\.?)|(?:[€$£¥][a-z]{0,2}|euros?|[a-z]{3}|s?fr\.?)$/g;
const AMOUNT = /^(-?)(\d*|\d{1,3}([., '])\d{3}(?:\3\d{3})*)(?:([.,€])(\d{0,2}|--?))?$/;

/** Reads an amount as people type it in any of the app's languages: 49,90 or 1 234.50 or 1.234,50 €. */
export function parseTypedAmount(text: string): TypedAmount {
  const bare = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/[–−]/g, '-')
    .trim()
    .replace(CURRENCY_MARK, '')
    .trim();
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
