import { shopKey } from '@/src/shops/chains';
import type { CalendarDate } from '@/src/utils/calendar';
import type { SellerEvidence } from '@/src/utils/receiptParts';

import { addressClues, valuesOf } from './clues';
import { contactFor, shopEvidenceOf } from './evidence';
import { CONTACT_FIELDS, firstContact, type ContactField, type Merchant } from './merchant';

export interface SellerOnReceipt {
  receiptId: string;
  purchaseDate: CalendarDate;
  seller: SellerEvidence;
}

export interface ReadDetail extends SellerOnReceipt {
  value: string;
}

/** What a merchant's receipts give for each detail, whether or not the user typed over it. */
export type ReadDetails = Partial<Record<ContactField, ReadDetail>>;

const postcodeOn = ({ seller }: SellerOnReceipt): string | undefined =>
  valuesOf(addressClues(seller.details.address), 'postcode')[0];

/** `receipts` are newest first. One that prints the merchant's name outranks one that was only filed under it. */
export function readDetailsOf(name: string, receipts: readonly SellerOnReceipt[]): ReadDetails {
  const key = shopKey(name);
  const sources = receipts
    .map((receipt) => ({
      receipt,
      contact: contactFor(shopEvidenceOf(receipt.seller), name),
      printsName: shopKey(receipt.seller.printedName ?? '') === key,
    }))
    .sort((one, other) => Number(other.printsName) - Number(one.printsName));

  const details: ReadDetails = {};
  for (const field of CONTACT_FIELDS) {
    // Call must reach the branch that the map shows.
    const branch = field === 'phone' && details.address ? postcodeOn(details.address) : undefined;
    const source = sources.find(
      ({ receipt, contact }) => contact[field] && (!branch || (postcodeOn(receipt) ?? branch) === branch),
    );
    const value = source?.contact[field];
    if (source && value) details[field] = { ...source.receipt, value };
  }
  return details;
}

/** The merchant as its page shows it: what was typed, on top of what was read. */
export function withReadDetails(stored: Merchant, read: ReadDetails): Merchant {
  const contact = firstContact();
  for (const field of CONTACT_FIELDS) contact[field] = (stored[field] ?? read[field]?.value) || null;
  return { id: stored.id, name: stored.name, ...contact };
}

/** What to store for the fields that the user changed. One that says what the receipts say is theirs again. */
export function typedOver<Changes extends Partial<Merchant>>(changes: Changes, read: ReadDetails): Changes {
  const typed = CONTACT_FIELDS.filter((field) => field in changes).map((field) => {
    const value = changes[field] ?? '';
    return [field, value === (read[field]?.value ?? '') ? null : value];
  });
  return { ...changes, ...Object.fromEntries(typed) };
}
