import type { PlacedText } from '../imaging/placement';

/** Text set in a grid like a typewriter's, so that what is read has a place on the page as shown. */
export interface TextSheet {
  rows: SheetRow[];
  /** In characters and rows, margins included. */
  width: number;
  height: number;
}

interface SheetRow {
  text: string;
  /** The line of the text that the row shows a part of, and where in it that part starts. */
  line: number;
  offset: number;
}

/** A character's cell, and the margin in cells. */
export const GRID = { cellWidth: 10, cellHeight: 22, fontSize: 16, marginColumns: 2, marginRows: 1 } as const;

const COLUMNS = { least: 48, most: 80 };
const ROWS = { least: 24, most: 400 };

function wrapped(text: string, line: number, columns: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let offset = 0;
  do {
    const part = text.slice(offset, offset + columns + 1);
    const length = part.length <= columns ? part.length : part.lastIndexOf(' ') + 1 || columns;
    rows.push({ text: part.slice(0, length), line, offset });
    offset += length;
  } while (offset < text.length);
  return rows;
}

/** Prose is wrapped, and the sheet is widened for tables. Rows past its height are read but not drawn. */
export function sheetOf(text: string): TextSheet {
  const lines = text.split('\n');
  const widestTable = lines.reduce(
    (most, line) => (/\S {2}/.test(line) ? Math.max(most, line.length) : most),
    0,
  );
  const columns = Math.min(COLUMNS.most, Math.max(COLUMNS.least, widestTable));
  const rows = lines.flatMap((line, index) => wrapped(line, index, columns));
  return {
    rows,
    width: columns + 2 * GRID.marginColumns,
    height: Math.min(ROWS.most, Math.max(ROWS.least, rows.length)) + 2 * GRID.marginRows,
  };
}

/** The reader gets each line whole, however the sheet wraps it. */
export function placeText(text: string): PlacedText {
  const { rows, width, height } = sheetOf(text);
  const { cellWidth, cellHeight, fontSize, marginColumns, marginRows } = GRID;
  const blocks = rows.map((row, index) => ({
    text: row.text,
    frame: {
      left: row.offset * cellWidth,
      top: row.line * cellHeight,
      width: row.text.length * cellWidth,
      height: fontSize,
    },
    shown: {
      left: marginColumns / width,
      top: Math.min(height - 1, index + marginRows) / height,
      width: row.text.length / width,
      height: 1 / height,
    },
  }));
  return { blocks: blocks.filter((block) => block.text.trim() !== ''), quarterTurns: 0, isExact: true };
}
