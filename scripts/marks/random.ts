let state = 1;

/** Seeded, so that the same fonts and words give the same layer. */
function random(): number {
  state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
  return state / 2 ** 32;
}

export const between = (low: number, high: number): number => low + (high - low) * random();
export const chance = (probability: number): boolean => random() < probability;
export const oneOf = <Item>(items: readonly Item[]): Item => items[Math.floor(between(0, items.length))]!;

export function startFrom(seed: number): void {
  state = seed;
}
