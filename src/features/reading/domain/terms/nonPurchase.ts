import { says, type Line } from '../layout/lines';
import type { Sheet } from '../Sheet';
import { plays } from '../sums/entries';
import { PAYMENTS, TOTALS } from '../sums/roles';
import type { Purchase } from '../TextReader';
import { patternOf } from './lexicon';
import { has, is, tokensOf, type Role, type Token } from './tokens';

const CUE = patternOf(
  [
    'retour',
    'return',
    'refund',
    'rück',
    'erstatt',
    'storno',
    'gutschr',
    'rembours',
    'avoir',
    'annul',
    'credit',
  ].concat(['geschenk', 'gift', 'cadeau', 'sans prix']),
);
const LONGEST_LABEL = 48;
/** Whatever else a title holds makes it a sentence or an item: "Ask for a gift receipt", "Return ticket". */
const BESIDE_A_TITLE: Role[] = [
  'proof',
  'pause',
  'colon',
  'by',
  'date',
  'returns',
  'refund',
  'plain',
  'this',
  'without',
  'otherMatter',
];

interface Mention {
  line: Line;
  tokens: Token[];
}

function isTitle({ line, tokens }: Mention, title: Role): boolean {
  const isBare = tokens.every((token) => is(token, title, ...BESIDE_A_TITLE));
  return isBare && has(tokens, title) && line.amounts.length === 0 && !/policy|politique/.test(line.folded);
}

function isRefund({ lines, entries, total, isCreditNote }: Sheet, mentions: readonly Mention[]): boolean {
  const head = new Set(
    lines.slice(
      0,
      Math.max(
        0,
        lines.findIndex(({ amounts }) => amounts.length > 0),
      ),
    ),
  );
  if (isCreditNote && (total?.entry?.negative || [...head].some((line) => says(line, 'creditNote'))))
    return true;
  // "Retour" is also the change, a way back and a button, so only "refund" counts by itself.
  const paysBack = mentions.some(
    ({ line, tokens }) =>
      tokens.some((token) => is(token, 'refund') && is(token, 'refundTitle')) &&
      !has(tokens, 'not', 'length', 'may', 'if', 'upTo', 'otherMatter') &&
      line.amounts.at(-1)?.cents === total?.value &&
      (line === total?.entry?.line || !is(tokens[0], 'unknown')),
  );
  if (total && paysBack) return true;

  // An exchange lists what came back under the same word, and its total is what is left to pay.
  const isExchange = entries.some(({ negative, cents }) => negative && cents !== total?.value);
  const standsOut = ({ text, cells }: Line): boolean => cells.length === 1 && text === text.toUpperCase();
  return (
    !isExchange &&
    mentions.some((one) => head.has(one.line) && standsOut(one.line) && isTitle(one, 'refundTitle'))
  );
}

/** What a slip is, if it records no purchase. */
export function nonPurchase(sheet: Sheet): Purchase['looksLike'] {
  const mentions = sheet.lines
    .filter(({ folded }) => folded.length <= LONGEST_LABEL && CUE.test(folded))
    .map((line) => ({ line, tokens: tokensOf(line.text, line.folded) }));
  if (isRefund(sheet, mentions)) return 'refund';
  // A gift receipt is often printed under the real one.
  const isPaid = sheet.entries.some((entry) => entry.cents > 0 && plays(entry, ...TOTALS, ...PAYMENTS));
  return !isPaid && mentions.some((mention) => isTitle(mention, 'giftTitle')) ? 'gift' : undefined;
}
