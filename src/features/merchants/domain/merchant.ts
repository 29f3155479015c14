export const CONTACT_FIELDS = ['address', 'phone', 'email', 'website'] as const;

export type ContactField = (typeof CONTACT_FIELDS)[number];
export type MerchantContact = Record<ContactField, string | null>;

export interface Merchant extends MerchantContact {
  id: string;
  name: string;
}

/** A merchant with what it is recognised by. See `clues.ts`. */
export interface KnownMerchant extends Merchant {
  clues: string[];
}

/** Each field from the first source that has it. */
export function firstContact(...sources: Partial<MerchantContact>[]): MerchantContact {
  const first = (field: ContactField): string | null =>
    sources.find((source) => source[field])?.[field] ?? null;
  return {
    address: first('address'),
    phone: first('phone'),
    email: first('email'),
    website: first('website'),
  };
}

/** A name as it is stored. */
export function tidyName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}
