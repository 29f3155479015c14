// Controls, and what takes no room: soft hyphen, zero-width space, direction marks, word joiner, fillers, BOM.
const UNSEEN =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u061c\u115f\u1160\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0]/g;

// Joiners and selectors shape emoji and Persian or Indic words, so they stay behind a character that they can shape.
const IDLE_SHAPERS = /(^|[\s -\u024f])(?:\u200c|\u200d)+/g;
const NOTHING_TO_SEE = /^(?:\s|\u200c|\u200d|\u034f|\u2800|[\ufe00-\ufe0f])*$/;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/**
 * Typed, pasted or read text as it may be stored: trimmed, and without characters that cannot be seen or that
 * cut a text short in SQLite. Line breaks, tabs and form feeds stay. Text with nothing to see becomes empty.
 */
export function cleanText(text: string): string {
  const cleaned = text
    .replace(UNSEEN, '')
    .replace(SURROGATES, (units) => (units.length === 2 ? units : ''))
    .replace(IDLE_SHAPERS, '$1');
  return NOTHING_TO_SEE.test(cleaned) ? '' : cleaned.trim();
}
