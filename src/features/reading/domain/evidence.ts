import { placeOf, type Cell } from './layout/lines';
import type { Finding } from './TextReader';

export interface Candidate<Value> {
  value: Value;
  score: number;
  cell?: Cell;
}

/** Adds up the weights of the signs that hold. A sign may hold in part or several times. */
export function weigh<Sign extends string>(
  weights: Record<Sign, number>,
  signs: Record<NoInfer<Sign>, boolean | number>,
): number {
  let score = 0;
  for (const sign in weights) score += weights[sign] * Number(signs[sign]);
  return score;
}

export interface Thresholds {
  /** Below this score a candidate is no evidence at all. */
  least: number;
  /** The winner is doubtful below this score, */
  sure: number;
  /** or with a lead smaller than this. */
  lead: number;
}

const MOST_RUNNERS_UP = 3;

/** The best of the candidates; of equals, the first. */
export function decide<Value>(
  candidates: readonly Candidate<Value>[],
  { least, sure, lead }: Thresholds,
): Finding<Value> | undefined {
  const [winner, ...rest] = candidates
    .filter(({ score }) => score >= least)
    .sort((a, b) => b.score - a.score);
  if (!winner) return undefined;
  const rivals = rest.filter(({ value }) => value !== winner.value);
  return {
    value: winner.value,
    doubtful: winner.score < sure || winner.score - (rivals[0]?.score ?? -Infinity) < lead,
    runnersUp: [...new Set(rivals.map(({ value }) => value))].slice(0, MOST_RUNNERS_UP),
    place: winner.cell && placeOf(winner.cell),
  };
}
