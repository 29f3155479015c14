import { decide } from '../evidence';
import type { Vocabulary } from '../languages/Vocabulary';
import type { Item } from '../sums/items';
import type { Finding } from '../TextReader';
import { polish } from '../wording';

const CLEARLY_READ = 0.85;

export function dearest(items: readonly Item[]): Item[] {
  return [...items].sort((a, b) => b.cents - a.cents).slice(0, 6);
}

/** The most expensive item. `items` are those of `dearest`. */
export function findProduct(items: readonly Item[], language?: Vocabulary): Finding<string> | undefined {
  const candidates = items.map(({ name, cents, cell }) => ({
    value: polish(name, language),
    score: cents,
    cell,
  }));
  const finding = decide(candidates, { least: 0, sure: 0, lead: 0 });
  return finding && { ...finding, doubtful: (items[0]!.cell.confidence ?? 1) < CLEARLY_READ };
}
