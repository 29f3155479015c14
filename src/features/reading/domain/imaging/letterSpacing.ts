import type { TextRun } from '@/src/infrastructure/pdf/PdfFile';

import { quantile } from '../statistics';

// In font sizes.
const TIGHT = 0.12;
const WIDEST_LETTER_GAP = 1.2;
const WIDEST_WORD_GAP = 2.2;
/** A letter of a run that is narrower than this on average was printed on top of its twin. */
const HALF_A_LETTER = 0.36;

const FEWEST_LETTERS = 4;
const SPACED = /^\S(?: \S)*$/;

export const gapBetween = (left: TextRun, right: TextRun): number =>
  (right.x - left.x - left.length) / right.fontSize;

/** "SSuummmmee" in the width of "Summe". */
export function withoutDoubling(run: TextRun): TextRun {
  const isDoubled =
    /^(?:(\S)\1| ){3,}$/.test(run.text) && run.length < HALF_A_LETTER * run.fontWidth * run.text.length;
  return isDoubled ? { ...run, text: run.text.replace(/(.)\1/g, '$1') } : run;
}

/** pdf.js puts spaces between letters that stand a little apart, and starts a new run at a wider gap. */
function closedUp(runs: readonly TextRun[]): readonly TextRun[] {
  const letters = runs.map(({ text }) => text.replace(/ /g, ''));
  const gaps = runs.slice(1).map((run, at) => gapBetween(runs[at]!, run));
  const hasSpacedWords = runs.some(({ text }) => text.length > 1);
  const letterGap = hasSpacedWords ? 0 : quantile(gaps, 0.4);
  const isSpaced = hasSpacedWords || (letterGap > TIGHT && letterGap < WIDEST_LETTER_GAP);
  // "2 x 3" and a row of single figures are no word.
  const all = letters.join('');
  if (!isSpaced || all.length < FEWEST_LETTERS || !/[A-Za-zÀ-ÿ]{3}|\d[.,]\d\d/.test(all)) return runs;

  const [first, last] = [runs[0]!, runs.at(-1)!];
  const text = letters.map((part, at) =>
    at > 0 && gaps[at - 1]! > 1.25 * letterGap + TIGHT ? ` ${part}` : part,
  );
  return [{ ...first, text: text.join(''), length: last.x + last.length - first.x }];
}

/** Turns "T O T A L" into "TOTAL" among the runs of one baseline, which are sorted from left to right. */
export function withoutLetterSpacing(runs: readonly TextRun[]): TextRun[] {
  const groups: TextRun[][] = [];
  runs.forEach((run, at) => {
    const before = runs[at - 1];
    const goesOn =
      before &&
      SPACED.test(before.text) &&
      SPACED.test(run.text) &&
      gapBetween(before, run) < WIDEST_WORD_GAP;
    if (goesOn && gapBetween(before, run) > -TIGHT) groups.at(-1)!.push(run);
    else groups.push([run]);
  });
  return groups.flatMap((group) =>
    SPACED.test(group[0]!.text) && (group.length > 1 || group[0]!.text.length > 1) ? closedUp(group) : group,
  );
}
