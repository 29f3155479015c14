import type { CalendarDate } from '@/src/utils/calendar';

import { dateReader, likelyDays } from '../fields/dateOrder';
import type { Goods } from '../items/readGoods';
import type { Sheet } from '../Sheet';
import { grouped } from '../statistics';
import type { Finding } from '../TextReader';
import { deliveryDateOf } from './delivery';
import { listingOf, ownersIn, type ItemRows } from './itemRows';
import { passagesOf } from './passages';
import type { Calendar } from './periods';
import { returnDaysOf } from './returns';
import { fitOf, subjectOf, type Fit, type Subject } from './scope';
import { sentencesOf } from './sentences';
import { lineOf, statementsOf, type Statement } from './statements';
import { has } from './tokens';
import { coversAmong, warrantyOf, type Cover } from './warranty';

export interface Terms {
  warrantyMonths?: Finding<number>;
  returnDays?: Finding<number>;
  /** For each item, the months of its own warranty, or null where the receipt's holds. */
  itemWarranties: (number | null)[];
  /** Only one that is later than the purchase. */
  deliveryDate?: CalendarDate;
}

/** With more items than this, each is checked against its own rows alone, so that the work stays linear. */
const MOST_NAMED_ITEMS = 30;

function calendarOf({ lines, country }: Sheet, purchase?: Finding<CalendarDate>): Calendar {
  let read: ReturnType<typeof dateReader> | undefined;
  return {
    purchase: purchase?.value,
    isInDoubt: purchase?.doubtful ?? false,
    daysOf(date) {
      read ??= dateReader(
        lines.flatMap(({ dates }) => dates),
        country,
      );
      return likelyDays(read(date));
    },
  };
}

/** A statement under an item is about that item, unless its words say otherwise. */
function fitByPlace(statement: Statement, byWords: Fit, isUnderIt: boolean): Fit {
  const { period, grants, sentence, topics } = statement;
  if (isUnderIt) return byWords === 'general' || (period && byWords !== 'other') ? 'names' : byWords;
  const isItemsOwnLine = sentence.isPriced && !has(topics, 'plan');
  if (byWords === 'names' && !isItemsOwnLine) return byWords;
  // Shops print the order's one return period under whichever item comes last.
  return grants === 'return' && period ? 'unknown' : 'other';
}

/** The warranty and the return period that hold for this buyer and this product with no further step. */
export function readTerms(sheet: Sheet, goods: Goods, purchaseDate?: Finding<CalendarDate>): Terms {
  const calendar = calendarOf(sheet, purchaseDate);
  const deliveryDate = deliveryDateOf(sheet.lines, calendar);
  const passages = passagesOf(sheet.lines);
  if (passages.length === 0) return { itemWarranties: goods.items.map(() => null), deliveryDate };

  const listing = listingOf(sheet, goods.items);
  const statements = passages.flatMap((passage) =>
    statementsOf(sentencesOf(passage, listing.isPriced, calendar.purchase)),
  );
  const covers = coversAmong(statements, calendar, listing.isPaid);
  const ownerOf = ownersIn(listing, [
    ...statements.filter(({ topics }) => has(topics, 'plan')),
    ...covers.flatMap(({ statement, isPlan }) => (isPlan ? statement : [])),
  ]);
  // A policy that mentions reduced goods does not make the item above it one.
  const policyLines = new Set(
    statements.filter(({ grants, sentence }) => grants === 'return' && !sentence.isPriced).map(lineOf),
  );

  function fitTo(rows: ItemRows | undefined): (statement: Statement) => Fit {
    let subject: Subject | undefined;
    return (statement) => {
      subject ??= subjectOf(
        rows?.item.name ?? '',
        rows
          ? sheet.lines
              .slice(rows.from, rows.to)
              .filter((_, at) => at === 0 || !policyLines.has(rows.from + at))
          : [],
      );
      const byWords = fitOf(statement, subject);
      const owner = has(statement.tokens, 'all') ? undefined : ownerOf(statement);
      return owner ? fitByPlace(statement, byWords, owner === rows) : byWords;
    };
  }

  // Makers in German- and French-speaking Europe usually match the two statutory years.
  const assumedMonths = sheet.language?.code === 'en' ? 12 : 24;
  const product = listing.rows.find(({ item }) => item === goods.productItem);
  const warrantyMonths = warrantyOf(covers, fitTo(product), assumedMonths);
  const ownCovers = grouped(covers, ({ statement }: Cover) => ownerOf(statement));

  function warrantyOfItem(rows: ItemRows): number | null {
    const own = ownCovers.get(rows) ?? [];
    const among =
      listing.rows.length > MOST_NAMED_ITEMS
        ? own
        : [...own, ...(ownCovers.get(undefined) ?? []).slice(0, MOST_NAMED_ITEMS)];
    const found = rows === product ? undefined : warrantyOf(among, fitTo(rows), assumedMonths);
    const isItsOwn = found && found.value !== warrantyMonths?.value && (own.length > 0 || !found.doubtful);
    return isItsOwn ? found.value : null;
  }

  return {
    warrantyMonths,
    returnDays: returnDaysOf(statements, fitTo(product), calendar),
    itemWarranties: listing.rows.map(warrantyOfItem),
    deliveryDate,
  };
}
