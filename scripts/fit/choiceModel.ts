import { strengthsOf, type Signs, type Weights } from '@/src/features/reading/domain/judging/model';

/** One decision: its options, and which of them would have been right. */
export type Choice = { signs: Signs; isRight: boolean }[];

interface Option {
  indexes: number[];
  strengths: number[];
  isRight: boolean;
}

const ROUNDS = 300;
const FIRST_STEP = 0.4;
const MOMENTUM = 0.9;
const MEMORY = 0.99;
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
 * The non-negative weights under which the right options are likeliest (a conditional logit, by projected Adam).
 * `caution` pulls them toward 0, so that a sign that was seen twice decides little.
 */
export function fitWeights(choices: readonly Choice[], caution: number): Weights {
  const names = new Map<string, number>();
  const indexOf = (name: string): number => names.get(name) ?? names.set(name, names.size).size - 1;
  const telling = choices
    .filter((choice) => choice.some(({ isRight }) => isRight) && choice.some(({ isRight }) => !isRight))
    .map((choice) =>
      choice.map(({ signs, isRight }) => {
        const held = strengthsOf(signs);
        return {
          indexes: held.map(([name]) => indexOf(name)),
          strengths: held.map(([, one]) => one),
          isRight,
        };
      }),
    );

  const weights = new Float64Array(names.size);
  const drift = new Float64Array(names.size);
  const spread = new Float64Array(names.size);
  for (let round = 1; round <= ROUNDS; round++) {
    const slopes = weights.map((weight) => caution * weight);
    for (const options of telling) addSlopes(options, weights, slopes);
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
}
