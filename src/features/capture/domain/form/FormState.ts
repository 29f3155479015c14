import type { PagePlace, Purchase } from '@/src/features/reading/domain';
import type { Receipt } from '@/src/features/receipts/domain';
import type { CalendarDate } from '@/src/utils/calendar';
import type { Language } from '@/src/utils/language';
import type { Origin, ReceiptItem, SellerDetails, SubTotal } from '@/src/utils/receiptParts';

import type { FieldName, FormTexts, FormValues } from '../receiptForm';

/** The saved merchant that a draft names, and what the user chose on its earlier receipts. */
export interface KnownShop {
  name: string;
  /** The printed name when it was looked up, since ticks may have changed that meanwhile. */
  askedFor: string | null;
  /** Little but a near name speaks for it. */
  doubtful: boolean;
  habits: { categoryId?: string | null; returnDays?: number; statutoryMonths?: number };
}

/** All that a form depends on beside its draft. */
export interface FormContext {
  /** For an edit, the receipt as it is now. */
  saved: Receipt | null;
  defaults: { currency: string; returnDays: number; statutoryMonths: number };
  shop: KnownShop | null;
  categoryIds: string[];
  language: Language;
}

/** A text that one source has for a field. */
export interface Candidate {
  text: string;
  origin: Origin;
  doubtful?: boolean;
  runnersUp?: string[];
  place?: PagePlace;
  sentence?: string;
}

export type Candidates = Partial<Record<FieldName, Candidate>>;

export interface FieldState extends Omit<Candidate, 'runnersUp'> {
  doubtful: boolean;
  /** Other texts to take with one tap. */
  offers: string[];
}

export interface SellerDetail {
  name: keyof SellerDetails;
  value: string;
  ticked: boolean;
  doubtful: boolean;
}

export interface SellerState {
  printedName?: string;
  marketplace?: string;
  details: SellerDetail[];
}

/** With its seller and day, where these tell it from the others. */
export type ListedInvoice = SubTotal & { seller?: string; date?: CalendarDate };

export interface FormState {
  fields: Record<FieldName, FieldState>;
  texts: FormTexts;
  /** Null while a field is not valid. */
  values: FormValues | null;
  /** What reading left doubtful, or did not find though a receipt needs it. */
  toCheck: FieldName[];
  /** Empty for a single invoice. */
  subTotals: ListedInvoice[];
  /** How many receipts the ticked invoices would make, where they differ in seller, day or currency. Else 0. */
  separable: number;
  items: ReceiptItem[];
  itemsOrigin: Origin;
  seller: SellerState;
  consumable: boolean;
  looksLike: Purchase['looksLike'];
  /** A later delivery that the return window can count from, and the days that this adds. */
  delivery: { date: CalendarDate; days: number; counted: boolean } | null;
}
