import type { TextLayer, TextRun } from '@/src/infrastructure/pdf/PdfFile';

import { gapBetween, withoutDoubling, withoutLetterSpacing } from './letterSpacing';
import { cornersOf, fractionsOf, quarterTurnsFor, turned } from './placement';
import type { PlacedBlock, PlacedText } from './placement';

// In font sizes.
const ASCENT = 0.8;
const SAME_BASELINE = 0.2;
const WORD_GAP = 0.12;
const COLUMN_GAP = 0.7;
const OVERPRINT = { least: 0.1, most: 1.2 };

const QUARTER = Math.PI / 2;
const MAX_SLANT = 0.2;

/** PDFs place words, and often single letters, one by one; and they print twice for a bold look. */
function joinNeighbours(runs: readonly TextRun[]): TextRun[] {
  const baselines: TextRun[][] = [];
  for (const run of [...runs].sort((a, b) => a.y - b.y)) {
    const first = baselines.at(-1)?.[0];
    if (first && run.y - first.y < SAME_BASELINE * run.fontSize) baselines.at(-1)?.push(run);
    else baselines.push([run]);
  }
  return baselines.flatMap((baseline) => {
    const phrases: TextRun[] = [];
    let previous: TextRun | undefined;
    for (const run of withoutLetterSpacing(baseline.sort((a, b) => a.x - b.x).map(withoutDoubling))) {
      if (previous?.text === run.text && run.x - previous.x < 0.3 * Math.min(run.length, run.fontSize))
        continue;
      previous = run;
      const phrase = phrases.at(-1);
      const gap = phrase ? gapBetween(phrase, run) : Infinity;
      // Where each letter is printed twice, a run begins with the second print of the letter before it.
      if (phrase?.text.endsWith(run.text.charAt(0)) && -gap > OVERPRINT.least && -gap < OVERPRINT.most) {
        phrase.text += run.text.slice(1).replace(/(.)\1/g, '$1');
        phrase.length = run.x + run.length - phrase.x;
      } else if (
        phrase &&
        Math.abs(gap) < COLUMN_GAP &&
        Math.abs(phrase.fontSize / run.fontSize - 1) < 0.35
      ) {
        phrase.text += (gap > WORD_GAP ? ' ' : '') + run.text;
        phrase.length = run.x + run.length - phrase.x;
      } else phrases.push({ ...run });
    }
    return phrases;
  });
}

function blocksRunningAt(quarterTurns: number, layer: TextLayer): PlacedBlock[] {
  const angle = quarterTurns * QUARTER;
  const corners = cornersOf({ left: 0, top: 0, ...layer }).map((corner) => turned(corner, angle));
  const [left, top] = [Math.min(...corners.map(({ x }) => x)), Math.min(...corners.map(({ y }) => y))];
  const upright = layer.runs
    .filter((run) => Math.cos(run.angle + angle) > Math.cos(MAX_SLANT))
    .map((run) => ({ ...run, ...turned(run, angle) }));
  return joinNeighbours(upright).map(({ text, x, y, length, fontSize }) => {
    const frame = { left: x, top: y - ASCENT * fontSize, width: length, height: fontSize };
    return {
      text: text.normalize('NFC').replace(/\s+/g, ' ').trim(),
      frame: { ...frame, left: frame.left - left, top: frame.top - top },
      shown: fractionsOf(
        cornersOf(frame).map((corner) => turned(corner, -angle)),
        layer,
      ),
    };
  });
}

/**
 * Sets a text layer upright. Text that runs along a margin, often the seller's legal line, follows below
 * the page. Diagonal text is a watermark and is left out.
 */
export function placeTextLayer(layer: TextLayer): PlacedText {
  const letters = [0, 0, 0, 0];
  for (const { angle, text } of layer.runs) letters[quarterTurnsFor(angle)]! += text.length;
  const quarterTurns = letters.indexOf(Math.max(...letters));
  const blocks = blocksRunningAt(quarterTurns, layer);
  const inMargins = letters.flatMap((count, turns) =>
    count > 0 && turns !== quarterTurns ? blocksRunningAt(turns, layer) : [],
  );
  let top = quarterTurns % 2 === 0 ? layer.height : layer.width;
  for (const block of inMargins) {
    blocks.push({ ...block, frame: { ...block.frame, left: 0, top } });
    top += 1.5 * block.frame.height;
  }
  return { blocks, quarterTurns, isExact: true };
}
