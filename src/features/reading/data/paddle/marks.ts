import type { Glyph } from './lineDecoding';

/**
 * PaddleOCR lacks most accents, ß and €, and often drops spaces. A small layer of our own looks for these
 * in the shapes that its network has found already (scripts/marks). It scores them in this order.
 */
export const MARKS = ['', '\u0308', '\u0301', '\u0300', '\u0302', '\u0327', 'ß', '€', '£', ' '] as const;

/** The score that each letter needs. A capital's accent is cramped, and easily confused with the line above. */
const ACCENTED: [letters: string, minScore: number][] = [
  ['äöüïéàèç', 0.65],
  ['ëùâêîôû', 0.85],
  ['ÄÖÜÉÀÈÂÊÎÔÛÇ', 0.92],
];

/** The score that each sign needs, and what the network takes it for. */
const SIGNS: Record<string, { minScore: number; lookalikes: string }> = {
  ß: { minScore: 0.8, lookalikes: 'BbRp38&Gfl' },
  '€': { minScore: 0.75, lookalikes: 'EeCcÉéè6G£tf&' },
  '£': { minScore: 0.8, lookalikes: 'EfLF£$t#&' },
  ' ': { minScore: 0.88, lookalikes: ' ' },
};

function addSign(glyphs: Glyph[], sign: Glyph, lookalikes: string): void {
  const after = glyphs.findIndex(({ step }) => step >= sign.step);
  const at = after < 0 ? glyphs.length : after;
  const near = glyphs
    .slice(Math.max(0, at - 1), at + 1)
    .filter(({ step }) => Math.abs(step - sign.step) <= 1);
  const inItsPlace = near.find(({ step, character }) => step === sign.step && character !== ' ');
  const mistaken = (inItsPlace ? [inItsPlace] : near).find(({ character }) => lookalikes.includes(character));
  if (mistaken) mistaken.character = sign.character;
  else if (!inItsPlace) glyphs.splice(at, 0, sign);
}

export function withMarks(plain: readonly Glyph[], scores: Float32Array): Glyph[] {
  const scoreOf = (mark: number, step: number): number => scores[step * MARKS.length + mark] ?? 0;
  const glyphs = plain.map((glyph) => {
    const letter = glyph.character.normalize('NFD').charAt(0);
    const accented = MARKS.map((mark) => (letter + mark).normalize('NFC')).find((character, mark) =>
      ACCENTED.some(
        ([letters, minScore]) => letters.includes(character) && scoreOf(mark, glyph.step) >= minScore,
      ),
    );
    return { ...glyph, character: accented ?? glyph.character };
  });
  MARKS.forEach((character, mark) => {
    const sign = SIGNS[character];
    for (let step = 0; sign && step * MARKS.length < scores.length; step++) {
      const certainty = scoreOf(mark, step);
      const isPeak = certainty > scoreOf(mark, step - 1) && certainty >= scoreOf(mark, step + 1);
      if (isPeak && certainty >= sign.minScore)
        addSign(glyphs, { character, step, certainty }, sign.lookalikes);
    }
  });
  return glyphs;
}
