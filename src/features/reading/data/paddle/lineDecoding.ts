import type { LineReading } from './networks';

/** One character, and the steps along the line at which the network saw it. */
export interface Glyph {
  character: string;
  step: number;
  certainty: number;
}

/** On worn print the network leaves a character out more often than it invents one. */
const BLANK_WEIGHT = 0.45;

/** Undoes CTC: takes each step's likeliest entry, and drops repeats and the blank, which is entry 0. */
export function glyphsOf(scores: Float32Array, alphabet: readonly string[]): Glyph[] {
  const steps = Array.from({ length: scores.length / alphabet.length }, (_, step) => {
    const row = scores.subarray(step * alphabet.length, (step + 1) * alphabet.length);
    const certainty = Math.max(...row.subarray(1));
    return { entry: row.indexOf(certainty, 1), certainty, blank: row[0]! };
  });
  const clear = steps.map(({ entry, certainty, blank }) => (certainty > blank ? entry : 0));
  const glyphs: Glyph[] = [];
  let previous = 0;
  steps.forEach(({ entry, certainty, blank }, step) => {
    // Beside the same character, a blank may be all that parts a double letter.
    const standsAlone = clear[step - 1] !== entry && clear[step + 1] !== entry;
    const best = certainty > (standsAlone ? BLANK_WEIGHT : 1) * blank ? entry : 0;
    const last = glyphs.at(-1);
    if (best !== 0 && best !== previous) glyphs.push({ character: alphabet[best]!, step, certainty });
    else if (best !== 0 && last && certainty > last.certainty) Object.assign(last, { step, certainty });
    previous = best;
  });
  return glyphs;
}

/** The network's habitual slips, where the neighbouring letters leave no doubt. */
const SLIPS: [RegExp, string][] = [
  // It sees the stems of a ü as i or ii, and a true ï follows a vowel.
  [/(^|[^aou])i?ïi?/g, '$1ü'],
  [/\b([A-Za-z][a-zà-ÿ]+)1(?=[a-zà-ÿ]{2}|[a-zà-ÿ]\b)/g, '$1l'],
  [/ +/g, ' '],
];

export function readingOf(glyphs: readonly Glyph[]): LineReading {
  const certainties = glyphs.filter(({ character }) => character !== ' ').map(({ certainty }) => certainty);
  const seen = glyphs.map(({ character }) => character).join('');
  return {
    text: SLIPS.reduce((text, [slip, right]) => text.replace(slip, right), seen).trim(),
    confidence: certainties.reduce((sum, certainty) => sum + certainty / certainties.length, 0),
    weakest: certainties.length > 0 ? Math.min(...certainties) : 0,
  };
}
