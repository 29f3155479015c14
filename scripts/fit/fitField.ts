import { createHash } from 'node:crypto';

import { count, type Ballot, type Candidate } from '@/src/features/reading/domain/judging/ballot';
import type { Model } from '@/src/features/reading/domain/judging/model';

import { fitWeights, type Choice } from './choiceModel';

export interface Example {
  fold: number;
  ballot: Ballot<Candidate<unknown>>;
  isRight: (value: unknown) => boolean;
}

export interface FittedField {
  /** From all examples. */
  model: Model;
  /** For each fold, from the examples of the others. */
  withoutFold: Model[];
  /** For each example, what the model without its fold made of it. */
  trials: { isRight: boolean; probability: number }[];
}

export const FOLDS = 10;
const RANK_CAUTION = 0.15;
const TRUST_CAUTION = 0.3;

export const foldOf = (layout: string): number =>
  createHash('sha256').update(layout).digest().readUInt32BE() % FOLDS;

export function fitField(examples: readonly Example[]): FittedField {
  const outside = (choices: readonly Choice[], fold: number): Choice[] =>
    choices.filter((_, index) => examples[index]!.fold !== fold);

  const rankings = examples.map(({ ballot, isRight }) =>
    ballot.candidates.map((candidate) => ({ signs: candidate, isRight: isRight(candidate.value) })),
  );
  const ranks = Array.from({ length: FOLDS }, (_, fold) => fitWeights(outside(rankings, fold), RANK_CAUTION));

  // Trust is learnt from winners that were chosen without their own layout's labels, as on a new receipt.
  const trustings = examples.map(({ ballot, fold, isRight }): Choice => {
    const { standings, trustSigns } = count(ballot, { rank: ranks[fold]!, trust: {} });
    const hasWon = isRight(standings[0]!.candidate.value);
    return [
      { signs: trustSigns, isRight: hasWon },
      { signs: { pro: {}, contra: {} }, isRight: !hasWon },
    ];
  });
  const withoutFold = ranks.map((rank, fold) => ({
    rank,
    trust: fitWeights(outside(trustings, fold), TRUST_CAUTION),
  }));
  return {
    model: { rank: fitWeights(rankings, RANK_CAUTION), trust: fitWeights(trustings, TRUST_CAUTION) },
    withoutFold,
    trials: examples.map(({ ballot, fold }, index) => ({
      isRight: trustings[index]![0]!.isRight,
      probability: count(ballot, withoutFold[fold]!).probability,
    })),
  };
}
