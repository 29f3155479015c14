import { listOf } from '../languages';
import type { Cell, Line } from '../layout/lines';
import { patternOf, TERM_WORDS } from './lexicon';

/** A line, or its part in one column of small print. */
export interface Piece {
  cells: Cell[];
  line: Line;
  /** The line's place among those of the invoice. */
  index: number;
  text: string;
  folded: string;
}

const LINES_BEFORE = 2;
const LINES_AFTER = 4;
/** Two cells of this length side by side are columns of text, and no row of a table. */
const PROSE = 28;
const LONGEST_LINE = 2000;

let cue: RegExp | undefined;

function pieceOf(line: Line, index: number, cells: Cell[]): Piece {
  const start = cells[0]!.start;
  const end = Math.min(cells.at(-1)!.end, start + LONGEST_LINE);
  return { cells, line, index, text: line.text.slice(start, end), folded: line.folded.slice(start, end) };
}

function inColumns(lines: readonly Line[], first: number): Piece[][] {
  const gutters = lines.flatMap(({ cells }) =>
    cells.length === 2 && cells.every(({ text }) => text.length >= PROSE)
      ? cells[1]!.left - cells[1]!.size
      : [],
  );
  const gutter = gutters.length > 1 ? Math.min(...gutters) : Infinity;
  return [true, false].map((isLeft) =>
    lines.flatMap((line, at) => {
      const cells = line.cells.filter(({ left }) => left < gutter === isLeft);
      return cells.length > 0 ? pieceOf(line, first + at, cells) : [];
    }),
  );
}

/** The runs of lines that may state terms. Most receipts have none, and cost no more than this search. */
export function passagesOf(lines: readonly Line[]): Piece[][] {
  cue ??= patternOf(TERM_WORDS.flatMap(({ cues }) => listOf(cues)));
  const runs: { from: number; to: number }[] = [];
  lines.forEach(({ folded }, index) => {
    if (!cue!.test(folded)) return;
    const [from, to] = [Math.max(0, index - LINES_BEFORE), index + LINES_AFTER + 1];
    const last = runs.at(-1);
    if (last && from <= last.to) last.to = to;
    else runs.push({ from, to });
  });
  return runs
    .flatMap(({ from, to }) => inColumns(lines.slice(from, to), from))
    .filter((pieces) => pieces.length > 0);
}
