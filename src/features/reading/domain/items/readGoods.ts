import { distance } from 'fastest-levenshtein';

import type { ReceiptItem } from '@/src/utils/receiptParts';

import { legibilityOf } from '../judging/legibility';
import type { Signs } from '../judging/model';
import type { Cell } from '../layout/lines';
import type { Sheet } from '../Sheet';
import type { Finding } from '../TextReader';
import { squeeze } from '../tokens/letters';
import { polish } from '../wording';
import { candidatesOf, type ItemCandidate } from './candidates';
import { itemRowsOf, type ItemRow } from './itemRows';
import type { Wording } from './names';
import { settlePrices } from './prices';
import { isSum } from './rowKinds';
import { serialOn } from './serials';
import { plainNameOf } from './surroundings';

/** An item, with the cell that its name begins in. */
export interface PrintedItem extends Omit<ReceiptItem, 'warrantyMonths'> {
  cell: Cell;
}

export interface Goods {
  /** In the order of the page. */
  items: PrintedItem[];
  product?: Finding<string>;
  /** The item that `product` names. */
  productItem?: PrintedItem;
}

const SHORT_NAME = 6;
const SERIAL_REACH = 15;
/** A name with no more letters added than this still names the same thing. */
const SHORT_ADDITION = 15;

function agree(one: string, other: string): boolean {
  if (one === other) return true;
  const [short, long] = one.length < other.length ? [one, other] : [other, one];
  if (long.startsWith(short)) return long.length - short.length <= SHORT_ADDITION;
  return long.length - short.length < 3 && 6 * distance(short, long) <= long.length;
}

function trustIn({ cell, table, value, pro, contra, amount, reading, row }: ItemCandidate): Signs {
  const isOcr = cell!.line.source === 'ocr';
  return {
    pro: { fit: table.fit },
    contra: {
      ...legibilityOf(cell),
      awayFromPrice: reading.row !== row && reading.row.line.source === 'ocr',
      joinedUnderPrice: reading.row === row && reading.parts.length > 1,
      shortName: squeeze(value).length < SHORT_NAME,
      oneWord: !value.includes(' ') && !pro.fuel,
      unprovenByOcr: isOcr && amount !== null && !table.proof,
      labelledOtherwise: contra.labelledOtherwise ?? 0,
      outpriced: contra.outpriced ?? false,
      formula: contra.formula ?? 0,
    },
  };
}

/** OCR cannot tell these letters from their capitals. A name that has other capitals begins with one. */
const withCapital = (name: string): string =>
  name.replace(/^[cosuvwxz](?=[a-zß-ÿ]{2}.* [A-ZÀ-Þ][a-zß-ÿ])/, (letter) => letter.toUpperCase());

type Named = Pick<ItemCandidate, 'row' | 'value' | 'amount'> & { cell: Cell; firstRow: number };

/** The best name for each item of the winner's table, in the order of the page. No line names two items. */
function itemsBeside(
  winner: ItemCandidate,
  ranked: readonly ItemCandidate[],
  rows: readonly ItemRow[],
): Named[] {
  const named = new Map<ItemRow, Named>();
  const used = new Set<Wording>();
  for (const { table, row, reading, value, amount } of ranked) {
    const isProse = Number(reading.contra.sentence) > 1;
    const isItem = table === winner.table && (row === winner.row || (table.items.has(row) && !isProse));
    if (!isItem || named.has(row) || reading.parts.some((part) => used.has(part))) continue;
    for (const part of reading.parts) used.add(part);
    named.set(row, {
      row,
      value,
      amount,
      cell: reading.parts[0]!.cell,
      firstRow: Math.min(row.index, reading.row.index),
    });
  }
  for (const [row, amount] of winner.table.items) {
    const name = !named.has(row) && plainNameOf(row, rows);
    if (name) named.set(row, { row, value: name.text, amount, cell: name.cell, firstRow: row.index });
  }
  return [...named.values()].sort((a, b) => a.row.index - b.row.index);
}

function serialOf({ firstRow }: Named, next: Named | undefined, rows: readonly ItemRow[]): string | null {
  const end = Math.min(next?.firstRow ?? Infinity, firstRow + SERIAL_REACH);
  for (const { kind, line } of rows.slice(firstRow, end)) {
    if (isSum(kind)) break;
    const serial = serialOn(line);
    if (serial) return serial;
  }
  return null;
}

/** Reads the items. The product is the dearest of them. */
export function readGoods(sheet: Sheet): Goods {
  const rows = itemRowsOf(sheet);
  settlePrices(rows, sheet.total?.value);
  const verdict = sheet.judge('product', {
    candidates: candidatesOf(rows, sheet.medium, sheet.total?.value),
    agree,
    trustIn,
  });
  if (!verdict) return { items: [] };

  const { finding, winner, standings } = verdict;
  const ranked = standings.map(({ candidate }) => candidate);
  const { source } = sheet.lines[0]!;
  const spelt = (name: string): string =>
    polish(source === 'ocr' ? withCapital(name) : name, sheet.language, source);
  const chosen = itemsBeside(winner, ranked, rows);
  const items = chosen.map((item, index) => ({
    name: spelt(item.value),
    amount: item.amount,
    serial: serialOf(item, chosen[index + 1], rows),
    cell: item.cell,
  }));
  return {
    items,
    product: { ...finding, value: spelt(finding.value), runnersUp: finding.runnersUp.map(spelt) },
    productItem: items[chosen.findIndex(({ row }) => row === winner.row)],
  };
}
