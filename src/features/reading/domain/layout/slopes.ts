import { quantile } from '../statistics';
import type { Piece } from './pieces';
import { runsOf } from './runs';
import { directionsOfTilt, steepnessOf, textHeightOf } from './tiltClues';

// Perspective and curled paper make the slope of the rows change down the page. The page is cut into bands,
// the pieces of each band vote for slopes, and the smoothest path through the votes wins.

const STEP = 0.005;
const STEEPEST = 0.5;
/** How far rows may slope beyond what the pieces themselves show. */
const LEEWAY = 0.1;
/** In line heights. The shape of a shorter piece says little about its slope. */
const SHORTEST_TELLING = 4;
const BAND_IN_LINES = 3;
const MOST_BANDS = 80;
const NEIGHBOURS = 16;
/** Two pieces on one row have centres this close, in line heights. */
const ROW_TOLERANCE = 0.4;

const VOTE = { alignedPair: 1, reportedSlope: 0.12, tallFrame: 0.1 };
const COST = { changePerStep: 0.22, tiltPerStep: 0.004 };

class Ballot {
  readonly bands: Float64Array[];
  private readonly reach: number;

  constructor(
    private readonly top: number,
    private readonly bandHeight: number,
    bandCount: number,
    steepest: number,
  ) {
    this.reach = Math.ceil(steepest / STEP);
    this.bands = Array.from({ length: bandCount }, () => new Float64Array(2 * this.reach + 1));
  }

  positionOf(y: number): number {
    return (y - this.top) / this.bandHeight;
  }

  vote(y: number, slope: number, spread: number, weight: number): void {
    const band = this.bands[Math.round(this.positionOf(y))];
    if (!band) return;
    const centre = slope / STEP + this.reach;
    const radius = Math.max(spread / STEP, 1);
    const last = Math.min(centre + radius, band.length - 1);
    for (let bin = Math.max(Math.ceil(centre - radius), 0); bin <= last; bin++) {
      band[bin]! += weight * (1 - Math.abs(bin - centre) / radius);
    }
  }

  /** One slope a band (Viterbi). */
  smoothestPath(): number[] {
    let carried: Float64Array | undefined;
    for (const band of this.bands) {
      for (let bin = 0; bin < band.length; bin++) {
        band[bin]! += (carried?.[bin] ?? 0) - COST.tiltPerStep * Math.abs(bin - this.reach);
      }
      carried = band.slice();
      for (let bin = 1; bin < band.length; bin++) {
        carried[bin] = Math.max(carried[bin]!, carried[bin - 1]! - COST.changePerStep);
      }
      for (let bin = band.length - 2; bin >= 0; bin--) {
        carried[bin] = Math.max(carried[bin]!, carried[bin + 1]! - COST.changePerStep);
      }
    }
    const path: number[] = [];
    for (const band of [...this.bands].reverse()) {
      const next = path.at(-1);
      const scores =
        next === undefined
          ? band
          : band.map((score, bin) => score - COST.changePerStep * Math.abs(bin - next));
      path.push(scores.indexOf(Math.max(...scores)));
    }
    return path.reverse().map((bin) => (bin - this.reach) * STEP);
  }
}

function voteByShape(ballot: Ballot, piece: Piece, textHeight: number, directions: number[]): void {
  const length = Math.min(piece.frame.width / textHeight, 20);
  if (length < SHORTEST_TELLING) return;
  const spread = 0.015 + 0.25 / length;
  if (piece.slope !== undefined)
    return ballot.vote(piece.y, piece.slope, spread, VOTE.reportedSlope * length);
  for (const sign of directions)
    ballot.vote(piece.y, sign * steepnessOf(piece, textHeight), spread, VOTE.tallFrame * length);
}

function voteByNeighbours(ballot: Ballot, piece: Piece, below: readonly Piece[], textHeight: number): void {
  for (const other of below) {
    const run = other.x - piece.x;
    if (Math.abs(run) < Math.max((piece.frame.width + other.frame.width) / 2.2, 3 * textHeight)) continue;
    const spread = (ROW_TOLERANCE * textHeight) / Math.abs(run);
    ballot.vote((piece.y + other.y) / 2, (other.y - piece.y) / run, spread, VOTE.alignedPair);
  }
}

/** Returns the slope of the rows at each height of the page. `words` run from top to bottom. */
export function findSlopes(words: readonly Piece[]): (y: number) => number {
  if (words.every(({ slope }) => slope === 0)) return () => 0;
  const pieces = runsOf(words);
  const [first, last] = [pieces[0]!, pieces.at(-1)!];
  const textHeight = textHeightOf(pieces);
  const directions = directionsOfTilt(pieces, textHeight);
  const bandHeight = Math.max(BAND_IN_LINES * textHeight, (last.y - first.y) / MOST_BANDS);
  const bandCount = Math.round((last.y - first.y) / bandHeight) + 1;
  const long = pieces.filter(({ frame }) => frame.width > SHORTEST_TELLING * textHeight);
  const steepest =
    quantile(
      long.map((piece) => steepnessOf(piece, textHeight)),
      0.9,
    ) + LEEWAY;
  const ballot = new Ballot(first.y, bandHeight, bandCount, Math.min(steepest, STEEPEST));

  pieces.forEach((piece, index) => {
    voteByShape(ballot, piece, textHeight, directions);
    voteByNeighbours(ballot, piece, pieces.slice(index + 1, index + 1 + NEIGHBOURS), textHeight);
  });

  const path = ballot.smoothestPath();
  return (y) => {
    const position = Math.min(Math.max(ballot.positionOf(y), 0), path.length - 1);
    const above = path[Math.floor(position)] ?? 0;
    return above + ((path[Math.ceil(position)] ?? above) - above) * (position % 1);
  };
}
