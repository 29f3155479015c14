export interface Category {
  id: string;
  /** Null for a default category until it is renamed. */
  name: string | null;
  sort: number;
}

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
