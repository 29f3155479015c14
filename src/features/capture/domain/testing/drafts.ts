import { newDraft } from '../draft';
import { blankTexts } from '../receiptForm';

export const blank = () => newDraft('draft', 'photo', blankTexts({ currency: 'EUR', returnDays: 14 }));

export const found = (value, rest = {}) => ({ value, doubtful: false, runnersUp: [], ...rest });

export const reading = (fields, rest = {}) => ({ fields, seller: {}, invoices: [], ...rest });

export const file = (id, rest = {}) => ({
  id,
  kind: 'image',
  mimeType: 'image/jpeg',
  localPath: `attachments/${id}.jpg`,
  pageCount: 1,
  bytes: 1,
  sha256: id,
  sourceSha256: id,
  ...rest,
});

export const savedReceipt = (rest = {}) => ({
  id: 'saved',
  merchantName: 'Lindner',
  product: '',
  amount: null,
  currency: 'EUR',
  purchaseDate: '2024-03-10',
  orderNumber: null,
  orderUrl: null,
  categoryId: null,
  mfrWarrantyMonths: 0,
  returnDays: 14,
  notes: '',
  subTotals: [],
  source: 'link',
  pages: [],
  ...rest,
});
