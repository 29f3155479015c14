// What devices, the server and backups exchange. This folder imports nothing but zod.
import { z } from 'zod';

/** Raised with every change of these schemas. Apps and servers of different formats refuse each other. */
export const FORMAT = 2;

/** Part of the format, so they stand here. A test holds the app's own limits within them. */
export const BOUNDS = {
  fileBytes: 30 * 1024 * 1024,
  pages: 200,
  cents: 999_999_999,
  returnDays: 365,
  months: 120,
  textCharacters: 10_000,
  transcriptCharacters: 300_000,
  transcriptItems: 1_000,
  /** The most JSON that one record, one push or one pulled page holds. */
  jsonCharacters: 500_000,
};

const LAST_MOMENT = 8.64e15;

const text = z.string().max(BOUNDS.textCharacters);
const moment = z.int().min(0).max(LAST_MOMENT);
const months = z.int().min(0).max(BOUNDS.months);
const pageNumber = z.int().min(0);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

const items = z.array(
  z.object({
    name: text,
    amount: z.int().nullable(),
    serial: text.nullable(),
    warrantyMonths: months.nullable(),
  }),
);

const subTotal = z.object({
  amount: z.int(),
  currency: text.optional(),
  number: text.optional(),
  firstPage: pageNumber.optional(),
  lastPage: pageNumber.optional(),
  leftOut: z.boolean(),
});

const seller = z.object({
  printedName: text.optional(),
  marketplace: text.optional(),
  details: z.object({ address: text, phone: text, email: text, website: text, vatNumber: text }).partial(),
  clues: z.array(text).optional(),
});

const receiptContent = z.object({
  merchantId: z.guid().nullable(),
  product: text,
  amount: z.int().min(0).max(BOUNDS.cents).nullable(),
  currency: z.string().regex(/^[A-Z]{3}$/),
  purchaseDate: z.iso.date(),
  orderNumber: text.nullable(),
  orderUrl: text.regex(/^https?:\/\//i).nullable(),
  categoryId: z.guid().nullable(),
  mfrWarrantyMonths: months,
  returnDays: z.int().min(0).max(BOUNDS.returnDays),
  statutoryMonths: months,
  notes: text,
  archived: z.boolean(),
  subTotals: z.array(subTotal),
  items: items.nullable(),
  seller: seller.nullable(),
  origins: z.record(z.string().regex(/^\w{1,40}$/), z.enum(['typed', 'read', 'habit', 'default'])),
  consumable: z.boolean(),
  source: z.enum(['camera', 'scan', 'photo', 'pdf', 'link', 'manual']),
  createdAt: moment,
});

const attachmentContent = z.object({
  receiptId: z.guid(),
  /** Any number, so that a page can go between two others without changing them. */
  position: z.number(),
  kind: z.enum(['image', 'pdf', 'text']),
  mimeType: z.string().regex(/^[\w.+-]{1,50}\/[\w.+-]{1,50}$/),
  pageCount: z.int().min(1).max(BOUNDS.pages),
  bytes: z.int().min(0).max(BOUNDS.fileBytes),
  sha256: sha256Schema,
  sourceSha256: sha256Schema,
});

const transcriptContent = z.object({
  text: z.string().max(BOUNDS.transcriptCharacters),
  items,
  language: z.enum(['de', 'en', 'fr']).nullable(),
});

const merchantContent = z.object({
  name: text,
  origin: z.enum(['read', 'typed', 'edited']),
  address: text.nullable(),
  phone: text.nullable(),
  email: text.nullable(),
  website: text.nullable(),
  clues: z.array(text),
  mergedInto: z.guid().nullable(),
});

const categoryContent = z.object({
  name: text.nullable(),
  sort: z.number(),
  mergedInto: z.guid().nullable(),
});

const head = z.object({
  id: z.guid(),
  updatedAt: moment,
  updatedBy: text.regex(/^[\w+-]*$/),
  deleted: z.boolean(),
});

export const recordSchema = z
  .discriminatedUnion('kind', [
    head.extend({ kind: z.literal('receipt'), content: receiptContent }),
    head.extend({
      kind: z.literal('attachment'),
      id: z.string().regex(/^[\w-]{36}\.[0-9a-f]{64}\.\d{1,3}$/),
      content: attachmentContent,
    }),
    // Its id is its receipt's.
    head.extend({ kind: z.literal('transcript'), content: transcriptContent }),
    head.extend({ kind: z.literal('merchant'), content: merchantContent }),
    head.extend({ kind: z.literal('category'), content: categoryContent }),
  ])
  .refine((record) => JSON.stringify(record).length <= BOUNDS.jsonCharacters);

export type SyncRecord = z.infer<typeof recordSchema>;
export type RecordKind = SyncRecord['kind'];

export function keyOf({ kind, id }: { kind: string; id: string }): string {
  return `${kind}/${id}`;
}

/**
 * A receipt's pages, each with the id of its record: receipt, hash and how often that file came before.
 * So a file that two devices add to one receipt is one record.
 */
export function withAttachmentIds<Page extends { sha256: string }>(
  receiptId: string,
  pages: readonly Page[],
): { recordId: string; page: Page }[] {
  const counts = new Map<string, number>();
  return pages.map((page) => {
    const earlier = counts.get(page.sha256) ?? 0;
    counts.set(page.sha256, earlier + 1);
    return { recordId: `${receiptId}.${page.sha256}.${earlier}`, page };
  });
}
