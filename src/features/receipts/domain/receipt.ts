import type { PurchaseTerms } from '@/src/features/reminders/domain/deadlines';
import type { Cents } from '@/src/utils/money';

export type ReceiptSource = 'camera' | 'scan' | 'photo' | 'pdf' | 'link' | 'manual';

export interface Attachment {
  id: string;
  kind: 'image' | 'pdf';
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
  subTotals: Cents[];
  source: ReceiptSource;
  pages: Attachment[];
}

export interface Receipt extends ReceiptContent {
  id: string;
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
  >;
