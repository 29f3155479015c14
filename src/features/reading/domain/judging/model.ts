/** What speaks for and against something. A sign may hold in part or several times. */
export interface Signs {
  pro: Record<string, number | boolean>;
  contra: Record<string, number | boolean>;
}

/** By the sign's name. A sign that is not listed weighs nothing. */
export type Weights = Record<string, number>;

/** What `npm run fit` learns about one field. */
export interface Model {
  /** Ranks the candidates: each one's share of the odds grows with the exponential of its score. */
  rank: Weights;
  /** Gives the log odds that the winner is right. */
  trust: Weights;
}

/** A contra sign counts negatively, so every fitted weight is positive and none can turn against its meaning. */
export function strengthsOf({ pro, contra }: Signs): [name: string, strength: number][] {
  const held = (signs: Signs['pro'], direction: number): [string, number][] =>
    Object.entries(signs).flatMap(([name, sign]) => (sign ? [[name, direction * Number(sign)]] : []));
  return [...held(pro, 1), ...held(contra, -1)];
}

export function scoreOf({ pro, contra }: Signs, weights: Weights): number {
  let score = 0;
  for (const name in pro) if (pro[name]) score += (weights[name] ?? 0) * Number(pro[name]);
  for (const name in contra) if (contra[name]) score -= (weights[name] ?? 0) * Number(contra[name]);
  return score;
}

export const logistic = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

/** Each score's share of the odds. */
export function sharesOf(scores: readonly number[]): number[] {
  const top = scores.reduce((a, b) => Math.max(a, b), -Infinity);
  const odds = scores.map((score) => Math.exp(score - top));
  const all = odds.reduce((a, b) => a + b, 0);
  return odds.map((one) => one / all);
}
