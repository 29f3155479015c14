import { highest, quantile } from '../statistics';
import type { Frame, TextBlock, TextSource } from '../TextReader';
import { enclosing, piecesOf, type Piece } from './pieces';

/** Words that stand together on a row. Measures are in the page's usual line height. */
export interface Box {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  /** Only where the engine reports one. */
  confidence?: number;
  /** Where it stands on the page as given. */
  frame: Frame;
}

// In heights of the text at hand.
const ROW_SPREAD = 0.62;
const SAME_BASELINE = 0.2;
const WORD_GAP = 0.12;
const COLUMN_GAP = 0.95;
const LETTER_SPACING = 2.5;

function measure(pieces: readonly Piece[]): Box[] {
  const unit = quantile(
    pieces.map(({ frame }) => frame.height),
    0.5,
  );
  return pieces.map(({ text, frame, y, confidence }) => ({
    text,
    left: frame.left / unit,
    right: (frame.left + frame.width) / unit,
    y: y / unit,
    size: frame.height / unit,
    confidence,
    frame,
  }));
}

const fromLeft = (boxes: readonly Box[]): Box[] => [...boxes].sort((a, b) => a.left - b.left);

function isOneRow(boxes: readonly Box[]): boolean {
  const spread =
    (boxes.at(-1)!.y - boxes[0]!.y) /
    quantile(
      boxes.map(({ size }) => size),
      0.75,
    );
  if (!(spread > SAME_BASELINE)) return true;
  if (spread > ROW_SPREAD) return false;
  return fromLeft(boxes).every(
    (box, index, row) => box.left > (row[index - 1]?.right ?? -Infinity) - box.size,
  );
}

/** Halves the boxes at their widest vertical gap until each part is a row. */
function splitIntoRows(boxes: readonly Box[], rows: Box[][] = []): Box[][] {
  if (boxes.length === 1 || isOneRow(boxes)) {
    rows.push(fromLeft(boxes));
    return rows;
  }
  // Any gap that no row can span will do, and the one nearest the middle keeps the work small.
  const merit = (index: number): number =>
    index === 0
      ? -Infinity
      : Math.min(boxes[index]!.y - boxes[index - 1]!.y, ROW_SPREAD * 1.5) -
        (0.01 * Math.abs(index - boxes.length / 2)) / boxes.length;
  const cut = highest(boxes.keys(), merit) ?? 1;
  splitIntoRows(boxes.slice(0, cut), rows);
  return splitIntoRows(boxes.slice(cut), rows);
}

function joinWords(row: readonly Box[], source: TextSource): Box[] {
  const cells: Box[] = [];
  row.forEach((box, index) => {
    const cell = cells.at(-1);
    const previous = row[index - 1];
    if (!cell || !previous) return cells.push(box);
    const gap = (box.left - cell.right) / Math.min(box.size, previous.size);
    const isLetterSpaced = /^[A-Z]{2}$/.test(previous.text + box.text);
    if (gap > (isLetterSpaced ? LETTER_SPACING : COLUMN_GAP)) return cells.push(box);
    // PDFs break words where the kerning changes; boxes from OCR overlap between whole words.
    const space = Math.abs(gap) < WORD_GAP && source === 'exact' ? '' : ' ';
    cells[cells.length - 1] = {
      ...cell,
      text: cell.text + space + box.text,
      right: Math.max(cell.right, box.right),
      size: box.text.length > cell.text.length ? box.size : cell.size,
      confidence: cell.confidence && Math.min(cell.confidence, box.confidence ?? 1),
      frame: enclosing(cell.frame, box.frame),
    };
  });
  return cells;
}

/** A page's rows from top to bottom, each with its cells from left to right. */
export function rebuildRows(blocks: readonly TextBlock[], source: TextSource): Box[][] {
  const boxes = measure(piecesOf(blocks));
  return boxes.length > 0 ? splitIntoRows(boxes).map((row) => joinWords(row, source)) : [];
}
