import { cleanText } from '@/src/utils/cleanText';
import { parseTypedAmount, type Cents } from '@/src/utils/money';

import { spellingsOf } from './keys';

/** One word of a search. A receipt satisfies it by its amount or by any one spelling. */
export interface Term {
  amount: Cents | null;
  spellings: string[][];
  /** A search without letters or digits, which is looked for as it stands. */
  signs?: string;
}

// SQLite refuses deeply nested conditions, and a pasted paragraph is narrowed to nothing long before this.
const MAX_WORDS = 20;
const MAX_WORD_LENGTH = 60;

// The editor takes any three letters as a currency. Here "RTX 4090" has to stay a product.
const CURRENCY = 'eur|chf|gbp|usd|[€$£¥]';
const CURRENCY_WORD = new RegExp(`euros?|${CURRENCY}`);
const LOOSE_CURRENCY = new RegExp(
  `(\\d|[.,]-) (?:euros?|${CURRENCY})(?= |$)|(^| )(?:${CURRENCY}) (?=\\d)`,
  'g',
);
const SPACED_THOUSANDS = /(^| )[€$£¥]?[1-9]\d{0,2}(?: \d{3})+(?=[.,€ ]|$)/g;
const WITH_CENTS = /[.,€](?:\d\d|-)\D*$/;

function amountIn(word: string): Cents | null {
  if (/[a-z]/.test(word.replace(CURRENCY_WORD, ''))) return null;
  // No receipt has three decimals, so "1.234" can only mean the thousand.
  const typed = parseTypedAmount(word.replace(/^(\D*[1-9]\d{0,2})[.,](\d{3}\D*)$/, '$1$2'));
  return 'cents' in typed ? typed.cents : null;
}

function termOf(word: string): Term {
  const amount = amountIn(word);
  const isOnlyAmount = amount !== null && (WITH_CENTS.test(word) || CURRENCY_WORD.test(word));
  const spellings = isOnlyAmount ? [] : spellingsOf(word.slice(0, MAX_WORD_LENGTH));
  return { amount, spellings: spellings.filter((words) => words.length > 0) };
}

function termsOf(text: string): Term[] {
  const words = [...new Set(text.split(' '))].filter(Boolean).slice(0, MAX_WORDS);
  const terms = words.map(termOf).filter(({ amount, spellings }) => amount !== null || spellings.length > 0);
  return terms.length > 0 ? terms : words.map((signs) => ({ amount: null, spellings: [], signs }));
}

/**
 * The ways to read a search. A receipt matches if it satisfies each term of one of them. There are two where
 * a space may or may not group thousands: "darty 1 299,00" against "iphone 15 999,00".
 */
export function readingsOf(query: string): Term[][] {
  const text = cleanText(query)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(LOOSE_CURRENCY, (_all, digit?: string, gap?: string) => (digit ? `${digit}€` : `${gap}€`));
  const joined = (number: string, gap: string): string => gap + number.replace(/ /g, '');
  const grouped = text.replace(SPACED_THOUSANDS, joined);
  // Read apart, the first digits belong to the word before them.
  const apart = text.replace(SPACED_THOUSANDS, (number, gap: string) =>
    gap ? number.trim() : joined(number, gap),
  );
  return [...new Set([grouped, apart])].map(termsOf).filter((terms) => terms.length > 0);
}
