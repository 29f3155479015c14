import type { Frame, TextBlock } from '../TextReader';
import { matchesIn } from '../tokens/letters';

/** Text on one baseline with no wide gap inside. `x` and `y` are its centre. */
export interface Piece {
  text: string;
  frame: Frame;
  x: number;
  y: number;
  slope?: number;
  confidence?: number;
}

/** Prose is cut to this length, which keeps every pattern's work on a line bounded. */
const LONGEST_PIECE = 600;
const RUN = /\S+(?: \S+)*/g;

function tidy(text: string): string {
  if (!/[^ -~\n]|\.{4}/.test(text)) return text;
  return text
    .replace(/[™®\0-\x08\u00ad\u200b-\u200f\ufeff]/g, '')
    .replace(/[’‘´`]/g, "'")
    .normalize('NFKC')
    .replace(/[‐‑‒−]/g, '-')
    .replace(/\t|\.{4,}/g, (leader) => ' '.repeat(leader.length + 1));
}

function isDrawable({ left, top, width, height }: Frame): boolean {
  return [left, top, width, height].every((measure) => Math.abs(measure) < 1e9) && width > 0 && height > 1e-9;
}

function cut({ text, frame, slope: reported, confidence }: TextBlock): Piece[] {
  const slope = Math.abs(reported ?? NaN) < 1 ? reported : undefined;
  const lines = tidy(text).split('\n');
  const drop = Math.min(Math.abs(slope ?? 0) * frame.width, frame.height * 0.9);
  const lineHeight = (frame.height - drop) / lines.length;
  const characterWidth = frame.width / lines.reduce((longest, line) => Math.max(longest, line.length), 1);

  return lines.flatMap((line, index) =>
    matchesIn(line, RUN).map((run) => {
      const width = run[0].length * characterWidth;
      const left = frame.left + run.index * characterWidth;
      const x = left + width / 2;
      const y =
        frame.top + drop / 2 + (index + 0.5) * lineHeight + (slope ?? 0) * (x - frame.left - frame.width / 2);
      const height = lineHeight + (drop && (drop * width) / frame.width);
      const bounds = { left, top: y - height / 2, width, height };
      return { text: run[0].slice(0, LONGEST_PIECE), frame: bounds, x, y, slope, confidence };
    }),
  );
}

/** Undoes the engine's grouping. The pieces come from top to bottom, whatever the order of the blocks. */
export function piecesOf(blocks: readonly TextBlock[]): Piece[] {
  return blocks
    .filter((block) => isDrawable(block.frame))
    .flatMap(cut)
    .sort((a, b) => a.y - b.y || a.x - b.x);
}

export function enclosing(a: Frame, b: Frame): Frame {
  const left = Math.min(a.left, b.left);
  const top = Math.min(a.top, b.top);
  return {
    left,
    top,
    width: Math.max(a.left + a.width, b.left + b.width) - left,
    height: Math.max(a.top + a.height, b.top + b.height) - top,
  };
}
