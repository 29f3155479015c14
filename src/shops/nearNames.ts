import { distance } from 'fastest-levenshtein';

/** How many letters of a name's key may be wrong before it is another name. */
export const slipsAllowedIn = (key: string): number => (key.length >= 16 ? 2 : key.length >= 6 ? 1 : 0);

/** Whether two `nameKey`s are the same but for a slip of the reader or the finger. */
export function areNearKeys(one: string, other: string): boolean {
  return one !== '' && distance(one, other) <= Math.min(slipsAllowedIn(one), slipsAllowedIn(other));
}
