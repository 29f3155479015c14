import { placeOf } from '../layout/lines';
import type { Finding } from '../TextReader';
import { count, type Ballot, type Candidate, type Outcome, type Standing } from './ballot';
import { MODELS, type JudgedField, type Models } from './models';

export interface Verdict<Choice extends Candidate<unknown>> {
  finding: Finding<Choice['value']>;
  winner: Choice;
  /** All candidates, the best first. */
  standings: Standing<Choice>[];
}

/** Chooses a field's value, or none where no candidate is likely at all. */
export type Judge = <Choice extends Candidate<unknown>>(
  field: JudgedField,
  ballot: Ballot<Choice>,
) => Verdict<Choice> | undefined;

export interface Hearing {
  field: JudgedField;
  ballot: Ballot<Candidate<unknown>>;
  outcome: Outcome<Candidate<unknown>>;
}

/** A value that is less likely than this to be right is marked "check this". */
export const SURE = 0.87;
/** One that is less likely than this is not worth showing. */
const WORTH_SHOWING = 0.08;
const MOST_RUNNERS_UP = 3;

/** `listener` hears every decision, to explain it or to learn from it. */
export function createJudge(models: Models = MODELS, listener?: (hearing: Hearing) => void): Judge {
  return (field, ballot) => {
    if (ballot.candidates.length === 0) return undefined;
    const outcome = count(ballot, models[field]);
    listener?.({ field, ballot, outcome });
    if (outcome.probability < WORTH_SHOWING) return undefined;
    const winner = outcome.standings[0]!.candidate;
    const finding = {
      value: winner.value,
      doubtful: outcome.probability < SURE,
      runnersUp: [...new Set(outcome.rivals.map(({ value }) => value))].slice(0, MOST_RUNNERS_UP),
      place: winner.cell && placeOf(winner.cell),
    };
    return { finding, winner, standings: outcome.standings };
  };
}
