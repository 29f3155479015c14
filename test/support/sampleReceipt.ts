import type { ReceiptContent } from '@/src/features/receipts/domain/receipt';

/** The receipt that tests start from, and change as they need. */
export const SAMPLE_RECEIPT: ReceiptContent = {
  merchantId: null,
  product: 'Toaster',
  amount: 4990,
  currency: 'EUR',
  purchaseDate: '2024-03-10',
  orderNumber: null,
  orderUrl: null,
  categoryId: null,
  mfrWarrantyMonths: 0,
  returnDays: 14,
  statutoryMonths: 24,
  notes: '',
  subTotals: [],
  items: null,
  seller: null,
  origins: {},
  consumable: false,
  source: 'manual',
  pages: [],
};
