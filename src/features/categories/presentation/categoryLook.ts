import type { IconName } from '@/components/Icon';
import { HUES, type Hue } from '@/src/infrastructure/theme/tokens';

import { defaultCategoryOf, type DefaultCategory } from '../domain/category';

type Look = { icon: IconName; hue: Hue };

const DEFAULT_LOOKS: Record<DefaultCategory, Look> = {
  electronics: { icon: 'devices', hue: 'blue' },
  household: { icon: 'kitchen', hue: 'teal' },
  furniture: { icon: 'chair', hue: 'brown' },
  clothing: { icon: 'checkroom', hue: 'pink' },
  tools: { icon: 'handyman', hue: 'orange' },
  leisure: { icon: 'directions-bike', hue: 'green' },
  other: { icon: 'category', hue: 'purple' },
};

/** A user's own category takes its hue from its id, so it is the same on each device and after a rename. */
export function categoryLook(id: string): Look {
  const standard = defaultCategoryOf(id);
  if (standard) return DEFAULT_LOOKS[standard];
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return { icon: 'sell', hue: HUES[sum % HUES.length] ?? 'blue' };
}
