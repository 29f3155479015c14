import type { Hearing } from '@/src/features/reading/domain/judging/judge';
import { strengthsOf, type Signs, type Weights } from '@/src/features/reading/domain/judging/model';
import { MODELS } from '@/src/features/reading/domain/judging/models';

const MOST_CANDIDATES = 6;

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

function listed(signs: Signs, weights: Weights): string {
  return strengthsOf(signs)
    .map(([name, strength]) => ({ name, effect: strength * (weights[name] ?? 0) }))
    .sort((a, b) => b.effect - a.effect)
    .map(({ name, effect }) => `${name} ${effect > 0 ? '+' : ''}${effect.toFixed(1)}`)
    .join(', ');
}

/** A decision in words: the best candidates with their shares of the odds, and what each sign added. */
export function explain({ field, outcome: { standings, probability, trustSigns } }: Hearing): string {
  const { rank, trust } = MODELS[field];
  const candidates = standings
    .slice(0, MOST_CANDIDATES)
    .map(
      ({ candidate, share }) =>
        `  ${percent(share).padStart(6)}  ${JSON.stringify(candidate.value)}  ${listed(candidate, rank)}`,
    );
  return [`${field}: right with ${percent(probability)} (${listed(trustSigns, trust)})`, ...candidates].join(
    '\n',
  );
}
