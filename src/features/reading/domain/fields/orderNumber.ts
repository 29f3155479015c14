import { decide, weigh, type Candidate } from '../evidence';
import { cellAt, extentOf, overlapOf, says, within, type Cell, type Line } from '../layout/lines';
import { highest } from '../statistics';
import type { Finding } from '../TextReader';
import type { Phrase } from '../tokens/phrases';

const KINDS = { order: 6, invoice: 5, ticket: 4, transaction: 1.6 };
type Kind = keyof typeof KINDS;

const WEIGHTS = { calledNumber: 1, underItsLabel: -0.5, onCardSlip: -2, short: -1.2, inProse: -1.5 };
/** A number after a bare #. */
const UNNAMED = 2.2;
const THRESHOLDS = { least: 2, sure: 3, lead: 0 };
const CARD_SLIP_ROWS = 7;
const PROSE_LENGTH = 70;

export interface Reference extends Candidate<string> {
  kind?: Kind;
}

const FILLER = /^(?:[\s.:#°º—–=-]|\(\d+\))*/;
const NUMBER = /^(?:[A-Z]{1,4} (?=\d{4}))?[A-Za-z\d]+(?:(?:[/_.:-]|- )[A-Z\d]+)*/;

function numberAt(line: Line, from: number): { value: string; cell: Cell } | undefined {
  const start = from + FILLER.exec(line.text.slice(from))![0].length;
  const value = NUMBER.exec(line.text.slice(start))?.[0].replace('- ', '-');
  if (!value || !/\d/.test(value) || /^\d\d?[:h]\d\d(?::\d\d)?$|[a-z]{3}/.test(value) || value.length > 32)
    return undefined;
  const end = start + value.length;
  const isOtherToken = [...line.dates, ...line.amounts].some(
    (token) => token.start <= start + 1 && token.end >= end,
  );
  const isQuantity = says(
    { phrases: within(line.phrases, end, end + 2) },
    'days',
    'weeks',
    'months',
    'years',
  );
  return isOtherToken || isQuantity || line.text.charAt(end) === '%'
    ? undefined
    : { value, cell: cellAt(line, start) };
}

function numberUnder(line: Line, label: Phrase): ReturnType<typeof numberAt> {
  const below = line.next;
  if (!below || below.y - line.y > 3.5) return undefined;
  const extent = extentOf(line, label);
  const words = [...below.text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    start: index,
    end: index + word.length,
  }));
  const isAlone = line.cells.length === 1 && words.length === 1;
  const word = highest(words, (span) => overlapOf(extentOf(below, span), extent));
  const isAligned = word && overlapOf(extentOf(below, word), extent) > -1;
  return word &&
    (isAlone || isAligned) &&
    !below.dates.some(({ start, end }) => start < word.end && word.start < end)
    ? numberAt(below, word.start)
    : undefined;
}

function referenceAfter(line: Line, label: Phrase, onCardSlip: boolean): Reference | undefined {
  const cell = cellAt(line, label.start);
  const isBareHead =
    label.terms.includes('number') &&
    cell.phrases.length === 1 &&
    cell.text.length - (label.end - label.start) < 3;
  const kind = (Object.keys(KINDS) as Kind[]).find((term) => label.terms.includes(term));
  if (!kind && !(isBareHead && (line.cells[0] !== cell) === line.cells.length > 1)) return undefined;
  if (
    says(
      { phrases: within(line.phrases, Math.max(cell.start, label.start - 12), label.start) },
      'otherNumber',
      'register',
      'phone',
    )
  )
    return undefined;

  const next = line.phrases[line.phrases.indexOf(label) + 1];
  const isSuffixed =
    next?.terms.includes('number') &&
    next.start - label.end < 9 &&
    !/\d/.test(line.text.slice(label.end, next.start)) &&
    !/^N\d/.test(line.text.slice(next.start));
  const end = isSuffixed && next ? next.end : label.end;
  const calledNumber = says(cell, 'number') || /[#:]/.test(line.text.slice(cell.start, end + 2));
  // In "INV-204" the word is part of the number.
  const isPrefix = /^[A-Z]{2,3}[-/]?\d/.test(line.text.slice(label.start, label.end + 2));
  const beside = numberAt(line, isPrefix ? label.start : end);
  const isHead = cell.end - end < 4 || line.cells.length > 2;
  const found =
    beside ??
    (isHead && (calledNumber || line.cells.length > 2) ? numberUnder(line, { ...label, end }) : undefined);
  if (!found) return undefined;

  const signs = {
    calledNumber,
    underItsLabel: !beside,
    onCardSlip,
    short: found.value.length < 3 ? (calledNumber ? 1 : 2) : 0,
    inProse: cell.text.length > PROSE_LENGTH,
  };
  return { ...found, kind, score: (kind ? KINDS[kind] : UNNAMED - 0.5) + weigh(WEIGHTS, signs) };
}

/** Every number that a label calls that of an order, an invoice, a ticket or a transaction. */
export function findReferences(lines: readonly Line[]): Reference[] {
  let cardSlipEnd = -1;
  return lines.flatMap((line, index) => {
    if (says(line, 'cardSlip')) cardSlipEnd = index + CARD_SLIP_ROWS;
    const labelled = line.phrases.flatMap((label) => referenceAfter(line, label, index < cardSlipEnd) ?? []);
    const unnamed = line.cells.flatMap((cell) => {
      const found = /^# ?\d{3}/.test(cell.text) ? numberAt(line, cell.start) : undefined;
      return found ? [{ ...found, score: UNNAMED }] : [];
    });
    return [...labelled, ...unnamed];
  });
}

/** The order's number, else the invoice's or the ticket's. */
export function findOrderNumber(references: readonly Reference[]): Finding<string> | undefined {
  return decide(references, THRESHOLDS);
}
