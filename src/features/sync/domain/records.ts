import { z } from 'zod';

import { MAX_RETURN_DAYS, MAX_WARRANTY_MONTHS } from '@/src/features/settings/domain/settings';
import { MAX_FILE_BYTES, MAX_PAGES } from '@/src/utils/limits';
import { MAX_CENTS } from '@/src/utils/money';

/** The most JSON that one record, one push or one pulled page holds. */
export const MAX_JSON_CHARACTERS = 500_000;
const LAST_MOMENT = 8.64e15;

const text = z.string().max(10_000);
const moment = z.int().min(0).max(LAST_MOMENT);
const months = z.int().min(0).max(MAX_WARRANTY_MONTHS);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const pageSchema = z.object({
  kind: z.enum(['image', 'pdf', 'text']),
  mimeType: z.string().regex(/^[\w.+-]{1,50}\/[\w.+-]{1,50}$/),
  pageCount: z.int().min(1).max(MAX_PAGES),
  bytes: z.int().min(0).max(MAX_FILE_BYTES),
  sha256: sha256Schema,
  sourceSha256: sha256Schema,
});

const receiptContent = z.object({
  merchantId: z.guid().nullable(),
  product: text,
  amount: z.int().min(0).max(MAX_CENTS).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  purchaseDate: z.iso.date(),
  orderNumber: text.nullable(),
  orderUrl: text.regex(/^https?:\/\//i).nullable(),
  categoryId: z.guid().nullable(),
  mfrWarrantyMonths: months,
  returnDays: z.int().min(0).max(MAX_RETURN_DAYS),
  statutoryMonths: months,
  notes: text,
  archived: z.boolean(),
  subTotals: z.array(z.object({ amount: z.int(), leftOut: z.boolean() })),
  source: z.enum(['camera', 'scan', 'photo', 'pdf', 'link', 'manual']),
  createdAt: moment,
  pages: z.array(pageSchema).max(MAX_PAGES),
});

const merchantContent = z.object({
  name: text,
  address: text.nullable(),
  phone: text.nullable(),
  email: text.nullable(),
  website: text.nullable(),
  clues: z.array(text),
  mergedInto: z.guid().nullable(),
});

const categoryContent = z.object({ name: text.nullable(), sort: z.int() });

const head = z.object({
  id: z.guid(),
  updatedAt: moment,
  updatedBy: text.regex(/^[\w+-]*$/),
  deleted: z.boolean(),
});

export const recordSchema = z
  .discriminatedUnion('kind', [
    head.extend({ kind: z.literal('receipt'), content: receiptContent }),
    head.extend({ kind: z.literal('merchant'), content: merchantContent }),
    head.extend({ kind: z.literal('category'), content: categoryContent }),
  ])
  .refine((record) => JSON.stringify(record).length <= MAX_JSON_CHARACTERS);

export type SyncRecord = z.infer<typeof recordSchema>;
export type RecordKind = SyncRecord['kind'];
export type SyncedPage = z.infer<typeof pageSchema>;

export function pagesIn(record: SyncRecord): SyncedPage[] {
  return record.kind === 'receipt' && !record.deleted ? record.content.pages : [];
}

export function keyOf({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}
