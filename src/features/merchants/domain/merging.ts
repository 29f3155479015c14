import { fold } from '@/src/utils/folding';

import { shopKey } from '@/src/shops/chains';
import { clue, phoneKey, withClues } from './clues';
import {
  CONTACT_FIELDS,
  firstContact,
  type ContactField,
  type KnownMerchant,
  type MerchantContact,
} from './merchant';
import { canStandFor } from './recognition';

/** The clue by which receipts that print a merchant's former name still find it. */
export function formerNameClue(former: string, name: string): string[] {
  const key = shopKey(former);
  return key !== shopKey(name) && canStandFor(former, name) ? clue('printed', key) : [];
}

/** `kept` with the contact fields that it lacks and every clue of `absorbed`. */
export function combineMerchants(kept: KnownMerchant, absorbed: KnownMerchant): KnownMerchant {
  const learned = [...kept.clues, ...absorbed.clues, ...formerNameClue(absorbed.name, kept.name)];
  return withClues({ id: kept.id, name: kept.name, ...firstContact(kept, absorbed) }, learned);
}

function comparable(field: ContactField, value: string): string {
  if (field === 'phone') return phoneKey(value) ?? value;
  return fold(value).replace(field === 'website' ? /^(https?:\/\/)?(www\.)?|\/$/g : /[\s,]/g, '');
}

/** The fields that both have, with different values. A merge asks which to keep. */
export function clashingFields(one: MerchantContact, other: MerchantContact): ContactField[] {
  return CONTACT_FIELDS.filter((field) => {
    const [first, second] = [one[field], other[field]];
    return first && second && comparable(field, first) !== comparable(field, second);
  });
}
