// A Bloom filter of a receipt's text: a fifth of its size, and enough to pass over most receipts unread.
// It is ASCII with six bits to a character, since that is what SQL can test without an extension.

const CHARACTERS = 448;
const BITS_EACH = 6;
const BASE = 1 << BITS_EACH;
// Two characters have no runs to test, so they get several bits.
const START_SALTS = [1, 2, 3];

function slotOf(first: number, second: number, third: number): number {
  const mixed = Math.imul(Math.imul(Math.imul(first, 0x9e3779b1) ^ second, 0x85ebca6b) ^ third, 0xc2b2ae35);
  return ((mixed ^ (mixed >>> 15)) >>> 0) % (CHARACTERS * BITS_EACH);
}

const runAt = (text: string, at: number): number =>
  slotOf(text.charCodeAt(at), text.charCodeAt(at + 1), text.charCodeAt(at + 2));
const startAt = (text: string, at: number): number[] =>
  START_SALTS.map((salt) => slotOf(salt, text.charCodeAt(at), text.charCodeAt(at + 1)));

/** Notes each run of three characters in the lines, and the two that start at each word. */
export function gramsOf(lines: readonly (readonly string[])[]): string {
  const codes = new Array<number>(CHARACTERS).fill(BASE);
  function note(slot: number): void {
    const place = Math.floor(slot / BITS_EACH);
    codes[place] = (codes[place] ?? BASE) | (1 << (slot % BITS_EACH));
  }
  for (const words of lines) {
    const joined = words.join('');
    for (let at = 0; at + 3 <= joined.length; at++) note(runAt(joined, at));
    let start = 0;
    for (const word of words) {
      if (start + 2 <= joined.length) startAt(joined, start).forEach(note);
      start += word.length;
    }
  }
  return String.fromCharCode(...codes);
}

/** The bits that are set in the grams of any text that matches the words. `place` counts from 0. */
export function bitsOf(words: readonly string[]): { place: number; mask: number }[] {
  const joined = words.join('');
  const slots = Array.from({ length: Math.max(0, joined.length - 2) }, (_, at) => runAt(joined, at));
  // A term this short has to start a word, in the scripts that have capitals to tell by.
  if (/^[a-z\d]{2}$/.test(joined)) slots.push(...startAt(joined, 0));
  return slots.map((slot) => ({ place: Math.floor(slot / BITS_EACH), mask: 1 << (slot % BITS_EACH) }));
}
