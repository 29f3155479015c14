import { brandNamed } from '@/src/shops/brands';
import { means, says, saysIn, within, type Cell, type Line } from '../layout/lines';
import { countLetters } from '../tokens/letters';
import { lettersIn, type Phrase } from '../tokens/phrases';

/** Text that could be the shop's name, and why it was picked up. */
export interface PrintedName {
  text: string;
  cell: Cell;
  phrases: Phrase[];
  source: 'head' | 'legal' | 'introduced' | 'address' | 'mention';
  hasLegalForm: boolean;
}

export const LONGEST_NAME = 60;
const LOGO_SIZE = 1.3;

const CLAUSE_END = new RegExp(
  [
    /[;!|·•©<#]|, (?!Inc|LLC|Ltd)/,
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

/** A few letters are a legal form only as a word of their own, in capitals or in their usual spelling. */
export function isLegalForm({ text }: Line, phrase: Phrase): boolean {
  if (!means(phrase, 'legalForm')) return false;
  const printed = text.slice(phrase.start, phrase.end);
  const standsAlone =
    !/[A-Z\d-]/.test(text.charAt(phrase.start - 1)) && !/[A-Za-z\d-]/.test(text.charAt(phrase.end));
  return (
    countLetters(printed) > 3 ||
    /^(?:mbH|oHG)$/.test(printed) ||
    (standsAlone && SHORT_LEGAL_FORM.test(printed))
  );
}

/** The name that starts at `from` in a cell, up to its legal form or the end of the clause. None or one. */
export function nameFrom(cell: Cell, from: number, source: PrintedName['source']): PrintedName[] {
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

/** A name that is set over two lines, or whose legal form is. */
export function withNextLine(name: PrintedName): PrintedName | undefined {
  const { cell } = name;
  const [below, beside] = cell.line.next?.cells ?? [];
  if (!below || beside || cell.line.cells.length > 1 || name.hasLegalForm || /\d/.test(below.text))
    return undefined;

  const formal = below.phrases.filter((phrase) => means(phrase, 'legalForm', 'firm'));
  const isOnlyForm = formal.length > 0 && countLetters(below.text) - lettersIn(formal) < 2;
  if (isOnlyForm && !says(below, 'firm')) return { ...name, hasLegalForm: true };

  const text = `${cell.text} ${below.text}`;
  const isLogo =
    Math.min(cell.size, below.size) > LOGO_SIZE && text.split(' ').length === 2 && !brandNamed(cell.text);
  const isTrade =
    below.phrases.length === 1 &&
    says(below, 'trade') &&
    countLetters(below.text) === lettersIn(below.phrases);
  const endsInTrade = isTrade && !cell.text.includes(' ') && !brandNamed(cell.text);
  const runsOn = isOnlyForm || isLogo || endsInTrade || cell.text.endsWith('&') || below.text.startsWith('&');
  return runsOn ? { ...name, text, hasLegalForm: isOnlyForm } : undefined;
}
