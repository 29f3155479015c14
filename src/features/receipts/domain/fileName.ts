import type { Receipt } from './receipt';

// A name may have 255 bytes, and a character can take four.
const MAX_SUBJECT_LENGTH = 50;

// What some file system refuses or an address has to escape, and the marks that reverse or hide text.
const UNSAFE = /[\u0000-\u001f\u007f-\u009f\u200b-\u200f\u202a-\u202e\u2066-\u2069<>:"/\\|?*#%[\]^`{}]/g;

/** Such as "2024-03-10 MediaMarkt Toaster - Page 2", without an extension. */
export function fileNameOf(
  { purchaseDate, merchantName, product }: Pick<Receipt, 'purchaseDate' | 'merchantName' | 'product'>,
  part?: string,
): string {
  const words = `${merchantName ?? ''} ${product}`.replace(UNSAFE, ' ').replace(/\s+/g, ' ').trim();
  const subject = [...words].slice(0, MAX_SUBJECT_LENGTH).join('');
  const name = `${purchaseDate} ${subject}`.replace(/[. ]+$/, '');
  return part ? `${name} - ${part}` : name;
}
