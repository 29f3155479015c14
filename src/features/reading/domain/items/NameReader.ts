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

  constructor(
    readonly rows: readonly ItemRow[],
    readonly isSlip: boolean,
  ) {}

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
          const isSure = wrap.reason === 'sure';
          const carriesOn = start.use
            ? isSure || wrap.reason === 'full'
            : isName || (substance > 0 && isSure);
          if (carriesOn) return wrap.reason;
        }
      }
      return undefined;
    });
  }

  /** The name as far as each line at which it could end, the likeliest first. `item` is the row of its price. */
  readingsFrom(name: Wording, row: ItemRow, item: ItemRow, place: Signs): Reading[] {
    const runOn = this.runOnOf(name, row);
    if (runOn === 'sure') return [];
    const look = this.lookOf(name);
    // A till cuts a long name off, so the line above a price is seldom its start.
    const isTillsLine = this.isSlip && row === item;
    const pro = { ...place.pro, counted: name.isCounted || name.isLabelled, fuel: look.isFuel };
    const contra = {
      ...place.contra,
      ...look.contra,
      afterFullLine: runOn === 'full' && !isTillsLine,
      afterLongLine: runOn === 'long' && !isTillsLine,
    };

    const readings: Reading[] = [];
    const wraps: Wrap[] = [];
    const count = (...reasons: Wrap['reason'][]): number =>
      wraps.filter(({ reason }) => reasons.includes(reason)).length;
    for (let wrap = this.wrapOf(name, row); ; wrap = this.wrapOf(wrap.rest, wrap.row)) {
      const reachesOtherItem = wrap?.row.kind === 'goods' && wrap.row !== item;
      if (reachesOtherItem && wrap!.reason === 'sure' && row.index > item.index) return readings;
      if (wraps.length + 1 === MOST_LINES || look.substance === 0 || reachesOtherItem) wrap = undefined;
      if (wrap?.reason !== 'sure') {
        const ending = {
          joinsUnderPrice: row === item && row.line.source === 'ocr' && count('long', 'full'),
          joinsOnSlip: this.isSlip && count('full', 'long', 'maker', 'aligned'),
          joinsOther: wraps.some((one) => !this.fitsName(one)),
          cutsFull: wrap?.reason === 'full',
          onlyMaker: wrap?.reason === 'maker' && wraps.length === 0,
          // A maker's name is short, but the whole is not.
          ...(count('maker') > 0 && { lessSubstance: 0, short: false }),
        };
        const reading = {
          parts: [name, ...wraps.map(({ rest }) => rest)],
          row,
          pro,
          contra: { ...contra, ...ending },
        };
        if (count('aligned') > 0) readings.push(reading);
        else readings.unshift(reading);
      }
      const isCompelling = wrap?.reason === 'sure' || wrap?.reason === 'full';
      if (!wrap || (count('aligned', 'maker') > 0 && !isCompelling)) return readings;
      wraps.push(wrap);
    }
  }

  /** A full line may well run on with figures, such as "3.7V 2000mAh". */
  private fitsName({ reason, rest }: Wrap): boolean {
    const { isName, substance } = this.lookOf(rest);
    return reason === 'sure' || isName || (reason === 'full' && substance === 0 && /\d.* /.test(rest.text));
  }
}
