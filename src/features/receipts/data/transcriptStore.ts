import { eq } from 'drizzle-orm';

import { replanReminders } from '@/src/features/reminders/data';
import type { Db } from '@/src/infrastructure/database/database';
import { readingAttempts, transcripts } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { cleanText } from '@/src/utils/cleanText';

import type { Transcript } from '../domain/receipt';

/** Stores what was read. Announce `receipts` and `reminders`, since its items can stand in for the receipt's. */
export async function putTranscript(db: Db, receiptId: string, transcript: Transcript): Promise<void> {
  const values = { ...transcript, text: transcript.text.split('\f').map(cleanText).join('\f') };
  await db
    .insert(transcripts)
    .values({ ...values, id: receiptId, ...(await insertStamp(db)) })
    .onConflictDoUpdate({
      target: transcripts.id,
      set: { ...values, deleted: false, ...(await updateStamp(db)) },
    });
  await db.delete(readingAttempts).where(eq(readingAttempts.id, receiptId));
  await replanReminders(db, [receiptId]);
}

/** Leaves a tombstone for sync, with nothing of what was read. */
export async function blankTranscript(db: Db, receiptId: string): Promise<void> {
  await db
    .update(transcripts)
    .set({ text: '', items: [], language: null, deleted: true, ...(await updateStamp(db)) })
    .where(eq(transcripts.id, receiptId));
  await db.delete(readingAttempts).where(eq(readingAttempts.id, receiptId));
}
