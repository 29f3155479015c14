import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import type { Vocabulary } from './Vocabulary';

export const VOCABULARIES: readonly Vocabulary[] = [de, en, fr];

export function listOf(list: string): string[] {
  return list.split(/,\s*/).filter(Boolean);
}
