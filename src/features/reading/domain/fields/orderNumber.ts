import type { Candidate } from '../judging/ballot';
import type { Judge } from '../judging/judge';
import { legibilityOf } from '../judging/legibility';
import { scoreOf } from '../judging/model';
import { MODELS } from '../judging/models';
import { cellAt, extentOf, means, overlapOf, says, saysIn, type Cell, type Line } from '../layout/lines';
import { highest } from '../statistics';
import type { Finding } from '../TextReader';
import { countLetters, type Span } from '../tokens/letters';
import type { Phrase } from '../tokens/phrases';

const KINDS = ['order', 'invoice', 'ticket', 'transaction'] as const;
type Kind = (typeof KINDS)[number];

const CARD_SLIP_ROWS = 7;
const LONGEST_NUMBER = 32;
/** In characters: how far before a label a word can still change its meaning. */
const QUALIFIER_REACH = 14;

export interface Reference extends Candidate<string> {
  kind?: Kind;
}

interface PrintedNumber {
  value: string;
  cell: Cell;
}

const FILLER = /^(?:[\s.:#°—–="'*-]|\(\d+\)|(?:lautet|is|ist|est(?: le)?) )*/;
const NUMBER = /^(?:[A-Z]{1,4} (?=\d{4}))?[A-Za-z\d]+(?:(?:[/_.-]|- |:(?=\d{3}))[A-Z\d]+)*/;

function numberAt(line: Line, from: number): PrintedNumber | undefined {
  const start = from + FILLER.exec(line.text.slice(from))![0].length;
  const printed = NUMBER.exec(line.text.slice(start))?.[0] ?? '';
  const end = start + printed.length;
  const isWord = !/\d/.test(printed) || /[a-z]{4}|^[A-Z]+\d[A-Z]+$/.test(printed);
  const isOtherToken = [...line.dates, ...line.amounts].some(
    (token) => token.start <= start + 1 && token.end >= end - 1 && token.end > start,
  );
  const isMeasure =
    /^(?: ?%|:\d\d)/.test(line.text.slice(end)) ||
    saysIn(line, end, end + 2, 'days', 'weeks', 'months', 'years');
  if (isWord || isOtherToken || isMeasure || printed.length > LONGEST_NUMBER) return undefined;
  return { value: printed.replace('- ', '-'), cell: cellAt(line, start) };
}

const isRowOfHeads = (line: Line): boolean =>
  line.cells.length > 2 || (line.phrases.length > 2 && says(line, 'date') && !/\d/.test(line.text));

function numberUnder(line: Line, label: Span): PrintedNumber | undefined {
  const extent = extentOf(line, label);
  for (let below = line.next; below && below.y - line.y < 3.5; below = below.next) {
    const row = below;
    const words = [...row.text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      start: index,
      end: index + word.length,
    }));
    const endsBoth =
      row === line.next && label.end >= line.text.length - 1 && says(line, 'date') && row.dates.length > 0;
    const word = endsBoth ? words.at(-1)! : highest(words, (span) => overlapOf(extentOf(row, span), extent))!;
    const isAlone = line.cells.length === 1 && words.length === 1;
    if (!isAlone && !endsBoth && overlapOf(extentOf(row, word), extent) < -1) continue;
    const isInText = /[a-z]{3}/i.test(
      cellAt(row, word.start).text.replace(row.text.slice(word.start, word.end), ''),
    );
    return isInText ? undefined : numberAt(row, word.start);
  }
  return undefined;
}

/** Where a label ends, taking in a following "No." unless that starts the number. */
function endOfLabel(line: Line, label: Phrase): number {
  const next = line.phrases[line.phrases.indexOf(label) + 1];
  if (!next?.terms.includes('number') || /^[A-Z]+-?\d/.test(line.text.slice(next.start, next.start + 4)))
    return label.end;
  return /^[\s.:-]*(?:\(\d+\) )?$/.test(line.text.slice(label.end, next.start)) ? next.end : label.end;
}

function referenceAfter(line: Line, label: Phrase, onCardSlip: boolean): Reference | undefined {
  const cell = cellAt(line, label.start);
  const isBare =
    label.terms.includes('number') &&
    label.end - label.start > 1 &&
    label.start === cell.start &&
    !/[a-z]{2}/.test(line.text.slice(label.end, cell.end));
  // A bare "No." belongs to the title above it.
  const titled = isBare
    ? [line, line.previous, line.previous?.previous].flatMap(
        (near) => near?.cells.filter(({ phrases }) => phrases.length === 1) ?? [],
      )
    : [];
  const kind = KINDS.find((term) => label.terms.includes(term) || titled.some((title) => says(title, term)));
  const qualifiers = [Math.max(cell.start, label.start - QUALIFIER_REACH), label.start] as const;
  if (!kind || saysIn(line, ...qualifiers, 'otherNumber', 'register', 'phone')) return undefined;

  const end = endOfLabel(line, label);
  const calledNumber = says(cell, 'number') || /[#:]/.test(line.text.slice(cell.start, end + 2));
  // In "INV-204" the word is part of the number.
  const isPrefix = /^[A-Z]{2,3}[-/]?\d/.test(line.text.slice(label.start, label.end + 2));
  const beside = numberAt(line, isPrefix ? label.start : end);
  const isHead = isRowOfHeads(line) || (calledNumber && cell.end - end < 4);
  const found =
    beside ??
    (isHead && !says(line, 'price', 'quantity') ? numberUnder(line, { start: label.start, end }) : undefined);
  if (!found) return undefined;

  return {
    ...found,
    kind,
    pro: {
      ofOrder: kind === 'order',
      ofInvoice: kind === 'invoice',
      ofTicket: kind === 'ticket',
      calledNumber,
    },
    contra: {
      onCardSlip,
      short: found.value.length < 3,
      midSentence: countLetters(line.text.slice(cell.start, label.start)) > QUALIFIER_REACH,
    },
  };
}

function unnamedIn(cell: Cell): Reference[] {
  const mark = /(?:^|\s)# ?\d{4}|^n[or°]\W{0,3}\d{3}/i.exec(cell.text);
  if (!mark || says(cell, 'service', 'register', 'otherNumber', 'tax', 'street', 'card', 'phone')) return [];
  const found = numberAt(cell.line, cell.start + mark.index + mark[0].search(/\d/));
  return found ? [{ ...found, pro: {}, contra: { unnamed: true } }] : [];
}

/** Every number that a label calls that of an order, an invoice, a ticket or a transaction. */
export function findReferences(lines: readonly Line[]): Reference[] {
  let cardSlipEnd = -1;
  return lines.flatMap((line, index) => {
    if (says(line, 'cardSlip')) cardSlipEnd = index + CARD_SLIP_ROWS;
    const onCardSlip = index < cardSlipEnd;
    const labels = line.phrases.filter((phrase) => means(phrase, ...KINDS, 'number'));
    return [
      ...labels.flatMap((label) => referenceAfter(line, label, onCardSlip) ?? []),
      ...line.cells.flatMap(unnamedIn),
    ];
  });
}

/** The likeliest number of one kind. */
export function numberOf(references: readonly Reference[], kind: Kind): string | undefined {
  const ofKind = references.filter((reference) => reference.kind === kind);
  return highest(ofKind, (reference) => scoreOf(reference, MODELS.orderNumber.rank))?.value;
}

/** The order's number, else the invoice's or the ticket's. */
export function findOrderNumber(references: readonly Reference[], judge: Judge): Finding<string> | undefined {
  const hasOrder = references.some(
    ({ kind, value, pro }) => kind === 'order' && pro.calledNumber && value.length > 3,
  );
  return judge('orderNumber', {
    candidates: references.filter(({ kind }) => !hasOrder || kind !== 'invoice'),
    trustIn: ({ value, cell }) => ({
      pro: { printedAgain: references.some((other) => other.value === value && other.cell !== cell) },
      contra: {
        ...legibilityOf(cell),
        lookalikes: cell?.line.source === 'ocr' && /[OIl]\d|\d[OIl]/.test(value),
      },
    }),
  })?.finding;
}
