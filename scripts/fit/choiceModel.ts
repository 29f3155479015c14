import { strengthsOf, type Signs, type Weights } from '@/src/features/reading/domain/judging/model';

/** One decision: its options, and which of them would have been right. */
export interface Choice {
  options: { signs: Signs; isRight: boolean }[];
  fold: number;
}

/** What is believed of a sign before any receipt is seen. A sign that was seen twice stays near it. */
export interface Prior {
  weight: number;
  strength: number;
}

interface Option {
  indexes: Int32Array;
  strengths: Float64Array;
  isRight: boolean;
}

const ROUNDS = 160;
const FIRST_STEP = 0.3;
const MOMENTUM = 0.8;
const MEMORY = 0.95;
const DECIMALS = 100;

/** Adds the slope of the choice's negative log likelihood to `slopes`. */
function addSlopes(options: readonly Option[], weights: Float64Array, slopes: Float64Array): void {
  let [all, right] = [0, 0];
  const odds = options.map(({ indexes, strengths, isRight }) => {
    let score = 0;
    for (let at = 0; at < indexes.length; at++) score += weights[indexes[at]!]! * strengths[at]!;
    const own = Math.exp(score);
    all += own;
    if (isRight) right += own;
    return own;
  });
  options.forEach(({ indexes, strengths, isRight }, index) => {
    const surplus = odds[index]! / all - (isRight ? odds[index]! / right : 0);
    if (Math.abs(surplus) < 1e-6) return;
    for (let at = 0; at < indexes.length; at++) slopes[indexes[at]!]! += surplus * strengths[at]!;
  });
}

/**
 * Returns a function that finds the non-negative weights under which the right options are likeliest (a
 * conditional logit, by projected Adam), from all choices but those of one fold.
 */
export function createFitter(choices: readonly Choice[], prior: Prior): (withoutFold?: number) => Weights {
  const names = new Map<string, number>();
  const indexOf = (name: string): number => names.get(name) ?? names.set(name, names.size).size - 1;
  const telling = choices
    .filter(
      ({ options }) => options.some(({ isRight }) => isRight) && options.some(({ isRight }) => !isRight),
    )
    .map((choice) => ({
      ...choice,
      options: choice.options.map(({ signs, isRight }): Option => {
        const held = strengthsOf(signs);
        return {
          indexes: Int32Array.from(held, ([name]) => indexOf(name)),
          strengths: Float64Array.from(held, ([, one]) => one),
          isRight,
        };
      }),
    }));

  return (withoutFold) => {
    const weights = new Float64Array(names.size).fill(prior.weight);
    const drift = new Float64Array(names.size);
    const spread = new Float64Array(names.size);
    for (let round = 1; round <= ROUNDS; round++) {
      const slopes = weights.map((weight) => prior.strength * (weight - prior.weight));
      for (const { options, fold } of telling) if (fold !== withoutFold) addSlopes(options, weights, slopes);
      const step = FIRST_STEP * (1 - round / (ROUNDS + 1));
      slopes.forEach((slope, at) => {
        drift[at] = MOMENTUM * drift[at]! + (1 - MOMENTUM) * slope;
        spread[at] = MEMORY * spread[at]! + (1 - MEMORY) * slope ** 2;
        const move =
          drift[at] / (1 - MOMENTUM ** round) / (Math.sqrt(spread[at] / (1 - MEMORY ** round)) + 1e-8);
        weights[at] = Math.max(0, weights[at]! - step * move);
      });
    }
    const rounded = [...names].map(
      ([name, at]) => [name, Math.round(weights[at]! * DECIMALS) / DECIMALS] as const,
    );
    return Object.fromEntries(rounded.sort(([a], [b]) => (a < b ? -1 : 1)));
  };
}
