import { distance } from 'fastest-levenshtein';

import { listOf } from '../languages';
import { foldInPlace, LOOKALIKES, skeletonOf, type Skeleton, type Span } from '../tokens/letters';
import { germanTermWords } from './words/de';
import { englishTermWords } from './words/en';
import { frenchTermWords } from './words/fr';
import type { Sense } from './words/TermWords';

export const TERM_WORDS = [germanTermWords, englishTermWords, frenchTermWords];

interface Meaning {
  senses: Sense[];
  number?: number;
  isAbbreviation?: boolean;
}

export interface Word extends Span, Meaning {}

interface Node {
  next: Map<string, Node>;
  /** By spelling, since short words that look alike to OCR differ in meaning: "non" and "Mon.". */
  meanings?: Map<string, Meaning>;
}

/** From this many letters a word counts wherever it stands, and whatever its ending. */
const STEM = 6;
const LONGEST_ENDING = 3;
const SHORTEST_MISREAD = 7;
/** No real word is this long, so spaces were lost in it. */
const RUN_TOGETHER = 18;
const LONGEST_CHAIN = 40;
const IMPLIED: Partial<Record<Sense, Sense[]>> = { incidental: ['otherMatter'], since: ['link'] };
const FORGIVEN: Sense[] = ['warranty', 'returns', 'exchange', 'refund', 'statutory', 'months', 'not'];

const root: Node = { next: new Map() };
/** The words that may be misread, by their first letter. */
const forgiven = new Map<string, { known: string; meaning: Meaning }[]>();

function meaningsOf(phrase: string): Meaning[] {
  const variants = new Set([phrase, phrase.replace(/[äöü]/g, '$&e'), phrase.replace(/ß/g, 'b')]);
  // Short phrases are told apart by their spelling, which may lack its space.
  if (phrase.length <= STEM) variants.add(phrase.replace(/[ ']/g, '')).add(phrase.replace(' ', '-'));
  const meanings = [...variants].map((variant) => {
    const { letters } = skeletonOf(variant);
    let node = root;
    for (const letter of letters) {
      if (!node.next.has(letter)) node.next.set(letter, { next: new Map() });
      node = node.next.get(letter)!;
    }
    const key = letters.length < STEM ? foldInPlace(variant).replace(/\.$/, '') : '';
    const meaning = (node.meanings ??= new Map<string, Meaning>()).get(key) ?? { senses: [] };
    node.meanings.set(key, meaning);
    meaning.isAbbreviation ||= phrase.endsWith('.');
    return meaning;
  });
  return [...new Set(meanings)];
}

function learn(): void {
  for (const { senses, numbers } of TERM_WORDS) {
    for (const [sense, list] of Object.entries(senses) as [Sense, string][]) {
      for (const phrase of listOf(list)) {
        const meanings = meaningsOf(phrase);
        for (const meaning of meanings) meaning.senses.push(sense, ...(IMPLIED[sense] ?? []));
        if (phrase.length >= SHORTEST_MISREAD && !phrase.includes(' ') && FORGIVEN.includes(sense)) {
          const known = skeletonOf(phrase).letters;
          forgiven.set(known[0]!, [...(forgiven.get(known[0]!) ?? []), { known, meaning: meanings[0]! }]);
        }
      }
    }
    for (const [word, number] of Object.entries(numbers)) {
      for (const meaning of meaningsOf(word)) meaning.number = number;
    }
  }
}

interface Match {
  to: number;
  meaning: Meaning;
}

/** Reads a text's letters as words of the lexicon. */
class Scan {
  private readonly skeleton: Skeleton;
  private readonly found: (Match | null | undefined)[];

  constructor(
    text: string,
    private readonly folded: string,
  ) {
    this.skeleton = skeletonOf(text, folded);
    this.found = new Array<undefined>(this.skeleton.letters.length + 1).fill(undefined);
  }

  private wordEnd(from: number): number {
    return this.skeleton.breaks.indexOf(true, from + 1);
  }

  /** A match may run over spaces, but not into the first letters of another word or over punctuation. */
  private meaningOf(meanings: Map<string, Meaning>, from: number, to: number): Meaning | undefined {
    const { positions, breaks } = this.skeleton;
    const printed = this.folded.slice(positions[from], positions[to - 1]! + 1);
    if (to - from < STEM) {
      const isWord = to - from > 3 && breaks[from] && breaks[to] && printed.length === to - from;
      return meanings.get(printed) ?? (isWord ? meanings.values().next().value : undefined);
    }
    if (printed.length > to - from) {
      const stealsLetters = !breaks[to] && /\W\w{1,3}$/.test(printed);
      if (stealsLetters || /[,;:!?()]|\w{4}\. |\s[^a]$/.test(printed)) return undefined;
    }
    return meanings.get('');
  }

  /** Whether a match ends a word, or the word goes on with known ones. */
  private isWhole(from: number, to: number, depth: number): boolean {
    const { breaks } = this.skeleton;
    if (breaks[to]) return true;
    const next = to - from > 1 && depth < LONGEST_CHAIN ? this.matchAt(to, depth + 1) : undefined;
    return next !== undefined && next.to - to > 1 && (next.to - from >= STEM || !breaks[next.to]);
  }

  /** The longest phrase here that is whole or a stem. */
  private matchAt(from: number, depth = 0): Match | undefined {
    const known = this.found[from];
    if (known !== undefined) return known ?? undefined;
    const { letters } = this.skeleton;
    const ends: [number, Map<string, Meaning>][] = [];
    let node = root.next.get(letters[from]!);
    for (let to = from + 1; node; node = node.next.get(letters[to++]!)) {
      if (node.meanings) ends.push([to, node.meanings]);
    }
    let match: Match | undefined;
    for (let end = ends.pop(); end; end = ends.pop()) {
      const to = end[0];
      // A whole word goes before a stem that is one letter longer: "JahreNachkauf" does not begin with "Jahren".
      if (match && to + 1 < match.to) break;
      const meaning = this.meaningOf(end[1], from, to);
      if (meaning && this.isWhole(from, to, depth)) {
        match = { to, meaning };
        break;
      }
      if (meaning && to - from >= STEM) match ??= { to, meaning };
    }
    this.found[from] = match ?? null;
    return match;
  }

  /** A telling word with one letter wrong, or two in a long one. */
  private misreadAt(from: number, to: number): Match | undefined {
    if (to - from < SHORTEST_MISREAD || to - from >= RUN_TOGETHER) return undefined;
    const letters = this.skeleton.letters.slice(from, to);
    const near = forgiven
      .get(letters[0]!)
      ?.find(
        ({ known }) =>
          Math.abs(known.length - letters.length) < 2 &&
          distance(known, letters) <= (known.length > 9 ? 2 : 1),
      );
    return near && { to, meaning: near.meaning };
  }

  words(): Word[] {
    const { letters, breaks, positions } = this.skeleton;
    const words: Word[] = [];
    let lastEnd = 0;
    let wordEnd = 0;
    let isRunTogether = false;
    for (let from = 0; from < letters.length; from++) {
      if (from >= wordEnd) {
        wordEnd = this.wordEnd(from);
        isRunTogether = wordEnd - from >= RUN_TOGETHER;
      }
      const isStart = breaks[from] || from === lastEnd;
      if (!isStart && !isRunTogether && wordEnd - from < 4) continue;
      const match = this.matchAt(from) ?? (breaks[from] ? this.misreadAt(from, wordEnd) : undefined);
      if (!match || (!isStart && match.to - from < (isRunTogether ? 3 : STEM))) continue;
      const rest = breaks[match.to] ? 0 : this.wordEnd(match.to) - match.to;
      const isEnding =
        rest <= LONGEST_ENDING &&
        !(rest > 1 && this.matchAt(match.to)?.to === match.to + rest && isRunTogether);
      lastEnd = match.to + (isEnding ? rest : 0);
      const { senses, number, isAbbreviation } = match.meaning;
      words.push({
        start: positions[from]!,
        end: positions[lastEnd - 1]! + 1,
        senses,
        number,
        isAbbreviation,
      });
      from = lastEnd - 1;
    }
    return words;
  }
}

/** The known words of a text, in order, also where OCR has lost accents and spaces. */
export function knownWordsIn(text: string, folded: string): Word[] {
  if (root.next.size === 0) learn();
  return new Scan(text, folded).words();
}

function lookalikesOf(letter: string): string {
  const shape = LOOKALIKES[letter] ?? letter;
  const alike = Object.keys(LOOKALIKES).filter((other) => LOOKALIKES[other] === shape && /\w/.test(other));
  return alike.length > 0 ? `[${shape}${alike.join('')}]` : letter;
}

/** Finds any of the pieces in a folded line, at far less cost than reading its words. */
export function patternOf(pieces: readonly string[]): RegExp {
  const sources = pieces.map((piece) => {
    const letters = foldInPlace(piece.replace(/[äöü]/g, '$&*')).replace(/[a-z]/g, lookalikesOf);
    const source = letters.replace(/\*/g, 'e?').replace(/ /g, '.?');
    return piece.endsWith('.') ? `\\b${source.slice(0, -1)}\\b` : source;
  });
  return new RegExp([...new Set(sources)].join('|'));
}
