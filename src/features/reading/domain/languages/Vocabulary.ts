import type { Language } from '@/src/utils/language';

/** What a printed word or phrase tells the reader. */
export type Term =
  // Labels of amounts
  | 'grandTotal'
  | 'total'
  | 'amount' // may label any sum, the total included
  | 'balance' // what is left to pay, which after a deposit is less than the total
  | 'subtotal'
  | 'net'
  | 'gross'
  | 'including'
  | 'excluding'
  | 'tax'
  | 'discount'
  | 'shipping'
  | 'fee' // deposits, levies and service charges
  | 'tip'
  | 'rounding'
  | 'cash'
  | 'card'
  | 'paid'
  | 'change'
  | 'prepaid' // down payments and vouchers: ways to pay, not discounts
  | 'carryOver'
  | 'aside' // sums that are no part of the purchase
  // Heads of the item table
  | 'description'
  | 'quantity'
  | 'price'
  | 'itemDetail'
  // Labels of dates
  | 'date'
  | 'issueDate'
  | 'orderDate'
  | 'otherDate'
  | 'until'
  | 'weekday'
  // Labels of numbers
  | 'order'
  | 'invoice'
  | 'ticket'
  | 'transaction'
  | 'number'
  | 'otherNumber'
  | 'currency'
  // Kinds of page
  | 'creditNote'
  | 'cardSlip'
  | 'title'
  | 'page'
  // Warranty and returns
  | 'warranty'
  | 'returns'
  | 'days'
  | 'weeks'
  | 'months'
  | 'years'
  // What stands around an order in a mail program or a browser
  | 'mailbox'
  | 'forwarded'
  | 'subject'
  | 'toMe'
  | 'sentTo' // is followed by the buyer's mail address
  | 'button'
  // Who is who
  | 'team' // signs a mail together with the shop's name
  | 'advert'
  | 'buyer'
  | 'addressee' // these two are captions only where they stand alone
  | 'sender'
  | 'salutation'
  | 'seller'
  | 'welcome' // is followed by the shop's name
  | 'courtesy'
  | 'service' // staff, tills, tables and opening hours
  | 'trade'
  | 'legalForm' // is dropped from a name
  | 'firm' // marks a firm's name and stays part of it
  | 'register'
  | 'bank'
  | 'provider' // firms whose names appear on other firms' receipts
  | 'street'
  | 'phone'
  | 'fax'
  | 'country';

/**
 * All that the reader knows of one language. Lists are separated by commas. Write phrases as they are spelled:
 * case, accents, spaces and punctuation play no part in matching, and the longest phrase wins.
 */
export interface Vocabulary {
  code: Language;
  /** The country with the most speakers comes first. */
  spokenIn: string[];
  /** Where a receipt in this language is taken to be from if it gives no other sign. */
  homeCountry?: string;
  /** Its words are joined into longer ones, which keep their accents. */
  hasCompounds?: boolean;
  terms: Record<Exclude<Term, 'legalForm'>, string>;
  /** Twelve lists of names and abbreviations. */
  months: string[];
  /** From Sunday, the first three letters of each. */
  weekdays: string;
  /** Endings that make a word the name of a street. */
  streetEndings: string;
  /** Short words that mark running text and stay in lower case inside a name. */
  particles: string;
  /** Words of shop and product names whose accents OCR tends to lose. */
  accented: string;
}
