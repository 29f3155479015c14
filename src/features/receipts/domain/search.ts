import { fold } from '@/src/utils/folding';
import { parseTypedAmount, type Cents } from '@/src/utils/money';

export interface ReceiptFilter {
  text: string;
  categoryId: string | null;
  shelf: 'active' | 'archived' | 'both';
}

/** A receipt matches if it has the amount, or if each word is in its merchant or product or is its amount. */
export interface SearchTerms {
  amount: Cents | null;
  words: { text: string; amount: Cents | null }[];
}

// SQLite refuses deeply nested conditions, and a pasted paragraph is narrowed to nothing long before this.
const MAX_WORDS = 20;

// The editor takes any three letters as a currency. Here "RTX 4090" has to stay a product.
const CURRENCY_WORD = /euros?|eur|chf|gbp|usd/;

function amountIn(text: string): Cents | null {
  if (/[a-z]/.test(text.replace(CURRENCY_WORD, ''))) return null;
  // No receipt has three decimals, so "1.234" can only mean the thousand.
  const typed = parseTypedAmount(text.replace(/^(\D*[1-9]\d{0,2})[.,](\d{3}\D*)$/, '$1$2'));
  return 'cents' in typed ? typed.cents : null;
}

export function searchTermsOf(query: string): SearchTerms {
  const folded = fold(query);
  const words = [...new Set(folded.split(' '))].filter(Boolean).slice(0, MAX_WORDS);
  return { amount: amountIn(folded), words: words.map((text) => ({ text, amount: amountIn(text) })) };
}
