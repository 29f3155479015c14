import { fold } from '@/src/utils/folding';

import { listOf, VOCABULARIES } from './languages';
import { countLetters } from './tokens/letters';

const WORD = /[A-Za-zÀ-ÿŒœ\d]+/g;
const ACRONYMS = new Set(
  'USB LED OLED QLED HDMI WLAN LAN UHD UHT AA AAA II III IV ANC ABS IPA EU UK US USA PC'.split(' '),
);

const PARTICLES = new Set(VOCABULARIES.flatMap(({ particles }) => listOf(particles).map(fold)));

/** "Koln", "Koeln" and "StraBe" lead to Köln and Straße. */
const ACCENTED = new Map(
  VOCABULARIES.flatMap(({ accented }) => listOf(accented)).flatMap((word) =>
    [word, word.replace(/[äöü]/g, '$&e'), word.replace('ß', 'b')].map(
      (spelling) => [fold(spelling), word] as const,
    ),
  ),
);

export const isParticle = (word: string): boolean => PARTICLES.has(word);

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();

function repairWord(word: string): string {
  if (/^\d+[oO][\doO]*[A-Za-z]{0,2}$/.test(word) && !/oz$/i.test(word)) return word.replace(/[oO]/g, '0');
  if (countLetters(word) < 3 || /\d\d|[2-9]/.test(word)) return word;
  const isUpper = word === word.toUpperCase();
  return word
    .replace(/(?<=[A-Za-z]{2})0|0(?=[A-Za-z]{3})/g, (_, index) => (isUpper || index === 0 ? 'O' : 'o'))
    .replace(/(?<=[A-Za-z])1(?=[A-Za-z])/g, isUpper ? 'I' : 'l')
    .replace(/(?<=[a-z]{2}[aeiou])B(?=e|$)/, 'ß');
}

function withAccents(word: string): string {
  const accented = /[^ -~]|ss/i.test(word) ? undefined : ACCENTED.get(word.toLowerCase());
  if (!accented) return word;
  return word === word.toLowerCase() ? accented : capitalised(accented);
}

function inTitleCase(word: string, index: number, text: string): string {
  if (text.charAt(index - 1) === "'" && word.length === 1) return word.toLowerCase();
  if (index > 0 && word.length > 1 && isParticle(fold(word))) return word.toLowerCase();
  const isAbbreviation =
    /\d/.test(word) || ACRONYMS.has(word) || !/[aeiouy]/.test(fold(word)) || text.length < 4;
  return isAbbreviation ? word : capitalised(word);
}

/** A name as a person would write it: no digits for letters, not all in capitals, with the accents we know. */
export function polish(printed: string): string {
  const repaired = printed.replace(/\s+/g, ' ').trim().replace(WORD, repairWord);
  const shouts = !/[a-zà-ÿ]{3}/.test(repaired);
  return (shouts ? repaired.replace(WORD, inTitleCase) : repaired).replace(WORD, withAccents);
}
