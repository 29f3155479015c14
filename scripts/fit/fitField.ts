import { createHash } from 'node:crypto';

import { count, type Ballot, type Candidate } from '@/src/features/reading/domain/judging/ballot';
import type { Model } from '@/src/features/reading/domain/judging/model';

import { createFitter, type Choice } from './choiceModel';

export interface Example {
  fold: number;
  ballot: Ballot<Candidate<unknown>>;
  isRight: (value: unknown) => boolean;
  /** A second reading of a document. It teaches trust in text without confidences, and would count twice in ranking. */
  phone?: boolean;
}

export interface FittedField {
  /** From all examples. */
  model: Model;
  /** For each fold, from the examples of the others. */
  withoutFold: Model[];
  /** For each example, what the model without its fold made of it. */
  trials: { isRight: boolean; probability: number }[];
}

const FOLDS = 10;
// Chosen by cross-validation, for all fields together.
const RANK_PRIOR = { weight: 1, strength: 1 };
const TRUST_PRIOR = { weight: 0.5, strength: 1 };

export const foldOf = (layout: string): number =>
  createHash('sha256').update(layout).digest().readUInt32BE() % FOLDS;

export function fitField(examples: readonly Example[]): FittedField {
  const rankings = examples
    .filter(({ phone }) => !phone)
    .map(({ ballot, isRight, fold }) => ({
      fold,
      options: ballot.candidates.map((signs) => ({ signs, isRight: isRight(signs.value) })),
    }));
  const fitRank = createFitter(rankings, RANK_PRIOR);
  const ranks = Array.from({ length: FOLDS }, (_, fold) => fitRank(fold));

  // Trust is learnt from winners that were chosen without their own layout's labels, as on a new receipt.
  const trustings = examples.map(({ ballot, isRight, fold }): Choice => {
    const { standings, trustSigns } = count(ballot, { rank: ranks[fold]!, trust: {} });
    const hasWon = isRight(standings[0]!.candidate.value);
    const otherwise = { signs: { pro: {}, contra: {} }, isRight: !hasWon };
    return { fold, options: [{ signs: trustSigns, isRight: hasWon }, otherwise] };
  });
  const fitTrust = createFitter(trustings, TRUST_PRIOR);
  const withoutFold = ranks.map((rank, fold) => ({ rank, trust: fitTrust(fold) }));
  return {
    model: { rank: fitRank(), trust: fitTrust() },
    withoutFold,
    trials: examples.map(({ ballot, fold }, index) => ({
      isRight: trustings[index]!.options[0]!.isRight,
      probability: count(ballot, withoutFold[fold]!).probability,
    })),
  };
}
