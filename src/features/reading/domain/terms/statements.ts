import { clausesOf } from './clauses';
import { RETURN_TOPICS, TOPICS, type Sentence } from './sentences';
import { has, is, type Role, type Token } from './tokens';

/** What one clause says. */
export interface Statement {
  grants: 'warranty' | 'return' | 'other';
  /** The words that name what it grants, which may stand in an earlier clause. */
  topics: Token[];
  period?: Token;
  tokens: Token[];
  sentence: Sentence;
  /** It takes its topic from this one. */
  parent?: Statement;
}

export const lineOf = ({ sentence }: Statement): number => sentence.pieces[0]!.index;

/** A clause with more strange words than this is about something of its own, and takes no topic from above. */
const STRANGE_WORDS = { afterHeading: 3, afterStatement: 1 };
const QUALIFIERS: Role[] = [
  'member',
  'card',
  'part',
  'niche',
  'reduced',
  'used',
  'custom',
  'colon',
  'all',
  'unwanted',
  'fault',
];

function grantOf(tokens: readonly Token[], period?: Token): Statement['grants'] | undefined {
  const topics = tokens.filter((token) => is(token, ...TOPICS));
  if (topics.length === 0) return undefined;
  if (has(topics, 'otherMatter')) return 'other';
  const middle = period ? tokens.indexOf(period) : 0;
  const gapTo = (token: Token): number => Math.abs(tokens.indexOf(token) - middle);
  const byNearness = [...topics].sort((a, b) => gapTo(a) - gapTo(b));
  const nearest = byNearness.find((token) => !is(token, 'statutory'));
  // The statutory right to withdraw is a return period like any other.
  if (is(nearest, ...RETURN_TOPICS)) return 'return';
  // "Delivery in 4 weeks guaranteed"
  if (!nearest || has(tokens.slice(0, middle), 'delivery')) return 'other';
  if (!has(topics, 'statutory')) return 'warranty';
  const isLegal = (token: Token): boolean =>
    [-1, 0, 1].some((step) => is(tokens[tokens.indexOf(token) + step], 'statutory'));
  return has(tokens, 'besides', 'maker') && !isLegal(byNearness[0]!) ? 'warranty' : 'other';
}

/** "Return policy" announces what follows, while "Keep this receipt for the warranty" only mentions it. */
function isHeading({ tokens, sentence, parent }: Statement): boolean {
  if (sentence.isPriced || has(tokens, 'question', 'colon', 'until')) return true;
  return (
    !has(tokens, 'proof', 'sideMatter') &&
    (!has(tokens, 'stop') || tokens.length < 4) &&
    (!parent || isHeading(parent))
  );
}

/** "Changed your mind? You have 30 days." and "Electronics: 14 days" speak of what was named before. */
function continues(tokens: readonly Token[], sentence: Sentence, before: Statement): boolean {
  if (sentence === before.sentence) return !has(tokens, 'sideMatter') || has(tokens, 'for', 'with');
  const gap = sentence.pieces[0]!.index - before.sentence.pieces.at(-1)!.index;
  const isFar = gap > 1 || (before.parent?.parent !== undefined && !before.period && !before.parent.period);
  if (sentence.isPriced || isFar || has(tokens.slice(0, 3), 'sideMatter')) return false;
  const strange = tokens.filter((token) => is(token, 'unknown')).length;
  if (!before.period) return strange <= (isHeading(before) ? STRANGE_WORDS.afterHeading : 0);
  return strange <= STRANGE_WORDS.afterStatement + Number(has(tokens, ...QUALIFIERS));
}

/** After the statutory warranty, "if it is repaired, the warranty lasts six months longer" still means that one. */
function continuesLegalNotice({ tokens }: Sentence, before?: Statement): boolean {
  const followsNotice = before?.grants === 'other' && has(before.topics, 'statutory', 'warranty');
  return followsNotice && has(tokens, 'if', 'fault') && !has(tokens, 'maker');
}

/** Settles the tokens whose meaning depends on their sentence. */
function inContext({ tokens, isPriced }: Sentence): Token[] {
  const hasTopic = has(tokens, ...TOPICS);
  const isSoldForYears =
    isPriced && tokens.some(({ length }) => length && !length.isTerse && !length.units.includes('days'));
  const saysUntil = has(tokens, 'until');
  const hasFullUnit = tokens.some(({ length }) => length && !length.isTerse);
  const namesFinalGoods =
    has(tokens, 'returns', 'exchange', 'refund') && has(tokens, 'plain') && !has(tokens, 'all', 'this');
  let lastPeriod = 0;
  return tokens.flatMap((token, at) => {
    if (!is(token, 'length', 'date', 'protection', 'unwanted', 'final', 'incidental')) return token;
    if (is(token, 'incidental'))
      return has(tokens, 'returns', 'exchange') ? { ...token, roles: ['plain'] } : token;
    // "Seit 25 Jahren für Sie da"
    if (token.length && is(tokens[at - 1], 'since') && !hasTopic) return [];
    const since = tokens.slice(lastPeriod, at);
    if (token.length || token.date) lastPeriod = at;
    // Of "bought from 1 May, returnable until 1 July" only the second date ends anything.
    if (token.date && saysUntil && !has(since, 'until') && !is(tokens[at + 1], 'until')) return [];
    // "Cable 2 m" is no period.
    const isByTopic = has(tokens.slice(Math.max(0, at - 3), at + 3), ...TOPICS);
    if (token.length?.isTerse && (!isByTopic || (hasFullUnit && token.length.units.includes('months'))))
      return [];
    if (isSoldForYears && is(token, 'protection')) return { ...token, roles: ['plan', 'protection'] };
    if (!hasTopic && is(token, 'unwanted')) return { ...token, roles: ['returns', 'unwanted'] };
    // "Final sale items cannot be returned" does not make this sale final.
    const isAttribute = is(token, 'final') && namesFinalGoods && is(tokens[at + 1], 'plain', 'link', 'may');
    return isAttribute ? { ...token, roles: ['reduced'] } : token;
  });
}

/** The clauses of a passage that have a topic, be it their own or their neighbour's. */
export function statementsOf(sentences: readonly Sentence[]): Statement[] {
  const statements: Statement[] = [];
  for (const sentence of sentences) {
    const clauses = clausesOf(inContext(sentence));
    const own = clauses.map((tokens): Statement | undefined => {
      const period = tokens.find((token) => is(token, 'length', 'date'));
      const named = grantOf(tokens, period);
      const grants =
        named === 'warranty' && continuesLegalNotice(sentence, statements.at(-1)) ? 'other' : named;
      return (
        grants && { grants, topics: tokens.filter((token) => is(token, ...TOPICS)), period, tokens, sentence }
      );
    });
    clauses.forEach((tokens, at) => {
      const before = statements.at(-1);
      const inSentence = before?.sentence === sentence ? before : own.find(Boolean);
      const parent = inSentence ?? before;
      const period = tokens.find((token) => is(token, 'length', 'date'));
      if (own[at]) statements.push(own[at]);
      else if (parent && continues(tokens, sentence, parent))
        statements.push({ ...parent, period, tokens, sentence, parent });
    });
  }
  return statements;
}
