import { isUnderDescription } from './columns';
import type { ItemRow } from './itemRows';
import type { NameReader } from './NameReader';
import { gapAbove } from './surroundings';
import { LINE_PITCH } from './wrapping';

/** Details of the order as a whole. */
const OF_THE_ORDER =
  /^(?:shipping|delivery|status|tracking|lieferung|livraison|ref|seller|vendeur|verkaufer)/;
const COUNT = /(?:^|\t)(?:[x×] ?\d{1,2}|\d{1,2} ?[x×])(?:\t|$)/;

/** What shows that the row belongs to an item: its own words, a quantity, a size, a seller or a column. */
function markOf(row: ItemRow, reader: NameReader, opener?: ItemRow): string | undefined {
  const { names, wordings, line } = row;
  if (
    names.some((name) => name.isCounted || name.isLabelled || reader.lookOf(name).isFuel) ||
    COUNT.test(line.folded)
  )
    return 'name';
  const columns = opener?.columns;
  if (
    columns &&
    /\t.{0,5}\d|^\d+\t/.test(line.text) &&
    names.some(({ cell }) => isUnderDescription(cell, columns))
  )
    return 'name';
  return wordings.find(
    ({ use, words }) => use === 'note' || (use === 'detail' && !OF_THE_ORDER.test(words[0]!)),
  )?.words[0];
}

function blocksOf(rows: readonly ItemRow[]): ItemRow[][] {
  const blocks: ItemRow[][] = [];
  for (const row of rows) {
    const before = rows[row.index - 1];
    const startsBlock =
      !before || gapAbove(row) > LINE_PITCH || ['head', 'advert', 'subtotal', 'total'].includes(row.kind);
    if (startsBlock) blocks.push([]);
    blocks.at(-1)!.push(row);
  }
  return blocks;
}

/** One row for each item that has no price. The `introduced` only follow a heading or a delivery date. */
export function unpricedRows(reader: NameReader): { marked: ItemRow[]; introduced: ItemRow[] } {
  const [marked, introduced]: [ItemRow[], ItemRow[]] = [[], []];
  let opener: ItemRow | undefined;
  for (const block of blocksOf(reader.rows)) {
    if (block[0]!.kind !== 'text') opener = block[0]!.kind === 'goods' ? opener : block[0];
    if (opener?.kind === 'advert' || block.some(({ kind }) => kind === 'goods')) continue;
    const texts = block.filter(({ kind }) => kind === 'text');
    const marks = texts.map((row) => markOf(row, reader, opener));
    // Each item of a block has the same details, so the first of them counts the items.
    const first = marks.includes('name') ? 'name' : marks.find(Boolean);
    for (const [place, row] of texts.entries()) {
      const before = reader.rows[row.index - 1];
      const isIntroduced = before?.kind === 'head' || before?.wordings[0]?.use === 'status';
      if (first && marks[place] === first) marked.push(row);
      else if (!first && isIntroduced && row.names.some((name) => reader.lookOf(name).isName))
        introduced.push(row);
    }
  }
  return { marked, introduced };
}
