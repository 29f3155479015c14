import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Origins, ReceiptItem, SellerEvidence, SubTotal } from '@/src/utils/receiptParts';
import type { Language } from '@/src/utils/language';

import { flag, syncColumns } from './columns';

export const receipts = sqliteTable('receipts', {
  id: text('id').primaryKey(),
  merchantId: text('merchant_id'),
  product: text('product').notNull(),
  /** Part of the search index, and written only by it. Here it is in reach of the list's own index. */
  productKey: text('product_key').notNull().default(''),
  amount: integer('amount'),
  currency: text('currency').notNull(),
  purchaseDate: text('purchase_date').notNull(),
  orderNumber: text('order_number'),
  orderUrl: text('order_url'),
  categoryId: text('category_id'),
  mfrWarrantyMonths: integer('mfr_warranty_months').notNull(),
  returnDays: integer('return_days').notNull(),
  statutoryMonths: integer('statutory_months').notNull(),
  notes: text('notes').notNull(),
  archived: flag('archived'),
  subTotals: text('sub_totals', { mode: 'json' }).$type<SubTotal[]>().notNull(),
  /** Null until the user has saved some: the transcript's stand in. */
  items: text('items', { mode: 'json' }).$type<ReceiptItem[]>(),
  seller: text('seller', { mode: 'json' }).$type<SellerEvidence>(),
  origins: text('origins', { mode: 'json' }).$type<Origins>().notNull().default({}),
  consumable: flag('consumable'),
  source: text('source', { enum: ['camera', 'scan', 'photo', 'pdf', 'link', 'manual'] }).notNull(),
  createdAt: integer('created_at').notNull(),
  ...syncColumns,
});

/** What was read from a receipt's pages. It is a record of its own, so reading is no edit of the receipt. */
export const transcripts = sqliteTable('transcripts', {
  /** The receipt's id. */
  id: text('id').primaryKey(),
  text: text('text').notNull(),
  items: text('items', { mode: 'json' }).$type<ReceiptItem[]>().notNull(),
  language: text('language').$type<Language>(),
  ...syncColumns,
});

/** How often reading a saved receipt has been started without success. It stays on the device. */
export const readingAttempts = sqliteTable('reading_attempts', {
  /** The receipt's id. */
  id: text('id').primaryKey(),
  count: integer('count').notNull(),
});
