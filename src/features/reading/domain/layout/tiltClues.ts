import { quantile } from '../statistics';
import type { Piece } from './pieces';

// What upright frames alone tell about a tilt, for engines that report no slope.

const SEARCHED = 6;
const LEAST_LEAN = 0.01;

const typical = (pieces: readonly Piece[], measure: (piece: Piece) => number): number =>
  quantile(pieces.map(measure), 0.5);
const widthOf = ({ frame }: Piece): number => frame.width;
const heightOf = ({ frame }: Piece): number => frame.height;

/** A tilted frame grows in height with its width. What is left at no width is the height of the text. */
export function textHeightOf(pieces: readonly Piece[]): number {
  const byWidth = [...pieces].sort((a, b) => widthOf(a) - widthOf(b));
  const third = Math.ceil(pieces.length / 3);
  const [narrow, wide] = [byWidth.slice(0, third), byWidth.slice(-third)];
  const widening = typical(wide, widthOf) - typical(narrow, widthOf);
  const growth =
    widening > 0 ? Math.max(typical(wide, heightOf) - typical(narrow, heightOf), 0) / widening : 0;
  const height = typical(pieces, ({ frame, slope = growth }) => frame.height - Math.abs(slope) * frame.width);
  return Math.max(height, typical(narrow, heightOf) / 3);
}

/** A frame's surplus height tells how steep its text is, but not which way. */
export function steepnessOf({ frame, slope }: Piece, textHeight: number): number {
  return Math.abs(slope ?? Math.max(frame.height - textHeight, 0) / frame.width);
}

/** The left margin leans as the rows do. An upright one allows both ways, since perspective can tilt the rows alone. */
export function directionsOfTilt(pieces: readonly Piece[], textHeight: number): number[] {
  const leans = pieces.flatMap(({ frame, y }, index) => {
    const below = pieces
      .slice(index + 1, index + 1 + SEARCHED)
      .find(
        (other) => other.y - y > textHeight / 2 && Math.abs(other.frame.left - frame.left) < textHeight / 2,
      );
    return below ? [(frame.left - below.frame.left) / (below.y - y)] : [];
  });
  if (quantile(leans, 0.3) > LEAST_LEAN) return [1];
  return quantile(leans, 0.7) < -LEAST_LEAN ? [-1] : [-1, 1];
}
