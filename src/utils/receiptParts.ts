import type { Cents } from './money';

// The parts of a receipt that the reader finds, the database keeps as JSON and sync carries.

export interface ReceiptItem {
  name: string;
  /** The price of the whole line. Null where none is printed. */
  amount: Cents | null;
  /** A serial number or an IMEI. */
  serial: string | null;
  /** The item's own manufacturer warranty. Null where the receipt's holds. */
  warrantyMonths: number | null;
}

/** One of several invoices in a receipt's files. */
export interface SubTotal {
  amount: Cents;
  /** Left out where it is the receipt's. */
  currency?: string;
  number?: string;
  /** Pages count from 0 over all of the receipt's files. */
  firstPage?: number;
  lastPage?: number;
  /** The user unticked it, or saved it as a receipt of its own. */
  leftOut: boolean;
}

/** The seller's details, never the buyer's. */
export interface SellerDetails {
  address?: string;
  phone?: string;
  email?: string;
  website?: string;
  vatNumber?: string;
}

/** What one receipt says about its seller. A merchant's page is derived from these. */
export interface SellerEvidence {
  /** The seller's name as it was read, whatever the receipt is filed under. */
  printedName?: string;
  /** The marketplace that the seller sold through. */
  marketplace?: string;
  /** Those that were ticked in Review. */
  details: SellerDetails;
  /** The keys under which the database indexes this evidence, as `kind:value`. */
  clues?: string[];
}

/** Where a value came from, in falling rank. */
export const ORIGINS = ['typed', 'read', 'habit', 'default'] as const;
export type Origin = (typeof ORIGINS)[number];

export type ReceiptField =
  | 'merchant'
  | 'product'
  | 'amount'
  | 'currency'
  | 'purchaseDate'
  | 'orderNumber'
  | 'orderUrl'
  | 'categoryId'
  | 'mfrWarrantyMonths'
  | 'returnDays'
  | 'statutoryMonths'
  | 'notes'
  | 'items';

/** Empty for a receipt of format 1, which did not record them. */
export type Origins = Partial<Record<ReceiptField, Origin>>;
