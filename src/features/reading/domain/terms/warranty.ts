import type { Finding } from '../TextReader';
import { affirms, choose, findingOf, isRestricted, type Option } from './choice';
import { daysOf, monthsIn, type Calendar } from './periods';
import type { Fit } from './scope';
import type { Statement } from './statements';
import { has, is, type Token } from './tokens';

const LONGEST_MONTHS = 120;

/** A warranty that holds with no further step. */
export interface Cover {
  statement: Statement;
  months: number;
  /** It was bought, or given on top of the usual one. */
  isPlan: boolean;
  isUnsure: boolean;
}

/** The statement, and the heading or priced line that it continues. */
function withHeading(statement: Statement): Statement[] {
  return statement.parent && !statement.parent.period ? [statement, statement.parent] : [statement];
}

const wordsOf = (statement: Statement): Token[] => withHeading(statement).flatMap(({ tokens }) => tokens);

const beforePeriod = ({ tokens, period }: Statement): Token[] => tokens.slice(0, tokens.indexOf(period!));

function isTurnedDown({ tokens, topics }: Statement): boolean {
  const denies = (at: number): boolean =>
    has(topics, 'plan') ||
    is(tokens[at + 1], 'warranty', 'length') ||
    has(tokens.slice(at + 1, at + 3), 'included', 'offer');
  const isDenied = tokens.some(
    (token, at) => is(token, 'not') && !is(tokens[at + 1], 'registration') && denies(at),
  );
  return isDenied || has(tokens, 'declined');
}

/** "Registration required." or "Only 49 €!" after the sentence that grants it. */
function takesBack({ tokens, period }: Statement): boolean {
  const needsStep = affirms(tokens, 'registration', 'member') && has(tokens, 'required', 'only', 'if');
  const hasPrice = has(tokens, 'price') && has(tokens, 'only', 'offer');
  return !period && (needsStep || hasPrice || has(tokens, 'declined'));
}

function isOffered(statement: Statement): boolean {
  const { tokens, sentence } = statement;
  const isPitch = !sentence.isPriced && has(tokens, 'question', 'price');
  return isPitch || has(wordsOf(statement), 'offer') || is(beforePeriod(statement).at(-1), 'upTo');
}

/** "Register within 30 days to get 3 years" names the step in one clause and its reward in the next. */
function dependsOn(statement: Statement, before?: Statement): boolean {
  if (before?.sentence !== statement.sentence || has(statement.tokens, 'but', 'without')) return false;
  const isDeadline = has(beforePeriod(before).slice(-2), 'within');
  const isJoined = !is(statement.tokens[0], 'pause', 'open');
  return (isDeadline || isJoined) && (isRestricted(before) || isOffered(before));
}

function isExtension(statement: Statement): boolean {
  const words = wordsOf(statement);
  return has(words, 'plan', 'extend') || (has(words, 'extra') && !has(words, 'besides', 'statutory'));
}

/** A priced line that names nothing but the warranty sells it. With other words it is an item that has one. */
function sellsItself({ sentence }: Statement): boolean {
  return sentence.isPriced && !has(sentence.tokens, 'unknown', 'included');
}

/** Leaves out what is offered, declined, for members or tied to a step. */
export function coversAmong(
  statements: readonly Statement[],
  calendar: Calendar,
  isPaid: (statement: Statement) => boolean,
): Cover[] {
  return statements.flatMap((statement, at) => {
    const months = statement.grants === 'warranty' ? monthsIn(daysOf(statement, calendar) ?? 0) : 0;
    if (months === 0 || isRestricted(statement) || withHeading(statement).some(isTurnedDown)) return [];
    const isDeadline = statement.parent !== undefined && has(beforePeriod(statement).slice(-2), 'within');
    const [before, after] = [statements[at - 1], statements[at + 1]];
    const isTakenBack = after?.parent === statement && takesBack(after);
    if (isDeadline || isTakenBack || dependsOn(statement, before) || isOffered(statement)) return [];

    const words = wordsOf(statement);
    const paid = withHeading(statement).some(isPaid);
    const { date, length } = statement.period!;
    const cover = {
      statement,
      months,
      isUnsure: date ? calendar.isInDoubt : length!.units.includes('lifetime'),
    };
    if (!isExtension(statement)) return [{ ...cover, isPlan: paid && sellsItself(statement) }];
    const isGiven = has(words, 'included') && !has(words, 'may', 'fault');
    return paid || isGiven ? [{ ...cover, isPlan: true }] : [];
  });
}

/** A plan states its whole period, or the time that it adds to the usual one. */
function optionOfPlan(
  { statement, months, isUnsure }: Cover,
  usual: number | undefined,
  assumed: number,
): Option {
  const words = wordsOf(statement);
  const preposition = beforePeriod(statement).at(-1);
  const prolongs = has(words, 'extend');
  const asWhole: Option = { statement, fit: 'names', value: Math.min(LONGEST_MONTHS, months), isUnsure };
  const added = Math.min(LONGEST_MONTHS, months + (usual ?? assumed));
  if (statement.period!.date || has(words, 'inTotal') || is(preposition, 'to')) return asWhole;
  // Nobody pays for a period that they have already.
  const adds = has(words, 'extra') || (prolongs && is(preposition, 'by')) || months <= (usual ?? 0);
  if (adds)
    return {
      ...asWhole,
      value: added,
      isUnsure: isUnsure || usual === undefined || !(prolongs || has(words, 'extra')),
    };
  return { ...asWhole, alternatives: prolongs && usual ? [added] : [] };
}

/** The months that hold for one item. A plan adds to the `assumed` months where no usual period is printed. */
export function warrantyOf(
  covers: readonly Cover[],
  fitOf: (statement: Statement) => Fit,
  assumed: number,
): Finding<number> | undefined {
  const usual = choose(
    covers
      .filter(({ isPlan }) => !isPlan)
      .map(({ statement, months, isUnsure }) => ({
        statement,
        fit: fitOf(statement),
        value: Math.min(LONGEST_MONTHS, months),
        isUnsure,
      })),
  );
  const [plan, ...rivals] = covers
    .filter(({ isPlan, statement }) => isPlan && fitOf(statement) !== 'other')
    .map((cover) => optionOfPlan(cover, usual?.value, assumed))
    .sort((a, b) => a.value - b.value);
  return plan ? findingOf(plan, rivals) : usual;
}
