import { closesWithTotal, daysOf, readPage } from '../invoices';
import { linesOf, type Line } from '../layout/lines';
import { plays } from '../sums/entries';
import type { TextBlock, TextPage } from '../TextReader';

/** A name, an item, a total and their prices. */
const LEAST_BLOCKS = 6;
/** A table has a gap between each two columns, and only the widest are worth a look. */
const MOST_GAPS = 3;

type Sides = [left: TextBlock[], right: TextBlock[]];

/** The ways to cut the page from top to bottom without touching any text, the widest gap first. */
function cutsThrough(blocks: readonly TextBlock[]): Sides[] {
  const fromLeft = [...blocks].sort((a, b) => a.frame.left - b.frame.left);
  const gaps: { at: number; width: number }[] = [];
  let reach = -Infinity;
  fromLeft.forEach(({ frame }, at) => {
    if (frame.left > reach && at >= LEAST_BLOCKS && fromLeft.length - at >= LEAST_BLOCKS)
      gaps.push({ at, width: frame.left - reach });
    reach = Math.max(reach, frame.left + frame.width);
  });
  return gaps
    .sort((a, b) => b.width - a.width)
    .slice(0, MOST_GAPS)
    .map(({ at }) => [fromLeft.slice(0, at), fromLeft.slice(at)]);
}

/** A column of an invoice may have a total too, but the date and the payment are printed once. */
function isSlip(lines: Line[]): boolean {
  const page = readPage(lines);
  const isDated = daysOf(page).length > 0;
  const isPaid = page.entries.some((entry) => plays(entry, 'cash', 'card', 'change'));
  if (closesWithTotal(page)) return isDated || isPaid;
  return isDated && (isPaid || page.total?.doubtful === false);
}

/** The rows of each slip that lies on the page, from left to right. Most pages are one. */
export function slipsOn(page: TextPage, index: number): Line[][] {
  for (const sides of cutsThrough(page.blocks)) {
    const parts = sides.map((blocks) => ({ ...page, blocks }));
    if (parts.every((part) => isSlip(linesOf(part, index))))
      return parts.flatMap((part) => slipsOn(part, index));
  }
  return [linesOf(page, index)];
}
