import type { Cents } from '@/src/utils/money';

export interface Price {
  amount: Cents;
  currency: string;
}

export type PurchaseOutcome = 'unlocked' | 'cancelled' | 'nothing-to-restore' | 'store-unavailable';

/** The one-time purchase that lifts the limit on receipts. */
export interface Billing {
  /** Null where the store cannot be reached. */
  getPrice(): Promise<Price | null>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<PurchaseOutcome>;
  isUnlocked(): Promise<boolean>;
}
