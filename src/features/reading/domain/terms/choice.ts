import { cellAt, placeOf } from '../layout/lines';
import type { Finding } from '../TextReader';
import type { Fit } from './scope';
import type { Statement } from './statements';
import { has, is, type Role, type Token } from './tokens';

export interface Option {
  value: number;
  statement: Statement;
  fit: Fit;
  /** Other values that the same words allow. */
  alternatives?: number[];
  isUnsure?: boolean;
}

const LONGEST_QUOTE = 300;
const MOST_RUNNERS_UP = 3;

/** Whether one of the roles is there, and not as in "non-members" or "no registration needed". */
export function affirms(tokens: readonly Token[], ...roles: Role[]): boolean {
  return tokens.some((token, at) => {
    if (!is(token, ...roles)) return false;
    const isDenied = has(tokens.slice(Math.max(0, at - 3), at), 'without') || is(tokens[at - 1], 'not');
    return !isDenied && !(is(tokens[at + 1], 'not') && is(tokens[at + 2], 'required'));
  });
}

/** Whether it takes a membership or a further step. */
export function isRestricted({ tokens, parent, period, sentence }: Statement): boolean {
  // "Members: 60 instead of 30 days"
  if (period && is(tokens[tokens.indexOf(period) - 1], 'but')) return false;
  const withCard = tokens.some(
    (token, at) => is(token, 'card') && has(tokens.slice(Math.max(0, at - 3), at), 'with'),
  );
  // "Gold customers"
  const isGroup =
    !has(tokens, 'all') && tokens.some((token, at) => is(token, 'customer') && is(tokens[at - 1], 'unknown'));
  if (isGroup || affirms(tokens, 'member', 'registration') || (withCard && affirms(tokens, 'card')))
    return true;
  // A heading such as "For members:" holds for what follows.
  return (
    parent !== undefined &&
    !parent.period &&
    parent.sentence !== sentence &&
    !has(tokens, 'without', 'all') &&
    isRestricted(parent)
  );
}

export function findingOf(
  { value, statement, alternatives = [], isUnsure }: Option,
  rivals: readonly Option[] = [],
): Finding<number> {
  const { sentence, period, tokens } = statement;
  const { start } = period ?? tokens[0]!;
  const piece = sentence.pieces.findLast((one) => one.start <= start) ?? sentence.pieces[0]!;
  const others = [...new Set([...alternatives, ...rivals.map((rival) => rival.value)])].filter(
    (other) => other !== value,
  );
  return {
    value,
    doubtful: Boolean(isUnsure) || others.length > 0,
    runnersUp: others.slice(0, MOST_RUNNERS_UP),
    place: placeOf(cellAt(piece.line, piece.cells[0]!.start + Math.max(0, start - piece.start))),
    sentence:
      sentence.printed.length > LONGEST_QUOTE
        ? `${sentence.printed.slice(0, LONGEST_QUOTE)}…`
        : sentence.printed,
  };
}

/** What names the product goes before what is general. Of those that remain, the shortest is taken and marked. */
export function choose(options: readonly Option[]): Finding<number> | undefined {
  const fitting = (...fits: Fit[]): Option[] =>
    options.filter(({ fit }) => fits.includes(fit)).sort((a, b) => a.value - b.value);
  const [named, ...alsoNamed] = fitting('names');
  if (named) return findingOf(named, alsoNamed);
  const [possible, ...rivals] = fitting('general', 'may', 'strange');
  const unknown = fitting('unknown');
  if (!possible) return unknown[0] && findingOf({ ...unknown[0], isUnsure: true }, unknown);
  const shorter = unknown.filter(({ value }) => value < possible.value);
  return findingOf({ ...possible, isUnsure: possible.isUnsure || possible.fit === 'may' }, [
    ...rivals,
    ...shorter,
  ]);
}
