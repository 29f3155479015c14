// Reads receipts that have pages but no transcript: those saved before text was kept, or while reading failed.
import { and, desc, eq, sql } from 'drizzle-orm';

import { textReader } from '@/src/features/reading/data';
import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { readingAttempts, receipts } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import type { Attachment } from '../domain/receipt';
import { listPages } from './attachmentStore';
import { putTranscript } from './transcriptStore';

const MOST_ATTEMPTS = 5;

const attempts = sql`coalesce((SELECT count FROM reading_attempts WHERE id = receipts.id), 0)`;
// The text stands before `deleted` in a transcript's row, so the index of tombstones spares reading it.
const isUnread = sql`${receipts.deleted} = 0
  AND (NOT EXISTS (SELECT 1 FROM transcripts WHERE id = receipts.id)
    OR ${receipts.id} IN (SELECT id FROM transcripts WHERE deleted = 1))
  AND EXISTS (SELECT 1 FROM attachments WHERE receipt_id = receipts.id)`;

async function listDue(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(isUnread, sql`${attempts} < ${MOST_ATTEMPTS}`))
    .orderBy(attempts, desc(receipts.purchaseDate));
  return rows.map(({ id }) => id);
}

/** Empty once the receipt has been read, or deleted. */
async function unreadPagesOf(db: Db, id: string): Promise<Attachment[]> {
  return (await db.$count(receipts, and(eq(receipts.id, id), isUnread))) > 0 ? listPages(db, id) : [];
}

function countAttempt(id: string, step: 1 | -1): Promise<unknown> {
  return writeDb([], (db) =>
    db
      .insert(readingAttempts)
      .values({ id, count: Math.max(0, step) })
      .onConflictDoUpdate({ target: readingAttempts.id, set: { count: sql`count + ${step}` } }),
  );
}

const hashesOf = (pages: Attachment[]): string => pages.map(({ sha256 }) => sha256).join();

type Outcome = 'read' | 'skipped' | 'failed' | 'no-engine';

async function readOne(id: string, signal: AbortSignal): Promise<Outcome> {
  const pages = await readDb((db) => unreadPagesOf(db, id));
  // Sync brings a receipt before its files.
  const present = await Promise.all(pages.map(({ localPath }) => documentFiles.exists(localPath)));
  if (pages.length === 0 || present.includes(false) || signal.aborted) return 'skipped';

  // Counted first, so that a page that ends the app is not tried at every launch.
  await countAttempt(id, 1);
  const result = await textReader.read(pages, { signal }).catch(() => null);
  if (signal.aborted) {
    await countAttempt(id, -1);
    return 'skipped';
  }
  if (result?.unread.some(({ cause }) => cause === 'engine')) return 'no-engine';
  if (!result || result.unread.length === result.pages.length) return 'failed';

  await writeDb(['receipts', 'reminders'], async (db) => {
    if (hashesOf(await unreadPagesOf(db, id)) !== hashesOf(pages)) return;
    await putTranscript(db, id, {
      text: result.text,
      items: result.items,
      language: result.language ?? null,
    });
  });
  return 'read';
}

/**
 * For one run of the app, in which no receipt is tried twice. The function that it returns reads what is due,
 * newest first, until its signal is aborted. It writes transcripts and changes no receipt.
 */
export function createLateReader(): (signal: AbortSignal) => Promise<void> {
  const failed = new Set<string>();
  let hasEngine = true;

  return async (signal) => {
    for (const id of hasEngine ? await readDb(listDue) : []) {
      if (signal.aborted || !hasEngine) return;
      if (failed.has(id)) continue;
      const outcome = await readOne(id, signal);
      if (outcome === 'failed') failed.add(id);
      hasEngine = outcome !== 'no-engine';
    }
  };
}
