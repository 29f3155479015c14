import { and, eq, inArray, ne, or } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { attachments, receipts } from '@/src/infrastructure/database/schema';

import { addedPages, type Draft } from '../domain/draft';

/** The id of a saved receipt, archived or not, that holds a file with one of the hashes. */
export async function findReceiptWithFile(
  db: Db,
  hashes: string[],
  exceptId: string,
): Promise<string | null> {
  if (hashes.length === 0) return null;
  const [saved] = await db
    .select({ id: receipts.id })
    .from(attachments)
    .innerJoin(receipts, eq(receipts.id, attachments.receiptId))
    .where(
      and(
        or(inArray(attachments.sha256, hashes), inArray(attachments.sourceSha256, hashes)),
        eq(receipts.deleted, false),
        ne(receipts.id, exceptId),
      ),
    )
    .limit(1);
  return saved?.id ?? null;
}

/** The saved receipt that has one of the files which a draft adds, unless the user knows of it. */
export function findUnacceptedCopy(db: Db, draft: Draft): Promise<string | null> {
  const added = draft.copyAccepted ? [] : addedPages(draft);
  return findReceiptWithFile(
    db,
    added.flatMap((page) => [page.sha256, page.sourceSha256]),
    draft.id,
  );
}
