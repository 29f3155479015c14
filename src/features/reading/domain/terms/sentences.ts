import type { CalendarDate } from '@/src/utils/calendar';

import type { Piece } from './passages';
import { has, is, tokensOf, type Role, type Token } from './tokens';
import type { Topic } from './words/TermWords';

export interface Sentence {
  tokens: Token[];
  /** The whole passage, which the tokens' spans index. */
  folded: string;
  printed: string;
  pieces: (Piece & { start: number })[];
  /** It is a line that ends in a price, and so something that was bought. */
  isPriced: boolean;
}

export const RETURN_TOPICS: Topic[] = ['returns', 'exchange', 'refund', 'final'];
export const TOPICS: Topic[] = ['warranty', 'plan', ...RETURN_TOPICS, 'statutory', 'otherMatter'];

/** Words that need another after them, and words that need something before. */
const LEADING: Role[] = [
  'link',
  'for',
  'with',
  'and',
  'but',
  'by',
  'to',
  'if',
  'only',
  'without',
  'except',
  'upTo',
  'within',
];
const DANGLING: Role[] = [...LEADING, 'all', 'this', 'may', 'until', 'colon', 'pause', 'open'];
const FOLLOWING: Role[] = ['for', 'with', 'and', 'if', 'except', 'by', 'open'];
const LONGEST_SENTENCE = 150;

interface Run {
  tokens: Token[];
  piece: Sentence['pieces'][number];
}

/** Slips wrap lines anywhere and often print no full stop, so a line's end is judged by what stands around it. */
function runsOn({ tokens: before, pieces }: Sentence, { tokens, piece }: Run): boolean {
  const above = pieces.at(-1)!;
  const last = before.at(-1)!;
  if (last.end > piece.start || /^[a-zà-ÿ]/.test(piece.text) || /[a-zà-ÿ]-$/.test(above.text)) return true;
  const endsLine = last.end >= above.start + above.text.length - 1;
  const isAnswer = is(last, 'not') && is(before.at(-2), 'colon');
  if (endsLine && is(last, ...DANGLING) && !isAnswer) return true;

  const [hasTopic, hasPeriod] = [has(before, ...TOPICS), has(before, 'length', 'date')];
  const [bringsTopic, bringsPeriod] = [has(tokens, ...TOPICS), has(tokens, 'length', 'date')];
  // "… gewährt der Hersteller 3 Jahre" still lacks its topic, whatever came before its last period.
  const lastClause = before.slice(
    before.slice(0, -1).findLastIndex((token) => is(token, 'length', 'pause')) + 1,
  );
  if (
    is(last, 'length') &&
    is(tokens[0], ...TOPICS) &&
    !bringsPeriod &&
    !has(lastClause, ...TOPICS, 'sideMatter')
  )
    return true;
  if (bringsTopic)
    return !hasTopic && (hasPeriod ? !bringsPeriod && !has(before, 'date', 'sideMatter') : isOpening(before));
  if (hasTopic && is(tokens[0], 'if') && has(tokens, 'registration')) return true;
  if (bringsPeriod)
    return (
      hasTopic &&
      !hasPeriod &&
      tokens[0]?.start === piece.start &&
      is(tokens[0], 'length', 'link', 'within', 'if', 'until')
    );
  return hasTopic && is(tokens[0], ...FOLLOWING, 'not', 'may');
}

/** A line such as "Reduzierte Ware" or "Club members receive", which waits for the rest of its sentence. */
function isOpening(tokens: readonly Token[]): boolean {
  const qualifies = has(
    tokens,
    'member',
    'registration',
    'reduced',
    'used',
    'custom',
    'niche',
    'fault',
    'not',
    'offer',
  );
  return qualifies && !has(tokens, 'price') && tokens.filter((token) => is(token, 'unknown')).length < 2;
}

/** A full stop before a small letter closes an abbreviation. */
function endsSentence(token: Token, text: string): boolean {
  return (
    is(token, 'question') ||
    (is(token, 'stop') && !/^\. ?[a-zà-ÿ]/.test(text.slice(token.start, token.start + 3)))
  );
}

export function sentencesOf(
  passage: readonly Piece[],
  isPriced: (piece: Piece) => boolean,
  purchase?: CalendarDate,
): Sentence[] {
  let offset = 0;
  const pieces = passage.map((piece) => ({
    ...piece,
    start: (offset += piece.text.length + 1) - piece.text.length - 1,
  }));
  const text = pieces.map((piece) => piece.text).join('\n');
  const folded = pieces.map((piece) => piece.folded).join(' ');
  const tokens = tokensOf(text, folded, purchase);

  const sentences: Sentence[] = [];
  let open: Sentence | undefined;
  let next = 0;
  for (const piece of pieces) {
    const priced = isPriced(piece);
    const runs: Token[][] = [[]];
    for (; next < tokens.length && tokens[next]!.start <= piece.start + piece.text.length; next++) {
      const token = tokens[next]!;
      if (!is(token, 'stop') || (!priced && endsSentence(token, text))) runs.at(-1)!.push(token);
      if (!priced && endsSentence(token, text)) runs.push([]);
    }
    runs.forEach((run, at) => {
      const joins =
        at === 0 &&
        open &&
        !priced &&
        open.tokens.length < LONGEST_SENTENCE &&
        runsOn(open, { tokens: run, piece });
      if (!joins) open = undefined;
      if (!open && run.length === 0) return;
      if (!open) sentences.push((open = { tokens: [], folded, printed: '', pieces: [], isPriced: priced }));
      open.tokens.push(...run);
      open.pieces.push(piece);
    });
    if (priced) open = undefined;
  }
  sentences.forEach((sentence, at) => {
    const [first, last] = [sentence.pieces[0]!, sentence.pieces.at(-1)!];
    const start = Math.max(first.start, sentences[at - 1]?.tokens.at(-1)!.end ?? 0);
    const final = sentence.tokens.at(-1)!;
    const end = is(final, 'stop', 'question') ? final.end : last.start + last.text.length;
    sentence.printed = text.slice(start, end).replace(/\s+/g, ' ').trim();
  });
  return sentences;
}
