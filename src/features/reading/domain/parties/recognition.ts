import { distance } from 'fastest-levenshtein';

import { brandKeys, brandStarting, brandWithKey, type Brand } from '../brands/brands';
import { nameKey } from '../brands/nameKey';
import { grouped } from '../statistics';

const SHORTEST_FORGIVEN = 7;

/** Whether two keys differ by no more than OCR would make them. */
export function isNearly(a: string, b: string): boolean {
  const length = Math.max(a.length, b.length);
  const allowed = length < SHORTEST_FORGIVEN ? 0 : length < 2 * SHORTEST_FORGIVEN ? 1 : 2;
  return a === b || (Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed);
}

let byStart: Map<string, string[]> | undefined;
let byEnd: Map<string, string[]> | undefined;

/** One slip leaves either the start or the end of a name intact. */
function nearBrand(key: string): Brand | undefined {
  if (key.length < SHORTEST_FORGIVEN) return undefined;
  byStart ??= grouped(brandKeys(), (known) => known.slice(0, 3));
  byEnd ??= grouped(brandKeys(), (known) => known.slice(-3));
  const similar = [...(byStart.get(key.slice(0, 3)) ?? []), ...(byEnd.get(key.slice(-3)) ?? [])];
  return brandWithKey(similar.find((known) => isNearly(known, key)) ?? '');
}

export interface BrandMatch {
  brand: Brand;
  /** `start`: other words follow, such as a branch. */
  fit: 'exact' | 'near' | 'start';
}

export function matchBrand(name: string): BrandMatch | undefined {
  const start = brandStarting(name);
  if (start?.rest.length === 0) return { brand: start.brand, fit: 'exact' };
  const near = nearBrand(nameKey(name));
  return near ? { brand: near, fit: 'near' } : start && { brand: start.brand, fit: 'start' };
}
