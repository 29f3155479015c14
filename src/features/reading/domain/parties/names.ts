import { says, within, type Cell, type Line } from '../layout/lines';
import { sum } from '../statistics';
import { countLetters } from '../tokens/letters';
import type { Phrase } from '../tokens/phrases';
import type { Party } from './parties';

/** Text that could be the shop's name, and why it was picked up. */
export interface PrintedName {
  text: string;
  cell: Cell;
  phrases: Phrase[];
  source: 'head' | 'legal' | 'introduced' | 'address';
  hasLegalForm: boolean;
}

const HEAD_ROWS = 9;
const LONGEST_NAME = 60;
const CLAUSE_END = /[,;!|·•©<#]|\s[-–/]\s|\s\(?\d{4,}|\s\([A-Z]*\d/;

function isLegalForm(cell: Cell, { terms, start, end }: Phrase): boolean {
  const printed = cell.line.text.slice(start, end);
  // Two letters are a legal form only in capitals, or in the spelling of "e.K." and "Co".
  return (
    terms.includes('legalForm') &&
    (printed.length > 3 || /^(?:[A-Z. ]+|e\.? ?[A-Z]|Co|Ltd|Inc|Pty|plc|mbH|oHG)$/.test(printed))
  );
}

/** The name that starts at `from` in a cell, up to its legal form or the end of the clause. */
function nameFrom(cell: Cell, from: number, source: PrintedName['source']): PrintedName | undefined {
  const { line } = cell;
  const forms = cell.phrases.filter((phrase) => phrase.start >= from && isLegalForm(cell, phrase));
  const prefix = forms.find(({ start }) => countLetters(line.text.slice(from, start)) === 0);
  let start = prefix?.end ?? from;
  start += /^[^A-Za-zÀ-ÿ\d]*(?:(?:19|20)\d\d )?/.exec(line.text.slice(start, cell.end))![0].length;

  const clause = line.text
    .slice(start, cell.end)
    .replace(/,(?= ?(?:Inc|LLC|Ltd))|,(?=-)/, ' ')
    .split(CLAUSE_END)[0]!;
  const keepsForm =
    says({ phrases: within(cell.phrases, start, start + clause.length) }, 'firm') &&
    forms.every(({ start: at, end }) => end - at < 3);
  const suffix = keepsForm
    ? undefined
    : forms.find((form) => form.start > start && form.start < start + clause.length + 1);
  const text = line.text
    .slice(start, suffix?.start ?? start + clause.length)
    .replace(/[^A-Za-zÀ-ÿ\d)+]+$/, '');
  if (countLetters(text) < 2 || text.length > LONGEST_NAME) return undefined;
  const phrases = within(cell.phrases, start, start + text.length);
  return {
    text,
    cell,
    phrases,
    source,
    hasLegalForm: Boolean(prefix ?? suffix) || says({ phrases }, 'firm'),
  };
}

/** A name that is set over two lines, or whose legal form is. */
function withNextLine(name: PrintedName): PrintedName[] {
  const { cell } = name;
  const below = cell.line.next?.cells.length === 1 ? cell.line.next.cells[0] : undefined;
  if (!below || name.hasLegalForm || /\d/.test(below.text) || cell.line.cells.length > 1) return [];
  const formal = below.phrases.filter(
    (phrase) => isLegalForm(below, phrase) || phrase.terms.includes('firm'),
  );
  const isOnlyForm =
    formal.length > 0 && countLetters(below.text) - sum(formal.map(({ start, end }) => end - start)) < 2;
  if (isOnlyForm && !says(below, 'firm')) return [{ ...name, hasLegalForm: true }];
  const isLogo =
    cell.size > 1.3 &&
    Math.abs(below.size / cell.size - 1) < 0.2 &&
    !`${cell.text}${below.text}`.includes(' ');
  if (!isOnlyForm && !isLogo && !cell.text.endsWith('&')) return [];
  return [{ ...name, text: `${cell.text} ${below.text}`, hasLegalForm: isOnlyForm }];
}

function namesInHead(lines: readonly Line[]): PrintedName[] {
  const firstPrice = lines.findIndex(({ amounts }, row) => row > 1 && amounts.length > 0);
  const head = lines.slice(0, firstPrice < 0 ? HEAD_ROWS : Math.min(firstPrice, HEAD_ROWS));
  return head
    .flatMap(({ cells }) => cells.flatMap((cell) => nameFrom(cell, cell.start, 'head') ?? []))
    .map((name) => withNextLine(name)[0] ?? name);
}

function namesIn(cell: Cell): PrintedName[] {
  return cell.phrases.flatMap((phrase) => {
    if (says({ phrases: [phrase] }, 'welcome', 'seller')) {
      const holder =
        cell.end - phrase.end > 2
          ? cell
          : (cell.line.cells[cell.line.cells.indexOf(cell) + 1] ?? cell.line.next?.cells[0]);
      const isSentence = phrase.terms.includes('welcome') || phrase.start === cell.start;
      return (
        (isSentence &&
          holder &&
          nameFrom(holder, holder === cell ? phrase.end : holder.start, 'introduced')) ||
        []
      );
    }
    if (!isLegalForm(cell, phrase) && !phrase.terms.includes('firm')) return [];
    // A firm's name is the capitalised words before its legal form.
    const before = cell.line.text.slice(Math.max(cell.start, phrase.start - LONGEST_NAME), phrase.start);
    const words = /(?:(?:[A-ZÀ-Þ\d(][^\s:;|·•=]*|&|and|und|et) ?)*,? ?$/.exec(before)![0];
    return nameFrom(cell, phrase.start - words.length, 'legal') ?? [];
  });
}

export function findPrintedNames(lines: readonly Line[], sellers: readonly Party[]): PrintedName[] {
  return [
    ...namesInHead(lines),
    ...lines
      .filter((line) => line.amounts.length === 0 || says(line, 'aside', 'register'))
      .flatMap(({ cells }) => cells.flatMap(namesIn)),
    ...sellers.flatMap(({ nameCell }) => (nameCell && nameFrom(nameCell, nameCell.start, 'address')) || []),
  ];
}
