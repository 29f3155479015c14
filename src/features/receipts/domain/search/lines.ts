import type { ReceiptItem, SellerEvidence } from '@/src/utils/receiptParts';

import { gramsOf } from './grams';
import { keyOfSpellings, patternsOf, searchKeyOf, spellingsOf } from './keys';
import type { Term } from './query';

/** What search looks through besides merchant and product. */
export interface SearchedParts {
  items: ReceiptItem[] | null;
  orderNumber: string | null;
  notes: string;
  seller: SellerEvidence | null;
  text: string | null;
}

// A search for an amount means the receipt's own, and "4990" does not mean 49,90.
const PRICES = /(^|[^\d.,])\d{1,4}[.,]\d\d(?![\d.,])/g;
const SHOWN_WHOLE = 56;
const SHOWN_BEFORE_MATCH = 16;
const SHOWN_CHARACTERS = 120;

const withoutPrices = (line: string): string => line.replace(PRICES, '$1');

/** In the order in which a match is worth showing. */
function linesOf({ items, orderNumber, notes, seller, text }: SearchedParts): string[] {
  return [
    ...(items ?? []).map(({ name, serial }) => (serial ? `${name} · ${serial}` : name)),
    orderNumber,
    notes,
    seller?.printedName,
    seller?.marketplace,
    text,
  ].flatMap((part) => (part ? part.split(/[\n\f]/) : []));
}

/** The key has one line for each line of the parts. */
export function indexEntryOf(parts: SearchedParts): { key: string; grams: string } {
  const spelled = linesOf(parts).map((line) => spellingsOf(withoutPrices(line)));
  return { key: spelled.map(keyOfSpellings).join('\n'), grams: gramsOf(spelled.flat()) };
}

/** A long line starts a little before the word that lies `offset` characters into the line's key. */
function excerptOf(line: string, offset: number): string {
  const words = line.trim().split(/\s+/);
  let found = 0;
  for (let passed = 0; found < words.length - 1; found++) {
    passed += spellingsOf(withoutPrices(words[found] ?? ''))[0]?.join('').length ?? 0;
    if (passed > offset) break;
  }
  let first = words.join(' ').length <= SHOWN_WHOLE ? 0 : found;
  while (first > 0 && words.slice(first - 1, found).join(' ').length <= SHOWN_BEFORE_MATCH) first--;
  const shown = [...words.slice(first).join(' ')].slice(0, SHOWN_CHARACTERS).join('');
  return first > 0 ? `… ${shown}` : shown;
}

/** Gives the first line that has the most of the terms that a receipt's `names` do not show. */
export function lineFinderFor(
  terms: readonly Term[],
): (names: string[], parts: SearchedParts, key: string) => string | undefined {
  const tests = terms
    .filter(({ spellings }) => spellings.length > 0)
    .map(({ spellings }) => new RegExp(spellings.flatMap(patternsOf).join('|'), 'u'));

  return (names, parts, key) => {
    const shown = names.map(searchKeyOf).join('\n');
    const wanted = tests.filter((test) => !test.test(shown));
    let best = { line: -1, hits: 0, offset: 0 };
    for (const [line, lineKey] of key.split('\n').entries()) {
      const places = wanted.map((test) => lineKey.search(test)).filter((place) => place >= 0);
      if (places.length <= best.hits) continue;
      const place = Math.min(...places);
      best = { line, hits: places.length, offset: place - lineKey.lastIndexOf(' ', place) - 1 };
      if (places.length === wanted.length) break;
    }
    const line = linesOf(parts)[best.line];
    return line && excerptOf(line, best.offset);
  };
}
