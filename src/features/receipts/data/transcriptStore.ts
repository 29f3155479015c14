import type { Db } from '@/src/infrastructure/database/database';
import { transcripts } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';

import type { Transcript } from '../domain/receipt';

export async function putTranscript(db: Db, receiptId: string, transcript: Transcript): Promise<void> {
  await db
    .insert(transcripts)
    .values({ ...transcript, id: receiptId, ...(await insertStamp(db)) })
    .onConflictDoUpdate({
      target: transcripts.id,
      set: { ...transcript, deleted: false, ...(await updateStamp(db)) },
    });
}
