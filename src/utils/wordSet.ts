/** A set from words that are written one after another, over as many lines as they need. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
