import { enclosing, type Piece } from './pieces';

/** How many pieces up or down the page a word's neighbour can be. */
const SEARCHED = 30;

function follows(word: Piece, next: Piece): boolean {
  const height = Math.min(word.frame.height, next.frame.height);
  const gap = next.frame.left - word.frame.left - word.frame.width;
  return next.x > word.x && Math.abs(gap) < height && Math.abs(next.y - word.y) < height / 2;
}

function runFrom(first: Piece, last: Piece): Piece {
  if (first === last) return first;
  const frame = enclosing(first.frame, last.frame);
  const slope = first.slope ?? (last.y - first.y) / (last.x - first.x);
  const x = frame.left + frame.width / 2;
  return { ...first, frame, x, y: first.y + slope * (x - first.x), slope };
}

/** Strings neighbouring words together, which shows their slope. The text of a run is that of its first word. */
export function runsOf(pieces: readonly Piece[]): Piece[] {
  const successors = new Map<Piece, Piece>();
  pieces.forEach((piece, index) => {
    const near = pieces.slice(Math.max(index - SEARCHED, 0), index + SEARCHED);
    const next = near.find(
      (other) => Math.abs(other.y - piece.y) < piece.frame.height && follows(piece, other),
    );
    if (next) successors.set(piece, next);
  });
  const inner = new Set(successors.values());
  return pieces
    .filter((piece) => !inner.has(piece))
    .map((first) => {
      let last = first;
      for (let next = successors.get(last); next; next = successors.get(last)) last = next;
      return runFrom(first, last);
    })
    .sort((a, b) => a.y - b.y || a.x - b.x);
}
