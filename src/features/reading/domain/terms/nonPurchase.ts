import type { Sheet } from '../Sheet';
import type { Purchase } from '../TextReader';

/** What a slip is, if it records no purchase. */
export function nonPurchase(_sheet: Sheet): Purchase['looksLike'] {
  return undefined;
}
