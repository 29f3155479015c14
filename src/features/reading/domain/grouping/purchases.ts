import { UNIQUE_NUMBER_LENGTH } from '../invoices';
import { sum } from '../statistics';
import { agreementOf, overlaps, type Agreement } from './agreement';
import type { FileTraits } from './traits';

// Files are apart unless something on them says otherwise: a wrong join hides a receipt, and a wrong split only
// shows one too many.

/** The files of one purchase, in the order of their pages. */
type Files = readonly FileTraits[];

/** Which purchase a file joins, and where among its files. */
export interface Placement {
  purchase: number;
  position: number;
}

const isUnique = (number?: string): boolean => (number?.length ?? 0) >= UNIQUE_NUMBER_LENGTH;
const hasNumber = ({ invoice, order, ticket }: FileTraits): boolean => Boolean(invoice ?? order ?? ticket);
const isOtherMoment = ({ day, time }: Agreement): boolean => day === false || time === false;

/** The same invoice or order. A credit note joins what it corrects. */
function sharesNumber(files: Files, file: FileTraits, same: Agreement): boolean {
  if (same.invoice === false && ![file, ...files].some(({ isCreditNote }) => isCreditNote)) return false;
  const isUniquelyNamed = (same.invoice && isUnique(file.invoice)) || (same.order && isUnique(file.order));
  if (!isUniquelyNamed) return Boolean(same.invoice && same.shop && same.day && same.total !== false);
  if (same.amount || [file, ...files].some(({ continues, isCreditNote }) => continues || isCreditNote))
    return true;
  // Some tills print a number that never changes where others print the invoice's.
  return !isOtherMoment(same) && (same.total !== false || Boolean(same.invoice && same.shop && !same.time));
}

/** A second shot of a slip, or the card slip or points statement that came with it. */
function isSameVisit(files: Files, file: FileTraits, same: Agreement): boolean {
  if (isOtherMoment(same) || same.total === false) return false;
  if (!same.day) return Boolean(same.shop && same.ticket && isUnique(file.ticket));
  const both = [file, ...files];
  if (same.amount && both.some(({ isCardSlip, goods }) => isCardSlip && goods === 0))
    return Boolean(same.time || same.shop);
  if (same.shop && same.minute && same.total === undefined && both.some(({ isClosed }) => isClosed))
    return true;
  if (!same.amount || [same.invoice, same.ticket, same.order].includes(false)) return false;
  return Boolean(same.minute ?? same.ticket);
}

/** Terms of sale, or a slip's tail: nothing on it is a purchase of its own. */
function isAppendix(file: FileTraits, same: Agreement): boolean {
  if (file.isClosed || hasNumber(file) || file.times.length > 0) return false;
  const isUndated = file.days.length === 0;
  return file.isProse ? isUndated || Boolean(same.day) : isUndated && file.goods === 0 && Boolean(same.shop);
}

/** Whether `file` reads as the page after `files`. */
function follows(files: Files, file: FileTraits, same: Agreement): boolean {
  if (same.invoice === false || same.order === false || file.page === 1) return false;
  const { announcesMore } = files.at(-1)!;
  if (file.continues) {
    const isTaken = files.some(({ page }) => page && page === file.page);
    return !isTaken && (announcesMore || same.total !== false);
  }
  if (isAppendix(file, same)) return true;
  if (announcesMore && !hasNumber(file) && (same.shop ?? same.day)) return true;

  // What is left is the end of something that has no total yet.
  if (!file.isClosed || files.some(({ isClosed }) => isClosed)) return false;
  const goodsAbove = sum(files.map(({ goods }) => goods));
  return goodsAbove > 0 && !isOtherMoment(same) && goodsAbove + file.goods === file.amount;
}

/** Where the page numbers put it, and else at the end. */
function positionByPage(files: Files, file: FileTraits): number {
  const rank = ({ page, continues, isCreditNote, isProse }: FileTraits): number =>
    isCreditNote ? Infinity : (page ?? (continues || isProse ? Number.MAX_SAFE_INTEGER : 1));
  const later = files.findIndex((other) => rank(other) > rank(file));
  return later < 0 ? files.length : later;
}

/** For a file that was picked right after one of `files`. Some pickers hand over the newest photo first. */
function positionBeside(files: Files, file: FileTraits): number | undefined {
  const same = agreementOf(files, file);
  const [first, last] = [files[0]!, files.at(-1)!];
  // Slips of one shop share their small print, and sometimes their items.
  const isOtherVisit =
    same.total === false ? isOtherMoment(same) || same.ticket === false : same.total && isOtherMoment(same);
  if (!isOtherVisit && overlaps(last, file)) return files.length;
  if (!isOtherVisit && overlaps(file, first)) return 0;
  if (follows(files, file, same)) return positionByPage(files, file);
  return (first.continues || !file.isClosed) && follows([file], first, same) ? 0 : undefined;
}

/**
 * The purchase that a file belongs to, or undefined for a new one. `latest` is the purchase of the file that was
 * picked before it: only there does a page join without a number or a moment in common.
 */
export function placeFile(
  purchases: readonly Files[],
  file: FileTraits,
  latest: number,
): Placement | undefined {
  const beside = purchases[latest]?.length ? positionBeside(purchases[latest], file) : undefined;
  const named = purchases.findLastIndex((files) => {
    const same = agreementOf(files, file);
    return sharesNumber(files, file, same) || isSameVisit(files, file, same);
  });
  if (named >= 0 && (named !== latest || beside === undefined))
    return { purchase: named, position: positionByPage(purchases[named]!, file) };
  return beside === undefined ? undefined : { purchase: latest, position: beside };
}

/** Files in the order of picking, as purchases. */
export function groupIntoPurchases<File>(
  files: readonly File[],
  traitsOf: (file: File) => FileTraits,
): File[][] {
  const purchases: File[][] = [];
  let latest = -1;
  for (const file of files) {
    const place = placeFile(
      purchases.map((purchase) => purchase.map(traitsOf)),
      traitsOf(file),
      latest,
    );
    if (place) purchases[place.purchase]!.splice(place.position, 0, file);
    latest = place?.purchase ?? purchases.push([file]) - 1;
  }
  return purchases;
}
