export const FREE_RECEIPTS = 20;

export interface Quota {
  /** Receipts that are not deleted, archived ones included. */
  used: number;
  unlocked: boolean;
}

export function allowsNewReceipt({ used, unlocked }: Quota): boolean {
  return unlocked || used < FREE_RECEIPTS;
}
