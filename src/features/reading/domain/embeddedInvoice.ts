import { XMLParser } from 'fast-xml-parser';

import type { CalendarDate } from '@/src/utils/calendar';
import type { Cents } from '@/src/utils/money';

import { placeOf, cellAt, type Cell, type Line } from './layout/lines';
import { highest } from './statistics';
import type { Finding, FoundFields } from './TextReader';
import { countLetters, squeeze } from './tokens/letters';

/** What a PDF's embedded ZUGFeRD or Factur-X data states. */
export interface EmbeddedInvoice {
  seller?: string;
  total: Cents;
  currency?: string;
  date: CalendarDate;
  dearestItem?: string;
}

const LONGEST_XML = 2_000_000;

/** The elements whose name matches, at any depth. ZUGFeRD 1 and 2 nest the same facts differently. */
function elements(node: unknown, name: RegExp): unknown[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) =>
    name.test(key) ? [child].flat() : elements(child, name),
  );
}

function textAt(node: unknown, ...path: RegExp[]): string | undefined {
  const found = path.reduce((parent, name) => elements(parent, name)[0], node);
  return typeof found === 'string' && found !== '' ? found : undefined;
}

export function parseEmbeddedInvoice(xml: string): EmbeddedInvoice | undefined {
  if (xml.length > LONGEST_XML) return undefined;
  let root: unknown;
  try {
    root = new XMLParser({ removeNSPrefix: true, parseTagValue: false }).parse(xml);
  } catch {
    return undefined;
  }
  const total = textAt(root, /^GrandTotalAmount$/);
  if (!total) return undefined;
  const items = elements(root, /^IncludedSupplyChainTradeLineItem$/);
  const dearest = highest(items, (item) => Number(textAt(item, /^LineTotalAmount$/)));
  return {
    seller: textAt(root, /^SellerTradeParty$/, /^Name$/),
    total: Math.round(Number(total) * 100),
    currency: textAt(root, /^InvoiceCurrencyCode$/),
    date: (textAt(root, /ExchangedDocument$/, /^IssueDateTime$/, /^DateTimeString$/) ?? '').replace(
      /^(\d{4})(\d\d)(\d\d)$/,
      '$1-$2-$3',
    ),
    dearestItem: textAt(dearest, /^SpecifiedTradeProduct$/, /^Name$/)
      ?.split('\n')[0]
      ?.trim(),
  };
}

function confirmed<Value>(
  read: Finding<Value> | undefined,
  value: Value | undefined,
  cell?: Cell,
): Finding<Value> | undefined {
  if (value === undefined || !cell) return read;
  if (read?.value === value) return { ...read, doubtful: false };
  const runnersUp = read ? [read.value, ...read.runnersUp].filter((other) => other !== value) : [];
  return { value, doubtful: false, runnersUp, place: placeOf(cell) };
}

/** Takes each value of the embedded data that the page prints too. The page is what the buyer was shown. */
export function withEmbeddedInvoice(
  fields: FoundFields,
  stated: EmbeddedInvoice,
  lines: readonly Line[],
  today: CalendarDate,
): FoundFields {
  const cellWith = (startOf: (line: Line) => number | undefined): Cell | undefined => {
    const line = lines.find((one) => startOf(one) !== undefined);
    return line && cellAt(line, startOf(line)!);
  };
  const totalCell = cellWith(({ amounts }) => amounts.find(({ cents }) => cents === stated.total)?.start);
  const dateCell = cellWith(
    ({ dates }) => dates.find(({ readings }) => Object.values(readings).includes(stated.date))?.start,
  );
  const firstWord = squeeze(stated.dearestItem?.split(' ')[0] ?? '');
  const itemCell =
    countLetters(stated.dearestItem ?? '') > 2
      ? lines.flatMap(({ cells }) => cells).find(({ text }) => squeeze(text).includes(firstWord))
      : undefined;
  return {
    ...fields,
    amount: confirmed(fields.amount, stated.total, totalCell),
    currency: confirmed(fields.currency, stated.currency, totalCell),
    date: confirmed(fields.date, stated.date <= today ? stated.date : undefined, dateCell),
    product: confirmed(fields.product, stated.dearestItem, itemCell),
  };
}
