import type { Finding } from '../TextReader';
import { affirms, choose, isRestricted, type Option } from './choice';
import { daysOf, type Calendar } from './periods';
import type { Fit } from './scope';
import { RETURN_TOPICS } from './sentences';
import type { Statement } from './statements';
import { has, is } from './tokens';

const LONGEST_DAYS = 365;

/** Whether it is about something else than bringing back sound goods with the receipt. */
function isSpecialCase(statement: Statement): boolean {
  const { tokens, topics, parent } = statement;
  const lacksProof = tokens.some(
    (token, at) =>
      is(token, 'proof') &&
      has(tokens.slice(Math.max(0, at - 3), at), 'without') &&
      !has(tokens.slice(Math.max(0, at - 3), at), 'and'),
  );
  const isForFaults = affirms(tokens, 'fault') && !has(tokens, 'unwanted');
  const isPayout =
    has(tokens, 'payout') &&
    has(topics, 'refund') &&
    (is(topics[0], 'refund') || has(tokens, 'if')) &&
    !has(topics, 'exchange');
  const isUnderHeading =
    parent !== undefined && !parent.period && affirms(parent.tokens, 'fault') && !has(tokens, 'unwanted');
  return (
    lacksProof ||
    isForFaults ||
    (isPayout && statement.period !== undefined) ||
    isUnderHeading ||
    isRestricted(statement)
  );
}

/** "No returns", but not "no returns once opened", "no cash refunds" or "no returns after 30 days". */
function excludes(statement: Statement, fit: Fit, sentenceHasPeriod: boolean): boolean {
  const { tokens, parent, sentence } = statement;
  if (
    !has(tokens, 'not', 'final', 'except') ||
    has(tokens, 'handled', 'cash', 'unwanted', 'question', 'proof', 'required', 'statutory')
  )
    return false;
  if (fit === 'names') return true;
  if (parent || fit !== 'general' || sentenceHasPeriod || sentence.isPriced) return false;
  const isConditional =
    has(tokens, 'if', 'sideMatter', 'only') ||
    (has(sentence.tokens, 'except') && has(sentence.tokens, 'proof'));
  // "No returns by post", "do not return to this address"
  const rest = tokens.slice(tokens.findIndex((token) => is(token, ...RETURN_TOPICS)));
  const isLimited = rest.some(
    (token, at) => is(token, 'unknown') && is(rest[at - 1], 'link', 'this', 'by', 'to', 'with'),
  );
  return !isConditional && !isLimited;
}

/** Refunds alone may be excluded while goods are still exchanged, and the other way round. */
function isPartial({ topics }: Statement): boolean {
  return !has(topics, 'returns', 'final') && !(has(topics, 'exchange') && has(topics, 'refund'));
}

/** The days in which the product can be brought back. */
export function returnDaysOf(
  statements: readonly Statement[],
  fitOf: (statement: Statement) => Fit,
  calendar: Calendar,
): Finding<number> | undefined {
  const about = statements.filter(({ grants }) => grants === 'return');
  const withPeriod = new Set(about.filter(({ period }) => period).map(({ sentence }) => sentence));
  const ordinary = about.filter((statement) => !isSpecialCase(statement));
  const periods = ordinary.flatMap((statement): Option[] => {
    const value = Math.floor(daysOf(statement, calendar) ?? 0);
    const isUnsure = calendar.isInDoubt && statement.period?.date !== undefined;
    return value > 0 && value <= LONGEST_DAYS ? [{ statement, value, isUnsure, fit: fitOf(statement) }] : [];
  });
  const isGranted =
    periods.some(({ fit }) => fit !== 'other') ||
    ordinary.some(({ tokens, parent }) => !parent && has(tokens, 'only') && !has(tokens, 'not'));
  const exclusions = ordinary.flatMap((statement): Option[] => {
    const fit = statement.period ? 'other' : fitOf(statement);
    if (fit === 'other' || !excludes(statement, fit, withPeriod.has(statement.sentence))) return [];
    if (fit === 'general' && isGranted && isPartial(statement)) return [];
    return [{ statement, value: 0, fit, isUnsure: fit === 'general' && has(statement.tokens, 'unknown') }];
  });
  const chosen = choose([...periods, ...exclusions]);
  // A till often prints the period once more as an end date, and may count the first day.
  const isRestated =
    chosen?.runnersUp.length === 1 && chosen.value > 0 && Math.abs(chosen.runnersUp[0]! - chosen.value) <= 1;
  return isRestated ? { ...chosen, doubtful: false, runnersUp: [] } : chosen;
}
