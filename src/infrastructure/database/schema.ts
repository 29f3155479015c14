import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The tables as queries see them. `migrations.ts` creates them, and a test holds the two together.

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull().default(false);

/** Columns of every record that syncs. Set them through `stamps.ts`. */
const syncColumns = {
  updatedAt: integer('updated_at').notNull(),
  /** The device that made the last change; it breaks ties on `updatedAt`. */
  updatedBy: text('updated_by').notNull(),
  /** True until the sync server has acknowledged this version. */
  queued: flag('queued'),
  deleted: flag('deleted'),
};

export const merchants = sqliteTable('merchants', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** `fold(name)`: unique among merchants that are not deleted, and what search matches. */
  nameFolded: text('name_folded').notNull(),
  address: text('address'),
  phone: text('phone'),
  email: text('email'),
  website: text('website'),
  /** What this shop has been recognised by: printed names, VAT numbers, phones and domains. */
  clues: text('clues', { mode: 'json' }).$type<string[]>().notNull().default([]),
  /** On the tombstone of a merged merchant, the one that took over. */
  mergedInto: text('merged_into'),
  ...syncColumns,
});

/** An index of `merchants.clues`, kept by triggers. */
export const merchantClues = sqliteTable('merchant_clues', {
  clue: text('clue').notNull(),
  merchantId: text('merchant_id').notNull(),
});

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  /** Null for a default category that has not been renamed: its name is translated. */
  name: text('name'),
  sort: integer('sort').notNull(),
  ...syncColumns,
});

export const receipts = sqliteTable('receipts', {
  id: text('id').primaryKey(),
  merchantId: text('merchant_id'),
  product: text('product').notNull(),
  productFolded: text('product_folded').notNull(),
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
  subTotals: text('sub_totals', { mode: 'json' }).$type<number[]>().notNull(),
  source: text('source', { enum: ['camera', 'scan', 'photo', 'pdf', 'link', 'manual'] }).notNull(),
  createdAt: integer('created_at').notNull(),
  ...syncColumns,
});

/** A receipt's files. They sync as part of their receipt. */
export const attachments = sqliteTable('attachments', {
  id: text('id').primaryKey(),
  receiptId: text('receipt_id').notNull(),
  position: integer('position').notNull(),
  kind: text('kind', { enum: ['image', 'pdf'] }).notNull(),
  mimeType: text('mime_type').notNull(),
  localPath: text('local_path').notNull(),
  pageCount: integer('page_count').notNull(),
  bytes: integer('bytes').notNull(),
  sha256: text('sha256').notNull(),
  sourceSha256: text('source_sha256').notNull(),
});

export const reminders = sqliteTable('reminders', {
  id: text('id').primaryKey(),
  receiptId: text('receipt_id').notNull(),
  kind: text('kind', { enum: ['return', 'warranty'] }).notNull(),
  deadline: text('deadline').notNull(),
  fireAt: integer('fire_at').notNull(),
  state: text('state', { enum: ['scheduled', 'fired', 'cancelled'] }).notNull(),
  handedOver: flag('handed_over'),
});

/** Captures and edits that are not saved yet. */
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  content: text('content', { mode: 'json' }).notNull(),
  updatedAt: integer('updated_at').notNull(),
});

/** Settings and other single values that stay on this device. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
