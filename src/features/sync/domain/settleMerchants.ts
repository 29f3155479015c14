import { firstContact, type KnownMerchant } from '@/src/features/merchants/domain/merchant';
import { combineMerchants } from '@/src/features/merchants/domain/merging';
import { fold } from '@/src/utils/folding';

export interface MerchantState extends KnownMerchant {
  deleted: boolean;
  mergedInto: string | null;
  updatedAt: number;
}

export interface Settlement {
  changed: MerchantState[];
  /** From a merchant that is gone to the one that takes its receipts. */
  moves: Map<string, string>;
}

type Merchants = Map<string, MerchantState>;

const byId = (one: MerchantState, other: MerchantState): number => (one.id < other.id ? -1 : 1);

/** Where the merges from `id` lead. A circle of merges ends at its lowest id. */
function follow(merchants: Merchants, id: string): { end?: MerchantState; circle: boolean } {
  const path: MerchantState[] = [];
  let end = merchants.get(id);
  while (end?.deleted && end.mergedInto) {
    if (path.includes(end)) return { end: path.slice(path.indexOf(end)).sort(byId)[0], circle: true };
    path.push(end);
    end = merchants.get(end.mergedInto);
  }
  return { end, circle: false };
}

/** Where both have a contact field, the one that was changed later gives it. */
function absorb(kept: MerchantState, absorbed: MerchantState): MerchantState {
  const later = absorbed.updatedAt > kept.updatedAt ? absorbed : kept;
  const combined = combineMerchants(kept, absorbed);
  return { ...kept, ...combined, ...firstContact(later, combined) };
}

/**
 * Resolves what devices did to merchants without knowing of each other. Every choice goes to the lowest
 * id, so that all devices make the same one. `usedIds` are the merchants that receipts point to.
 */
export function settleMerchants(before: readonly MerchantState[], usedIds: ReadonlySet<string>): Settlement {
  const merchants: Merchants = new Map(before.map((merchant) => [merchant.id, merchant]));

  // Deleted here while a receipt was added there, or two merchants merged into each other.
  for (const { id } of before) {
    const { end, circle } = follow(merchants, id);
    if (end?.deleted && (circle || usedIds.has(id))) {
      merchants.set(end.id, { ...end, deleted: false, mergedInto: null });
    }
  }

  const ownerOfName = new Map<string, MerchantState>();
  for (const merchant of [...merchants.values()].filter(({ deleted }) => !deleted).sort(byId)) {
    const name = fold(merchant.name);
    const owner = ownerOfName.get(name);
    const kept = owner ? absorb(owner, merchant) : merchant;
    ownerOfName.set(name, kept);
    merchants.set(kept.id, kept);
    if (owner) merchants.set(merchant.id, { ...merchant, deleted: true, mergedInto: kept.id });
  }

  const moves = new Map<string, string>();
  for (const id of usedIds) {
    const { end } = follow(merchants, id);
    if (end && end.id !== id) moves.set(id, end.id);
  }
  const untouched = new Set(before);
  return { changed: [...merchants.values()].filter((merchant) => !untouched.has(merchant)), moves };
}
