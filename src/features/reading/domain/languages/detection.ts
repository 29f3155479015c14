import { grouped, highest } from '../statistics';
import type { Phrase } from '../tokens/phrases';
import type { Vocabulary } from './Vocabulary';

/** The language with the most phrases that no other has. */
export function findLanguage(lines: readonly { phrases: readonly Phrase[] }[]): Vocabulary | undefined {
  const telling = lines
    .flatMap(({ phrases }) => phrases)
    .filter(({ languages, start, end }) => languages.length === 1 && end - start > 2);
  const byLanguage = grouped(telling, ({ languages }) => languages[0]);
  return highest(byLanguage, ([, phrases]) => phrases.length)?.[0];
}
