import { and, eq, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { receipts, searchMerchants, searchTexts } from '@/src/infrastructure/database/schema';

import { bitsOf } from '../../domain/search/grams';
import { patternsOf } from '../../domain/search/keys';
import type { Term } from '../../domain/search/query';

// More rule out little more, and cost each receipt that passes them.
const MOST_BITS_TESTED = 6;
const NEVER = sql`0`;

const holds = (key: SQLWrapper, { spellings }: Term): SQL =>
  or(...spellings.flatMap(patternsOf).map((pattern) => sql`${key} GLOB ${`*${pattern}*`}`)) ?? NEVER;

// The unary plus keeps SQLite on the list's index, which is in order already.
function inNames(term: Term): SQL | undefined {
  if (term.signs) {
    return sql`(instr(${receipts.product}, ${term.signs}) OR
      +${receipts.merchantId} IN (SELECT id FROM merchants WHERE instr(name, ${term.signs})))`;
  }
  const named = sql`(${holds(receipts.productKey, term)} OR
    +${receipts.merchantId} IN (SELECT id FROM search_merchants WHERE ${holds(searchMerchants.key, term)}))`;
  return or(
    term.amount === null ? undefined : eq(receipts.amount, term.amount),
    term.spellings.length === 0 ? undefined : named,
  );
}

function mayHold({ spellings }: Term): SQL {
  const tests = spellings.map((words) => {
    const bits = bitsOf(words);
    const stride = Math.ceil(bits.length / MOST_BITS_TESTED);
    const tested = bits.filter((_, index) => index % stride === 0);
    // As a blob, a character is found without counting up to it.
    const each = tested.map(
      ({ place, mask }) => `unicode(substr(CAST(grams AS BLOB), ${place + 1}, 1)) & ${mask}`,
    );
    return `(${each.join(' AND ') || 1})`;
  });
  return sql`+${receipts.id} IN (SELECT id FROM search_grams WHERE ${sql.raw(tests.join(' OR '))})`;
}

const inText = (term: Term): SQL =>
  sql`EXISTS (SELECT 1 FROM search_texts WHERE search_texts.id = receipts.id AND ${holds(searchTexts.key, term)})`;

const allOf = (terms: Term[], elsewhere: (term: Term) => SQL | undefined): SQL | undefined =>
  and(...terms.map((term) => or(inNames(term), term.spellings.length > 0 ? elsewhere(term) : undefined)));

/** Merchant, product and amount satisfy the search. Undefined for no search. */
export function matchesNames(readings: Term[][]): SQL | undefined {
  return or(...readings.map((terms) => allOf(terms, () => undefined)));
}

/** It takes the receipt's other parts to satisfy the search. Only those that all grams let through are read. */
export function matchesOnlyText(readings: Term[][]): SQL {
  const matches = or(...readings.map((terms) => and(allOf(terms, mayHold), allOf(terms, inText)))) ?? NEVER;
  return sql`(${matchesNames(readings) ?? NEVER}) IS NOT TRUE AND ${matches}`;
}
