import type { TextLayer } from '@/src/infrastructure/pdf/PdfFile';

/** `thin` is sound text, but so little that the rest of the page may be a picture. */
type LayerQuality = 'good' | 'thin' | 'unusable';

const THIN_BELOW_CHARACTERS = 200;
const MAX_SHARE_OF_JUNK = 0.1;
const MIN_SHARE_IN_WORDS = 0.4;

// Control codes, private glyphs and the replacement mark: what a font without a character map gives.
const JUNK = /[\0-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]/g;
const LETTERS = /[a-zà-ÿ]/gi;
const VOWELS = /[aeiouyà-æè-ïò-öù-ü]/gi;
const WORDS = /[a-zà-ÿ\d]/gi;

const countOf = (pattern: RegExp, text: string): number => text.match(pattern)?.length ?? 0;

function isGarbled(text: string): boolean {
  // Rules of dashes or dots are neither words nor junk.
  const ink = text.replace(/\s|([^\w])\1{2,}/g, '');
  const letters = countOf(LETTERS, ink);
  return (
    countOf(JUNK, ink) > MAX_SHARE_OF_JUNK * ink.length ||
    countOf(WORDS, ink) < MIN_SHARE_IN_WORDS * ink.length ||
    (letters > THIN_BELOW_CHARACTERS && countOf(VOWELS, ink) < 0.2 * letters)
  );
}

/**
 * A scanner fits each word that it has read to the picture, so nearly every word has a size of its own.
 * A typeset page has a handful of sizes. Scanners read slips far worse than the app does.
 */
function isScannersOwn({ runs }: TextLayer): boolean {
  const shapes = new Set(
    runs.map(({ fontSize, fontWidth }) => `${fontSize.toFixed(2)} ${fontWidth.toFixed(2)}`),
  );
  return shapes.size >= 25 || (shapes.size >= 10 && shapes.size > 0.4 * runs.length);
}

export function qualityOf(layer: TextLayer): LayerQuality {
  const text = layer.runs.map((run) => run.text).join(' ');
  if (text === '' || isGarbled(text) || isScannersOwn(layer)) return 'unusable';
  return text.length < THIN_BELOW_CHARACTERS ? 'thin' : 'good';
}
