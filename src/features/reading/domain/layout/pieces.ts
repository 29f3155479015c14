import type { Frame, TextBlock } from '../TextReader';
import { matchesIn } from '../tokens/letters';

/** Text on one baseline with no wide gap inside. `y` is its middle. */
export interface Piece {
  text: string;
  frame: Frame;
  y: number;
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

function cut({ text, frame, confidence }: TextBlock): Piece[] {
  const lines = tidy(text).split('\n');
  const height = frame.height / lines.length;
  const characterWidth = frame.width / lines.reduce((longest, line) => Math.max(longest, line.length), 1);

  return lines.flatMap((line, index) =>
    matchesIn(line, RUN).map((run) => {
      const width = run[0].length * characterWidth;
      const [left, top] = [frame.left + run.index * characterWidth, frame.top + index * height];
      return {
        text: run[0].slice(0, LONGEST_PIECE),
        frame: { left, top, width, height },
        y: top + height / 2,
        confidence,
      };
    }),
  );
}

/** Undoes the engine's grouping. The pieces come from top to bottom, whatever the order of the blocks. */
export function piecesOf(blocks: readonly TextBlock[]): Piece[] {
  return blocks
    .filter((block) => isDrawable(block.frame))
    .flatMap(cut)
    .sort((a, b) => a.y - b.y || a.frame.left - b.frame.left);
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
