import { PLAIN_FORMS, TRAILING_FORMS } from '@/src/shops/legalForms';

import { means, says, saysIn, stacked, within, type Cell, type Line } from '../layout/lines';
import { countLetters, squeeze } from '../tokens/letters';
import { lettersIn, type Phrase } from '../tokens/phrases';

/** Text that could be the shop's name, and why it was picked up. */
export interface PrintedName {
  text: string;
  cell: Cell;
  phrases: Phrase[];
  source: Source;
  hasLegalForm: boolean;
  /** It is put together from two lines. */
  isJoined?: boolean;
}

export type Source =
  | 'head'
  | 'legal' // before a legal form
  | 'introduced' // after "Welcome to" or "Thanks for shopping at"
  | 'soldBy'
  | 'address'
  | 'sender'
  | 'signature' // "Your … team", or a copyright line
  | 'spelledDomain' // words that run together into a domain's name
  | 'domain'
  | 'hallmark'
  | 'mention';

export const LONGEST_NAME = 60;
const LONGEST_JOINED = 34;
const SHORTEST_WORD = 4;

const CLAUSE_END = new RegExp(
  [
    /[;!|·•©<#@]|, (?!Inc|LLC|Ltd)/,
    /\.\s(?=[A-Z][a-z]+ [a-z])/, // a new sentence
    /\s[-–/]\s(?=.*\d|.{22})/, // a dash, but not that of "Markt - Apotheke"
    /\s\(?\d{4,}|\s\([A-Z]*\d/, // a postcode or a register number
  ]
    .map(({ source }) => source)
    .join('|'),
);
const ORNAMENT_OR_YEAR = /^[^A-Za-zÀ-ÿ\d]*(?:(?:19|20)\d\d )?/;
const LETTER_SPACED = /^(?:[A-ZÀ-Þ&] ){3,}[A-ZÀ-Þ]$/;
const SHORT_LEGAL_FORM = /^(?:[A-Z. ]+|e\.? ?[A-Z]|Co|Ltd|Inc|Pty|plc)$/;

/** Phrases forgive misread letters, which would make a firm of "Wisconsin Ave NW". */
const isSpelledRight = (letters: string): boolean => PLAIN_FORMS.has(letters) || TRAILING_FORMS.has(letters);

/** A few letters are a legal form only as a word of their own, in capitals or in their usual spelling. */
export function isLegalForm({ text }: Line, phrase: Phrase): boolean {
  if (!means(phrase, 'legalForm')) return false;
  const printed = text.slice(phrase.start, phrase.end);
  const standsAlone =
    !/[A-Z\d-]/.test(text.charAt(phrase.start - 1)) && !/[A-Za-z\d-]/.test(text.charAt(phrase.end));
  return (
    countLetters(printed) > 3 ||
    /^(?:mbH|oHG)$/.test(printed) ||
    (standsAlone && SHORT_LEGAL_FORM.test(printed) && isSpelledRight(squeeze(printed)))
  );
}

/** The name that starts at `from` in a cell, up to its legal form or the end of the clause. None or one. */
export function nameFrom(cell: Cell, from: number, source: Source): PrintedName[] {
  const { line } = cell;
  if (from === cell.start && LETTER_SPACED.test(cell.text)) {
    const text = cell.text.replace(/ /g, '');
    const phrases = cell.phrases.filter(({ start, end }) => end - start > text.length);
    return [{ text, cell, phrases, source, hasLegalForm: false }];
  }
  const forms = within(cell.phrases, from, cell.end).filter((phrase) => isLegalForm(line, phrase));
  const prefix = forms.find(({ start }) => countLetters(line.text.slice(from, start)) === 0);
  const rest = line.text.slice(prefix?.end ?? from, cell.end).replace(ORNAMENT_OR_YEAR, '');
  const start = cell.end - rest.length;
  const end = start + rest.split(CLAUSE_END)[0]!.length;

  // A "Co." stays where more of the name follows it.
  const suffix = within(forms, start + 1, end + 1).find((form) => !saysIn(line, form.end, end, 'firm'));
  const text = line.text.slice(start, suffix?.start ?? end).replace(/[^A-Za-zÀ-ÿ\d)+]+$/, '');
  if (countLetters(text) < 2 || text.length > LONGEST_NAME) return [];
  const phrases = within(cell.phrases, start, start + text.length);
  const hasLegalForm = Boolean(prefix ?? suffix) || says({ phrases }, 'firm');
  return [{ text, cell, phrases, source, hasLegalForm }];
}

/** A name with what the next line may add to it: its legal form, or the rest of it. */
export function withNextLine(name: PrintedName): PrintedName[] {
  const { cell } = name;
  const below = stacked(cell, 'next');
  if (!below || below.line !== cell.line.next || name.hasLegalForm || /[\d:@]/.test(below.text))
    return [name];

  if (below.line.amounts.length > 0) return [name];

  const formal = below.phrases.filter((phrase) => means(phrase, 'legalForm', 'firm'));
  const isFirmsEnd = (phrases: readonly Phrase[]): boolean =>
    formal.length > 0 && countLetters(below.text) - lettersIn(phrases) < SHORTEST_WORD;
  const isOnlyForm = isFirmsEnd(formal);
  if (isOnlyForm && !says(below, 'firm')) return [{ ...name, hasLegalForm: true }];
  // "Holzwerk Nord" over "Baumarkt GmbH": a trade alone names no firm.
  const endsInTrade = isFirmsEnd(
    below.phrases.filter((phrase) => means(phrase, 'legalForm', 'firm', 'trade')),
  );
  const rest = (endsInTrade && nameFrom(below, below.start, name.source)[0]?.text) || below.text;

  const joined = {
    ...name,
    text: `${cell.text} ${rest}`,
    phrases: [...cell.phrases, ...below.phrases],
    hasLegalForm: endsInTrade,
  };
  if (endsInTrade || cell.text.endsWith('&') || below.text.startsWith('&')) return [joined];
  const mayRunOn =
    name.text === cell.text &&
    joined.text.length <= LONGEST_JOINED &&
    joined.text.split(' ').length <= 4 &&
    countLetters(below.text) > 2;
  return mayRunOn ? [name, { ...joined, isJoined: true }] : [name];
}
