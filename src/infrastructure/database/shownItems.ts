import { sql } from 'drizzle-orm';

import type { ReceiptItem } from '@/src/utils/receiptParts';

import { receipts, transcripts } from './schema';

/** A receipt's items: those that were saved, or else those that were read. Needs `transcripts` joined. */
export const shownItems = sql`coalesce(${receipts.items}, ${transcripts.items}, '[]')`.mapWith(
  (json: string) => JSON.parse(json) as ReceiptItem[],
);
