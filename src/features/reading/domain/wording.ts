import { fold } from '@/src/utils/folding';

import { listOf, VOCABULARIES } from './languages';
import type { Vocabulary } from './languages/Vocabulary';
import type { TextSource } from './TextReader';
import { countLetters, foldInPlace } from './tokens/letters';

const WORD = /[A-Za-zÀ-ÖØ-öø-ÿŒœ\d]+/g;
const ACRONYMS = new Set(
  listOf('USB, LED, OLED, QLED, HDMI, WLAN, UHD, UHT, AA, AAA, II, III, ANC, IPA, EU, UK, US, USA'),
);
/** From this length a word keeps its accents inside a longer one too: Getränkemarkt. */
const SHORTEST_STEM = 6;
const SHORTEST_REST = 3;

const PARTICLES = new Set(VOCABULARIES.flatMap(({ particles }) => listOf(particles).map(fold)));

/** Takes a folded word. */
export const isParticle = (word: string): boolean => PARTICLES.has(word);

export function withoutParticles(text: string): string {
  return text.replace(WORD, (word) => (isParticle(foldInPlace(word)) ? '' : word));
}

const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();

/** IR0N, Ber1in, 75OW and StraBe. */
function repairWord(word: string): string {
  if (/^\d+[oO][\doO]*[A-Za-z]{0,2}$/.test(word) && !/oz$/i.test(word)) return word.replace(/[oO]/g, '0');
  if (countLetters(word) < 3 || /\d\d|[2-9]/.test(word)) return word;
  const isUpper = word === word.toUpperCase();
  return word
    .replace(/(?<=[A-Za-z]{2})0|0(?=[A-Za-z]{3})/g, (_, index) => (isUpper || index === 0 ? 'O' : 'o'))
    .replace(/(?<=[A-Za-z])1(?=[A-Za-z])/g, isUpper ? 'I' : 'l')
    .replace(/(?<=[a-z][aeiou])B(?=e|$)/, 'ß');
}

const accentsByLanguage = new Map<Vocabulary, Map<string, string>>();

/** From "koln" and "koeln" to "köln". */
function accentsOf(language: Vocabulary): Map<string, string> {
  const spellings = (word: string): [string, string][] =>
    [word, word.replace(/[äöü]/g, '$&e')].map((bare) => [fold(bare), word]);
  if (!accentsByLanguage.has(language))
    accentsByLanguage.set(language, new Map(listOf(language.accented).flatMap(spellings)));
  return accentsByLanguage.get(language)!;
}

function withAccents(word: string, language: Vocabulary): string {
  const accents = accentsOf(language);
  const lower = word.toLowerCase();
  const isStem = (stem: string): boolean =>
    stem.length >= SHORTEST_STEM &&
    language.hasCompounds === true &&
    lower.length - stem.length >= SHORTEST_REST &&
    (lower.startsWith(stem) || lower.endsWith(stem));
  const stem = accents.has(lower)
    ? lower
    : lower.length > SHORTEST_STEM
      ? [...accents.keys()].find(isStem)
      : undefined;
  // The Swiss write ss for ß, and that is no slip.
  if (!stem || (stem.includes('ss') && accents.get(stem)!.includes('ß'))) return word;
  const accented = lower.replace(stem, accents.get(stem)!);
  return word === lower ? accented : capitalised(accented);
}

function inTitleCase(word: string, index: number, text: string, language?: Vocabulary): string {
  if (text.charAt(index - 1) === "'" && word.length === 1) return word.toLowerCase();
  const isLocal =
    isParticle(fold(word)) && (!language || listOf(language.particles).includes(word.toLowerCase()));
  if (isLocal && word.length > 1) return index > 0 ? word.toLowerCase() : capitalised(word);
  const isAbbreviation =
    /\d/.test(word) ||
    ACRONYMS.has(word) ||
    !/[aeiouy]/.test(fold(word)) ||
    word.length < 3 ||
    text.length < 4;
  return isAbbreviation ? word : capitalised(word);
}

/** A name as a person would write it: no digits for letters, not all in capitals, with the accents that OCR lost. */
export function polish(printed: string, language?: Vocabulary, source: TextSource = 'ocr'): string {
  const repaired = printed.replace(/\s+/g, ' ').trim().replace(WORD, repairWord);
  const cased = /[a-zà-ÿ]{3}/.test(repaired)
    ? repaired
    : repaired.replace(WORD, (word, index: number) => inTitleCase(word, index, repaired, language));
  return language && source === 'ocr' ? cased.replace(WORD, (word) => withAccents(word, language)) : cased;
}
