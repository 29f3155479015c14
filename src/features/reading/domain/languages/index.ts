import { germanWords } from './de';
import { englishWords } from './en';
import { frenchWords } from './fr';
import type { Vocabulary } from './Vocabulary';

export const VOCABULARIES: readonly Vocabulary[] = [germanWords, englishWords, frenchWords];

export function listOf(list: string): string[] {
  return list.split(/,\s*/).filter(Boolean);
}
