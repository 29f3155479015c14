import { RETURN_TOPICS, TOPICS } from './sentences';
import { has, is, type Role, type Token } from './tokens';

/** Where to cut between two periods, the clearest place first. */
const CUTS: Role[][] = [['but'], ['pause', 'open', 'close'], ['except'], ['and', 'extra']];

const isPeriod = (token: Token): boolean => is(token, 'length', 'date');

function familyOf(token: Token): string | undefined {
  if (is(token, ...RETURN_TOPICS)) return 'returns';
  return is(token, 'warranty', 'plan') ? 'warranty' : TOPICS.find((topic) => is(token, topic));
}

/** With no mark between two periods, the second clause is taken to be built like the first. */
function cutBetween(tokens: readonly Token[], start: number, first: number, second: number): number {
  const between = tokens.slice(first + 1, second);
  for (const roles of CUTS) {
    const at = between.findIndex((token) => is(token, ...roles));
    if (at >= 0) return first + 1 + at;
  }
  const topics = between.flatMap((token, at) => (familyOf(token) ? first + 1 + at : []));
  if (has(tokens.slice(start, first), ...TOPICS)) {
    const leadsToo = has(tokens.slice(second + 1), 'for') && has(between, 'for');
    return leadsToo ? second : first + 1;
  }
  return topics.find((at) => familyOf(tokens[at]!) !== familyOf(tokens[topics[0]!]!)) ?? second;
}

/** One stretch for each period. */
function stretchesOf(tokens: readonly Token[]): Token[][] {
  const periods = tokens.flatMap((token, at) => (isPeriod(token) ? at : []));
  let start = 0;
  const stretches = periods
    .slice(1)
    .map((second, at) => tokens.slice(start, (start = cutBetween(tokens, start, periods[at]!, second))));
  return [...stretches, tokens.slice(start)];
}

/** Whether a phrase makes a statement of its own, and does not just qualify its neighbour. */
function standsAlone(phrase: readonly Token[], neighbour: readonly Token[]): boolean {
  if (
    has(phrase.slice(0, 2), 'except') ||
    is(
      phrase.findLast((token) => !is(token, 'stop', 'close')),
      'not',
    )
  )
    return true;
  const family = phrase.map(familyOf).find(Boolean);
  if (!family || !has(neighbour, ...TOPICS)) return false;
  if (has(phrase, 'not', 'final') && !has(phrase, 'if', 'unwanted')) return true;
  // "Garantie 2 ans (garantie légale)" says which warranty is meant.
  if (has(phrase, 'statutory') && is(phrase[0], 'open', 'pause')) {
    return !phrase.every((token) =>
      is(token, 'open', 'close', 'pause', 'stop', 'warranty', 'statutory', 'link', 'by'),
    );
  }
  return (
    !neighbour.some((token) => familyOf(token) === family) ||
    has(phrase, 'extend', 'plan') !== has(neighbour, 'extend', 'plan')
  );
}

function startsPhrase(token: Token, before?: Token, after?: Token): boolean {
  if (!is(token, 'pause', 'open', 'but', 'except')) return is(before, 'close');
  if (is(token, 'except')) return after !== undefined && !is(after, 'stop', 'pause', 'close');
  // "Returns, refunds and exchanges" is one topic.
  return !(is(before, ...RETURN_TOPICS) && is(after, ...RETURN_TOPICS));
}

function phrasesOf(tokens: readonly Token[]): Token[][] {
  const phrases: Token[][] = [[]];
  tokens.forEach((token, at) => {
    const starts = startsPhrase(token, tokens[at - 1], tokens[at + 1]);
    if (starts && phrases.at(-1)!.some((other) => !is(other, 'pause', 'open'))) phrases.push([]);
    phrases.at(-1)!.push(token);
  });
  return phrases;
}

/** Cuts a sentence so that each clause has one period at most, with all that qualifies it. */
export function clausesOf(tokens: readonly Token[]): Token[][] {
  return stretchesOf(tokens).flatMap((stretch) => {
    const phrases = phrasesOf(stretch);
    const head =
      phrases.find((phrase) => phrase.some(isPeriod)) ??
      phrases.find((phrase) => has(phrase, ...TOPICS)) ??
      phrases[0]!;
    const main: Token[] = [];
    const clauses: Token[][] = [];
    let current = main;
    for (const phrase of phrases) {
      const isOwn = phrase !== head && standsAlone(phrase, head);
      // A list of exceptions goes on over its commas.
      const goesOn = phrase !== head && has(current.slice(0, 2), 'except') && current !== main;
      current = isOwn ? [] : goesOn ? current : main;
      if (current.length === 0) clauses.push(current);
      current.push(...phrase);
    }
    return clauses;
  });
}
