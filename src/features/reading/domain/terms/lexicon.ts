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
const FORGIVEN: Sense[] = ['warranty', 'returns', 'exchange', 'refund', 'statutory', 'months', 'not'];

const root: Node = { next: new Map() };
const forgiven = new Map<string, Meaning>();

const spellingOf = (text: string): string => foldInPlace(text).replace(/[^a-z]/g, '');

function meaningsOf(phrase: string): Meaning[] {
  const variants = new Set([phrase, phrase.replace(/[äöü]/g, '$&e'), phrase.replace(/ß/g, 'b')]);
  return [...variants].map((variant) => {
    const { letters } = skeletonOf(variant);
    let node = root;
    for (const letter of letters) {
      if (!node.next.has(letter)) node.next.set(letter, { next: new Map() });
      node = node.next.get(letter)!;
    }
    const key = letters.length < STEM ? spellingOf(variant) : '';
    const meaning = (node.meanings ??= new Map<string, Meaning>()).get(key) ?? { senses: [] };
    node.meanings.set(key, meaning);
    meaning.isAbbreviation ||= phrase.endsWith('.');
    return meaning;
  });
}

function learn(): void {
  for (const { senses, numbers } of TERM_WORDS) {
    for (const [sense, list] of Object.entries(senses) as [Sense, string][]) {
      for (const phrase of listOf(list)) {
        const meanings = meaningsOf(phrase);
        for (const meaning of meanings) meaning.senses.push(sense);
        if (phrase.length >= SHORTEST_MISREAD && !phrase.includes(' ') && FORGIVEN.includes(sense)) {
          forgiven.set(skeletonOf(phrase).letters, meanings[0]!);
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
  private readonly found = new Map<number, Match | undefined>();

  constructor(
    text: string,
    private readonly folded: string,
  ) {
    this.skeleton = skeletonOf(text, folded);
  }

  private spanOf(from: number, to: number): Span {
    return { start: this.skeleton.positions[from]!, end: this.skeleton.positions[to - 1]! + 1 };
  }

  private wordEnd(from: number): number {
    return this.skeleton.breaks.indexOf(true, from + 1);
  }

  /** A match may run over spaces, but not into the first letters of another word or over punctuation. */
  private meaningOf({ meanings }: Node, from: number, to: number): Meaning | undefined {
    const { start, end } = this.spanOf(from, to);
    const printed = this.folded.slice(start, end);
    if (printed.length > to - from) {
      const stealsLetters = !this.skeleton.breaks[to] && /\W\w{1,3}$/.test(printed);
      if (stealsLetters || /[,;:!?()]|\w{4}\. |\s\w$/.test(printed)) return undefined;
      if (to - from < STEM && /\s/.test(printed) && !/^(?:up to|a vie|as is|b ware)$/.test(printed))
        return undefined;
    }
    if (to - from >= STEM) return meanings!.get('');
    const isWord = to - from > 3 && this.skeleton.breaks[from] && this.skeleton.breaks[to];
    return meanings!.get(spellingOf(printed)) ?? (isWord ? [...meanings!.values()][0] : undefined);
  }

  /** The longest phrase here that is a stem, ends a word or is followed by another such. */
  private matchAt(from: number, depth = 0): Match | undefined {
    if (this.found.has(from) || depth > 40) return this.found.get(from);
    const { letters, breaks } = this.skeleton;
    const matches: Match[] = [];
    let node = root.next.get(letters[from]!);
    for (let to = from + 1; node; node = node.next.get(letters[to++]!)) {
      const meaning = node.meanings && this.meaningOf(node, from, to);
      if (meaning) matches.unshift({ to, meaning });
    }
    const isWhole = ({ to }: Match): boolean => {
      if (breaks[to]) return true;
      const next = to - from > 1 ? this.matchAt(to, depth + 1) : undefined;
      return next !== undefined && next.to - to > 1 && (next.to - from >= STEM || !breaks[next.to]);
    };
    const [whole, stem] = [matches.find(isWhole), matches.find(({ to }) => to - from >= STEM)];
    // "JahreNachkauf" does not begin with "Jahren".
    const match = whole && whole.to + 1 >= (stem?.to ?? 0) ? whole : (stem ?? whole);
    this.found.set(from, match);
    return match;
  }

  /** A telling word with one letter wrong, or two in a long one. */
  private misreadAt(from: number): Match | undefined {
    const to = this.wordEnd(from);
    if (to - from < SHORTEST_MISREAD || to - from >= RUN_TOGETHER) return undefined;
    const letters = this.skeleton.letters.slice(from, to);
    for (const [known, meaning] of forgiven) {
      const isNear = known[0] === letters[0] && Math.abs(known.length - letters.length) < 2;
      if (isNear && distance(known, letters) <= (known.length > 9 ? 2 : 1)) return { to, meaning };
    }
    return undefined;
  }

  words(): Word[] {
    const { letters, breaks } = this.skeleton;
    const words: Word[] = [];
    let [lastEnd, wordStart, wordEnd] = [0, 0, 0];
    for (let from = 0; from < letters.length; from++) {
      if (from >= wordEnd) [wordStart, wordEnd] = [from, this.wordEnd(from)];
      const isRunTogether = wordEnd - wordStart >= RUN_TOGETHER;
      const isStart = breaks[from] || from === lastEnd;
      if (!isStart && !isRunTogether && wordEnd - from < STEM) continue;
      const match = this.matchAt(from) ?? (breaks[from] ? this.misreadAt(from) : undefined);
      if (!match || (!isStart && match.to - from < (isRunTogether ? 3 : STEM))) continue;
      const rest = breaks[match.to] ? 0 : this.wordEnd(match.to) - match.to;
      const isEnding =
        rest <= LONGEST_ENDING &&
        !(rest > 1 && this.matchAt(match.to)?.to === match.to + rest && isRunTogether);
      lastEnd = match.to + (isEnding ? rest : 0);
      words.push({ ...match.meaning, ...this.spanOf(from, lastEnd) });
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
