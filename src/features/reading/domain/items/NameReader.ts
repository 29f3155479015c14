import type { Signs } from '../judging/model';
import type { ItemRow } from './itemRows';
import type { Wording } from './names';
import { lookOf, type Look } from './nameSigns';
import { wrapOf, type Wrap } from './wrapping';

/** One way to name an item. */
export interface Reading extends Signs {
  /** The lines of the name. */
  parts: Wording[];
  /** The row of the first. */
  row: ItemRow;
}

const MOST_LINES = 5;

function remembered<Value>(memory: Map<Wording, Value>, name: Wording, find: () => Value): Value {
  if (!memory.has(name)) memory.set(name, find());
  return memory.get(name)!;
}

/** Reads names off the rows of one sheet, and remembers what it has worked out about each. */
export class NameReader {
  private readonly looks = new Map<Wording, Look>();
  private readonly wraps = new Map<Wording, Wrap | undefined>();
  private readonly runOns = new Map<Wording, Wrap['reason'] | undefined>();

  constructor(readonly rows: readonly ItemRow[]) {}

  lookOf(name: Wording): Look {
    return remembered(this.looks, name, () => lookOf(name));
  }

  private wrapOf(name: Wording, row: ItemRow): Wrap | undefined {
    return remembered(this.wraps, name, () => wrapOf(name, row, this.rows));
  }

  /** Why the name would only be the rest of a line above it, if at all. */
  runOnOf(name: Wording, row: ItemRow): Wrap['reason'] | undefined {
    return remembered(this.runOns, name, () => {
      for (const above of this.rows.slice(Math.max(row.index - 2, 0), row.index)) {
        if (above.kind !== 'text' && (above.kind !== 'goods' || row.kind === 'goods')) continue;
        for (const start of above.wordings) {
          const wrap = this.wrapOf(start, above);
          if (wrap?.rest !== name || wrap.reason === 'aligned') continue;
          const { isName, substance } = this.lookOf(start);
          if (
            start.use
              ? wrap.reason === 'sure' || wrap.reason === 'full'
              : isName || (substance > 0 && wrap.reason === 'sure')
          )
            return wrap.reason;
        }
      }
      return undefined;
    });
  }

  /** The name as far as each line at which it could end, the likeliest first. `item` is the row of its price. */
  readingsFrom(name: Wording, row: ItemRow, item: ItemRow, { pro, contra }: Signs): Reading[] {
    const runOn = this.runOnOf(name, row);
    if (runOn === 'sure') return [];
    const look = this.lookOf(name);
    Object.assign(pro, { counted: name.isCounted || name.isLabelled, fuel: look.isFuel });
    Object.assign(contra, look.contra, { afterFullLine: runOn === 'full', afterLongLine: runOn === 'long' });

    const readings: Reading[] = [];
    const parts = [name];
    const joins = { sure: 0, full: 0, long: 0, maker: 0, aligned: 0 };
    for (let wrap = this.wrapOf(name, row); ; wrap = this.wrapOf(wrap.rest, wrap.row)) {
      const reachesOtherItem = wrap?.row.kind === 'goods' && wrap.row !== item;
      if (reachesOtherItem && wrap!.reason === 'sure' && row.index > item.index) return readings;
      if (parts.length === MOST_LINES || look.substance === 0 || reachesOtherItem) wrap = undefined;
      if (wrap?.reason !== 'sure') {
        const ending = {
          joinsLong: joins.long,
          joinsUnderPrice: row === item && row.line.source === 'ocr' && joins.long + joins.full,
          joinsMany: Math.max(parts.length - 2, 0),
          joinsAligned: joins.aligned,
          joinsOther: parts.some((part) => part !== name && !this.lookOf(part).isName),
          cutsFull: wrap?.reason === 'full',
          cutsLong: wrap?.reason === 'long',
          onlyMaker: wrap?.reason === 'maker' && parts.length === 1,
          ...(joins.maker > 0 && { lessSubstance: 0, short: false }),
        };
        readings[joins.aligned > 0 ? 'push' : 'unshift']({
          parts: [...parts],
          row,
          pro,
          contra: { ...contra, ...ending },
        });
      }
      if (!wrap || (joins.aligned + joins.maker > 0 && wrap.reason !== 'sure' && wrap.reason !== 'full'))
        return readings;
      parts.push(wrap.rest);
      joins[wrap.reason]++;
    }
  }
}
