import { cleanText } from '@/src/utils/cleanText';
import type { SellerEvidence } from '@/src/utils/receiptParts';

export const CONTACT_FIELDS = ['address', 'phone', 'email', 'website'] as const;

export type ContactField = (typeof CONTACT_FIELDS)[number];
export type MerchantContact = Record<ContactField, string | null>;

export interface Merchant extends MerchantContact {
  id: string;
  name: string;
}

/** A merchant as it is stored. Its details are those that the user typed, and empty where they cleared one. */
export interface KnownMerchant extends Merchant {
  /** `read` and `typed` say how the receipt that made it was named. */
  origin: 'read' | 'typed' | 'edited';
  /** See `clues.ts`. */
  clues: string[];
}

/** A merchant with what some of its receipts say about their seller. */
export interface MerchantProfile extends KnownMerchant {
  sellers: SellerEvidence[];
}

/** Each field from the first source that has it. One that is only ever cleared stays so. */
export function firstContact(...sources: Partial<MerchantContact>[]): MerchantContact {
  const first = (field: ContactField): string | null => {
    const values = sources.map((source) => source[field]);
    return values.find(Boolean) ?? (values.includes('') ? '' : null);
  };
  return {
    address: first('address'),
    phone: first('phone'),
    email: first('email'),
    website: first('website'),
  };
}

/** A name as it is stored. */
export function tidyName(name: string): string {
  return cleanText(name).normalize('NFC').replace(/\s+/g, ' ');
}

/** Equal but for case, which no two merchants may be. Upper case makes "ß" and "SS" alike. */
export function isSameName(one: string, other: string): boolean {
  return tidyName(one).toUpperCase() === tidyName(other).toUpperCase();
}
