import { chainOf, shopKey } from '@/src/shops/chains';
import { fold } from '@/src/utils/folding';

import { clue, phoneKey, withClues } from './clues';
import { canStandFor } from './evidence';
import {
  CONTACT_FIELDS,
  firstContact,
  isSameName,
  type ContactField,
  type KnownMerchant,
  type MerchantContact,
  type MerchantProfile,
} from './merchant';
import { couldBeOneShop, knownCluesOf } from './recognition';

/** The clue by which receipts that print a merchant's former name still find it. */
export function formerNameClue(former: string, name: string): string[] {
  const key = shopKey(former);
  return key !== shopKey(name) && canStandFor(former, name) ? clue('printed', key) : [];
}

/** `kept` with the contact fields that it lacks and every clue of `absorbed`. */
export function combineMerchants(kept: KnownMerchant, absorbed: KnownMerchant): KnownMerchant {
  const learned = [...kept.clues, ...absorbed.clues, ...formerNameClue(absorbed.name, kept.name)];
  const origin = absorbed.origin === 'edited' ? absorbed.origin : kept.origin;
  return withClues({ id: kept.id, name: kept.name, origin, ...firstContact(kept, absorbed) }, learned);
}

/** Merchants can only be one by `wouldHaveJoined` where this is equal. */
export const joinKey = ({ name }: KnownMerchant): string => shopKey(name) || fold(name);

/** Whether two merchants from two devices would be one, had their receipts been saved on one device. */
export function wouldHaveJoined(one: MerchantProfile, other: MerchantProfile): boolean {
  if (isSameName(one.name, other.name)) return true;
  const areAsRead = [one, other].every(({ origin, sellers }) => origin === 'read' && sellers.length > 0);
  if (!areAsRead || joinKey(one) !== joinKey(other)) return false;
  return chainOf(one.name) !== undefined || couldBeOneShop(knownCluesOf(one), knownCluesOf(other));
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
