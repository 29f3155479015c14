import type { Receipt } from '@/src/features/receipts/domain';
import { deadlinesOf } from '@/src/features/reminders/domain';
import type { CalendarDate } from '@/src/utils/calendar';
import { fold } from '@/src/utils/folding';
import type { Language } from '@/src/utils/language';
import type { ReceiptItem } from '@/src/utils/receiptParts';

export const CLAIM_KINDS = ['return', 'warranty'] as const;
export type ClaimKind = (typeof CLAIM_KINDS)[number];

export interface Claim {
  kind: ClaimKind;
  /** A place in the receipt's items, or null for the whole purchase. */
  item: number | null;
  language: Language;
}

export interface ClaimDeadline {
  name: 'returnEnd' | 'statutoryEnd' | 'manufacturerEnd';
  /** Its last day. */
  date: CalendarDate;
}

/** What a claim is about. The only item of a receipt goes by the product's name, which the user has checked. */
export function goodsOf({ product, items, amount }: Receipt, item: Claim['item']): ReceiptItem[] {
  const [only] = items;
  if (items.length <= 1) {
    return [{ serial: null, warrantyMonths: null, ...only, name: product || (only?.name ?? ''), amount }];
  }
  return items.filter((_, index) => item === null || index === item);
}

/** Those that the receipt has for such a claim, whether or not they still run. The last to end comes first. */
export function deadlinesFor(receipt: Receipt, { kind, item }: Omit<Claim, 'language'>): ClaimDeadline[] {
  const [first, ...others] = goodsOf(receipt, item);
  const ownMonths = others.length === 0 ? first?.warrantyMonths : null;
  const ends = deadlinesOf({ ...receipt, mfrWarrantyMonths: ownMonths ?? receipt.mfrWarrantyMonths });
  const names = kind === 'return' ? (['returnEnd'] as const) : (['statutoryEnd', 'manufacturerEnd'] as const);
  return names
    .flatMap((name) => {
      const date = ends[name];
      return date ? { name, date } : [];
    })
    .sort((one, other) => Number(one.date < other.date) - Number(one.date > other.date));
}

/** A return while that is possible, of the item that the receipt is named after, in the receipt's language. */
export function likeliestClaim(receipt: Receipt, today: CalendarDate, appLanguage: Language): Claim {
  const { items, product, language } = receipt;
  const named = items.findIndex(({ name }) => fold(name) === fold(product));
  const { returnEnd } = deadlinesOf(receipt);
  return {
    kind: returnEnd && returnEnd >= today ? 'return' : 'warranty',
    item: items.length > 1 && named >= 0 ? named : null,
    language: language ?? appLanguage,
  };
}
