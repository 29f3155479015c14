export interface Category {
  id: string;
  /** Null for a default category until it is renamed. */
  name: string | null;
  sort: number;
}

export type NamedCategory = { id: string; name: string };

/** The same ids on every device, so that sync does not double them. */
export const DEFAULT_CATEGORIES = {
  '00000000-0000-4000-8000-000000000001': 'electronics',
  '00000000-0000-4000-8000-000000000002': 'household',
  '00000000-0000-4000-8000-000000000003': 'furniture',
  '00000000-0000-4000-8000-000000000004': 'clothing',
  '00000000-0000-4000-8000-000000000005': 'tools',
  '00000000-0000-4000-8000-000000000006': 'leisure',
  '00000000-0000-4000-8000-000000000007': 'other',
} as const;

export type DefaultCategory = (typeof DEFAULT_CATEGORIES)[keyof typeof DEFAULT_CATEGORIES];

export function defaultCategoryOf(id: string): DefaultCategory | undefined {
  return (DEFAULT_CATEGORIES as Record<string, DefaultCategory>)[id];
}

export const MAX_CATEGORY_NAME = 60;

/**
 * The place of a category after one step through `order`, or null at either end. Two devices can have given
 * two categories one place, and there is no room between those: the step passes them all.
 */
export function sortAfterMove(order: readonly Category[], id: string, step: -1 | 1): number | null {
  const from = order.findIndex((category) => category.id === id);
  const passed = from < 0 ? undefined : order[from + step];
  if (!passed) return null;
  const ahead = step === 1 ? order : [...order].reverse();
  const next = ahead.find(({ sort }) => (sort - passed.sort) * step > 0);
  return next ? (passed.sort + next.sort) / 2 : passed.sort + step;
}
