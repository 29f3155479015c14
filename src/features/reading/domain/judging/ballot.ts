import type { Cell } from '../layout/lines';
import { logistic, scoreOf, sharesOf, type Model, type Signs } from './model';

export interface Candidate<Value> extends Signs {
  value: Value;
  cell?: Cell;
}

/** The candidates for one field. */
export interface Ballot<Choice extends Candidate<unknown>> {
  candidates: readonly Choice[];
  /** Whether the winner would be right if the other were. By default, whether they are equal. */
  agree?(winner: Choice['value'], other: Choice['value']): boolean;
  /** What makes a winner more or less trustworthy without favouring a rival, such as faint print. */
  trustIn?(winner: Choice): Signs;
}

export interface Standing<Choice> {
  candidate: Choice;
  score: number;
  share: number;
}

export interface Outcome<Choice> {
  /** The best first; of equals, the first on the ballot. */
  standings: Standing<Choice>[];
  /** Those that would be another answer than the winner. */
  rivals: Choice[];
  trustSigns: Signs;
  /** That the winner is right. */
  probability: number;
}

/** A lead beyond these log odds tells nothing more. */
const CLEAR_LEAD = 6;
const TYPICAL_SCORE = 5;

/** The ballot must have a candidate. */
export function count<Choice extends Candidate<unknown>>(
  { candidates, agree = Object.is, trustIn }: Ballot<Choice>,
  model: Model,
): Outcome<Choice> {
  const scores = candidates.map((candidate) => scoreOf(candidate, model.rank));
  const standings = sharesOf(scores)
    .map((share, index) => ({ candidate: candidates[index]!, score: scores[index]!, share }))
    .sort((a, b) => b.score - a.score);
  const winner = standings[0]!;
  const rivals = standings.filter(({ candidate }) => !agree(winner.candidate.value, candidate.value));
  const against = rivals.reduce((shares, { share }) => shares + share, 0);
  const lead = Math.min(CLEAR_LEAD, Math.log(Math.max(1 - against, Number.EPSILON) / against));
  const own = trustIn?.(winner.candidate);
  const trustSigns = {
    // `base` and `baseDoubt` together are the model's constant, which may have either sign.
    pro: { base: 1, lead, score: winner.score / TYPICAL_SCORE, ...own?.pro },
    contra: { baseDoubt: 1, ...own?.contra },
  };
  return {
    standings,
    rivals: rivals.map(({ candidate }) => candidate),
    trustSigns,
    probability: logistic(scoreOf(trustSigns, model.trust)),
  };
}
