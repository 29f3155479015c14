import { BYSTANDERS } from '@/src/shops/intermediaries';
import { PLAIN_FORMS, TRAILING_FORMS } from '@/src/shops/legalForms';

import { listOf, VOCABULARIES } from '../languages';
import type { Term, Vocabulary } from '../languages/Vocabulary';
import { sum } from '../statistics';
import { skeletonOf, type Skeleton, type Span } from './letters';

interface Meaning {
  terms: Term[];
  languages: Vocabulary[];
}

export interface Phrase extends Span, Meaning {}

interface Node {
  next: Map<string, Node>;
  meaning?: Meaning;
}

/** A phrase of this many letters counts wherever it stands, as in a compound or where spaces were lost. */
const DISTINCTIVE = 8;
/** Shorter phrases count inside a word if the whole word is made of phrases and has this many letters. */
const SHORTEST_COMPOUND = 6;
const SHORTEST_MISREAD = 5;

const root: Node = { next: new Map() };
/** The phrases that decide a field, by their letters and with any one letter left out. */
const nearPhrases = new Map<string, Meaning>();
// prettier-ignore
const DECISIVE = new Set<Term>([
  'grandTotal', 'total', 'subtotal', 'balance', 'change', 'cash', 'card', 'amount',
  'order', 'invoice', 'issueDate', 'warranty', 'returns',
]);

const withOneLeftOut = (word: string): string[] =>
  Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));

function spellingsOf(phrase: string): Set<string> {
  const spellings = [phrase, phrase.replace(/[äöü]/g, '$&e'), phrase.replace(/ß/g, 'b')];
  return new Set([...new Set(spellings)].map((spelling) => skeletonOf(spelling).letters));
}

function learn(phrase: string, language: Vocabulary | undefined, sense: Term): void {
  for (const letters of spellingsOf(phrase)) {
    let node = root;
    for (const letter of letters) {
      if (!node.next.has(letter)) node.next.set(letter, { next: new Map() });
      node = node.next.get(letter)!;
    }
    const meaning = (node.meaning ??= { terms: [], languages: [] });
    if (language && !meaning.languages.includes(language)) meaning.languages.push(language);
    meaning.terms.push(sense);

    if (letters.length >= SHORTEST_MISREAD && DECISIVE.has(sense)) {
      for (const near of [letters, ...withOneLeftOut(letters)]) {
        if (!nearPhrases.has(near)) nearPhrases.set(near, meaning);
      }
    }
  }
}

function learnVocabularies(): void {
  for (const name of BYSTANDERS) learn(name, undefined, 'provider');
  for (const form of [...PLAIN_FORMS, ...TRAILING_FORMS]) learn(form, undefined, 'legalForm');
  for (const language of VOCABULARIES) {
    for (const [term, list] of Object.entries(language.terms)) {
      for (const phrase of listOf(list)) learn(phrase, language, term as Term);
    }
  }
}

interface Match {
  to: number;
  meaning: Meaning;
}

/** The phrases that start at a letter, longest first. */
function matchesAt({ letters }: Skeleton, from: number): Match[] | undefined {
  let matches: Match[] | undefined;
  let node = root.next.get(letters[from]!);
  for (let to = from + 1; node; node = node.next.get(letters[to++]!)) {
    if (node.meaning) (matches ??= []).unshift({ to, meaning: node.meaning });
  }
  return matches;
}

function endsCompound(skeleton: Skeleton, from: number, to: number): boolean {
  const completes = (rest: Match): boolean =>
    rest.to - to > 1 && rest.to - from >= SHORTEST_COMPOUND && skeleton.breaks[rest.to] === true;
  return to - from > 2 && (matchesAt(skeleton, to) ?? []).some(completes);
}

function phraseAt(skeleton: Skeleton, from: number, followsPhrase: boolean): Match | undefined {
  const { breaks, positions } = skeleton;
  return matchesAt(skeleton, from)?.find(({ to }) => {
    const lastWord = breaks.lastIndexOf(true, to - 1);
    // "Bestellung S-12" does not say "Bestellungs".
    const stealsLetter =
      to - from > SHORTEST_COMPOUND && positions[to - 1]! - positions[to - 2]! > 1 && !breaks[to - 2];
    if (stealsLetter) return false;
    if (to - from >= DISTINCTIVE && (lastWord <= from || (breaks[from] && to - lastWord > 2))) return true;
    return (breaks[from] || followsPhrase) && (breaks[to] || endsCompound(skeleton, from, to));
  });
}

/** What the letters mean if one of them was misread, lost or added. */
function nearMeaning(letters: string): Meaning | undefined {
  let meaning = nearPhrases.get(letters);
  for (let gap = 0; !meaning && gap < letters.length; gap++) {
    meaning = nearPhrases.get(letters.slice(0, gap) + letters.slice(gap + 1));
  }
  return meaning;
}

function misreadWordAt({ letters, breaks }: Skeleton, from: number): Match | undefined {
  const to = breaks.indexOf(true, from + 1);
  const meaning =
    to - from >= DISTINCTIVE && to - from < 20 ? nearMeaning(letters.slice(from, to)) : undefined;
  return meaning && { to, meaning };
}

/** The vocabularies' phrases in a line, in order and without overlap. */
export function findPhrases(text: string, folded?: string): Phrase[] {
  if (root.next.size === 0) learnVocabularies();
  const skeleton = skeletonOf(text, folded);
  const phrases: Phrase[] = [];
  const { letters, breaks, positions } = skeleton;
  let lastEnd = -1;
  for (let from = 0; from < letters.length; from++) {
    const startsWord = breaks[from];
    if (!startsWord && from !== lastEnd) {
      // Inside a word only a distinctive phrase can start, so a short rest is skipped.
      const wordEnd = breaks.indexOf(true, from);
      if (wordEnd - from < DISTINCTIVE) {
        from = wordEnd - 1;
        continue;
      }
    }
    const match = phraseAt(skeleton, from, from === lastEnd) ?? (startsWord && misreadWordAt(skeleton, from));
    if (!match || (!startsWord && match.to - from === 1)) continue;
    const { terms, languages } = match.meaning;
    phrases.push({ start: positions[from]!, end: positions[match.to - 1]! + 1, terms, languages });
    lastEnd = match.to;
    from = match.to - 1;
  }
  return phrases;
}

export function lettersIn(phrases: readonly Phrase[]): number {
  return sum(phrases.map(({ start, end }) => end - start));
}

/** Beside an amount even a short word is forgiven a slip: the whole label, or its first or last word. */
export function termsOfMisreadLabel(label: string): Term[] {
  const words = label.split(' ');
  for (const part of words.length > 3 ? [] : new Set([label, words[0]!, words.at(-1)!])) {
    const letters = skeletonOf(part).letters.replace(/#/g, '');
    const meaning = letters.length >= SHORTEST_MISREAD - 1 && letters.length < 20 && nearMeaning(letters);
    if (meaning) return meaning.terms;
  }
  return [];
}
