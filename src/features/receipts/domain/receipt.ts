import type { PurchaseTerms } from '@/src/features/reminders/domain';
import type { CalendarDate } from '@/src/utils/calendar';
import type { Language } from '@/src/utils/language';
import type { Cents } from '@/src/utils/money';
import type { Origins, ReceiptItem, SellerEvidence, SubTotal } from '@/src/utils/receiptParts';

export type ReceiptSource = 'camera' | 'scan' | 'photo' | 'pdf' | 'link' | 'manual';

export interface Attachment {
  id: string;
  /** `text` is shared text (text/plain) or a saved mail (message/rfc822). */
  kind: 'image' | 'pdf' | 'text';
  mimeType: string;
  /** Relative to the document directory. No two attachments share a file. */
  localPath: string;
  pageCount: number;
  bytes: number;
  sha256: string;
  /** The hash of the file as it was picked, before it was turned upright and stripped of its location. */
  sourceSha256: string;
}

/** What the editor decides about a receipt. */
export interface ReceiptContent extends PurchaseTerms {
  merchantId: string | null;
  product: string;
  /** Null while unknown, as for a shared link whose invoice comes later. */
  amount: Cents | null;
  currency: string;
  orderNumber: string | null;
  orderUrl: string | null;
  categoryId: string | null;
  notes: string;
  /** Empty for a single invoice. Those that are not left out add up to the amount, unless that was typed. */
  subTotals: SubTotal[];
  /** Null leaves it to the transcript. */
  items: ReceiptItem[] | null;
  seller: SellerEvidence | null;
  origins: Origins;
  /** It reads as a meal or fuel. */
  consumable: boolean;
  source: ReceiptSource;
  pages: Attachment[];
}

/** What was read from a receipt's pages. */
export interface Transcript {
  /** A line for each printed row, and a form feed between pages. */
  text: string;
  items: ReceiptItem[];
  language: Language | null;
}

export interface Receipt extends ReceiptContent {
  id: string;
  items: ReceiptItem[];
  /** The language that it is printed in. */
  language: Language | null;
  merchantName: string | null;
  archived: boolean;
  createdAt: number;
  updatedAt: number;
}

/** What a list shows of a receipt. */
export type ReceiptRow = PurchaseTerms &
  Pick<
    Receipt,
    'id' | 'merchantName' | 'product' | 'amount' | 'currency' | 'categoryId' | 'source' | 'archived'
  > & {
    /** The days on which items' own warranties end. */
    itemEnds: CalendarDate[];
    /** Why a search found it, where merchant and product do not show that. */
    matchedLine?: string;
  };
