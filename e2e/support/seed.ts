// Fills a browser profile without the interface: the app's database file is taken out of the origin's private
// file system, changed in Node and put back.
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';

import type { Page } from '@playwright/test';
import Database from 'better-sqlite3';
import { eq } from 'drizzle-orm';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';

import { withAttachmentIds } from '@/protocol/records';
import type { Settings } from '@/src/features/settings/domain/settings';
import {
  attachmentRecords,
  attachments,
  localValues,
  merchants,
  receipts,
  transcripts,
} from '@/src/infrastructure/database/schema';
import { fold } from '@/src/utils/folding';
import { SAMPLE_RECEIPT } from '@/test/support/sampleReceipt';

export type SeededReceipt = Partial<typeof receipts.$inferInsert> & {
  merchant?: string;
  /** What was read from its pages. */
  text?: string;
  /** Paths of JPEG, PNG or PDF files on this computer. */
  files?: { path: string; pageCount?: number }[];
};

// expo-sqlite keeps each database in a pooled file, behind a header that starts with its name.
const POOL = { folder: 'expo-sqlite', headerBytes: 4096 };
const DATABASE = 'receipts.db';
const BLANK_PAGE = '/seeding';
const MIME_TYPES: Record<string, string> = { '.pdf': 'application/pdf', '.png': 'image/png' };

async function writeOriginFile(page: Page, path: string, bytes: Buffer): Promise<void> {
  await page.evaluate(
    async ([folderName, name, base64]) => {
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle(folderName, { create: true });
      const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0)));
      await stream.close();
    },
    [...path.split('/'), bytes.toString('base64')] as [string, string, string],
  );
}

/** Undefined where the pool has no file of that name. */
async function readPooledFile(
  page: Page,
  name: string,
): Promise<{ path: string; bytes: Buffer } | undefined> {
  const found = await page.evaluate(
    async ([folderName, header]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(folderName);
      for await (const slot of folder.keys()) {
        const handle = await folder.getFileHandle(slot);
        // The app's worker lets go of its files a moment after its page has gone.
        while (
          !(await handle.createWritable().then(
            (stream) => stream.abort().then(() => true),
            () => false,
          ))
        ) {
          await new Promise((resolve) => setTimeout(resolve, 50));
        }
        const file = await handle.getFile();
        if (!(await file.slice(0, 512).text()).includes(header)) continue;
        const reader = new FileReader();
        reader.readAsDataURL(file);
        await new Promise((resolve) => reader.addEventListener('load', resolve));
        return { slot, base64: String(reader.result).split(',')[1] ?? '' };
      }
    },
    [POOL.folder, `/${name}\0`] as const,
  );
  return found && { path: `${POOL.folder}/${found.slot}`, bytes: Buffer.from(found.base64, 'base64') };
}

/** A write that is cut off leaves a journal, whose rollback would undo the seeding. Then the app gets longer. */
async function startAndLeave(page: Page, stayMs = 50): Promise<void> {
  await page.goto('/');
  await page.getByRole('tablist').waitFor();
  await page.waitForTimeout(stayMs);
  await page.route(BLANK_PAGE, (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto(BLANK_PAGE);
  const journal = await readPooledFile(page, `${DATABASE}-journal`);
  // SQLite ignores a journal that starts with a zero, and leaves it there.
  if (journal?.bytes[POOL.headerBytes]) await startAndLeave(page, stayMs * 3);
}

/** Starts the app once, leaves it and runs `edit` on its database. Open the app again afterwards. */
export async function editDatabase(page: Page, edit: (db: BetterSQLite3Database) => void): Promise<void> {
  await startAndLeave(page);
  const file = await readPooledFile(page, DATABASE);
  if (!file) throw new Error('The app has not made its database.');

  const { path, bytes } = file;
  const connection = new Database(bytes.subarray(POOL.headerBytes));
  connection.transaction(() => edit(drizzle(connection)))();
  await writeOriginFile(
    page,
    path,
    Buffer.concat([bytes.subarray(0, POOL.headerBytes), connection.serialize()]),
  );
  connection.close();
}

/** Adds receipts, without reminders, and returns their ids. `settings` replace the stored ones. */
export async function seedBrowser(
  page: Page,
  seeds: readonly SeededReceipt[],
  settings?: Partial<Settings>,
): Promise<string[]> {
  const stamp = { updatedAt: Date.now(), updatedBy: 'seed', queued: true };
  const ids: string[] = [];
  const files = new Map<string, Buffer>();

  await editDatabase(page, (db) => {
    if (settings) {
      db.insert(localValues)
        .values({ key: 'settings', value: settings })
        .onConflictDoUpdate({ target: localValues.key, set: { value: settings } })
        .run();
    }
    const merchantIds = new Map(
      db
        .select()
        .from(merchants)
        .all()
        .map(({ name, id }) => [name, id]),
    );

    for (const { merchant, files: pages = [], text, id = randomUUID(), ...rest } of seeds) {
      if (merchant && !merchantIds.has(merchant)) {
        const row = { id: randomUUID(), name: merchant, nameFolded: fold(merchant), ...stamp };
        db.insert(merchants).values(row).run();
        merchantIds.set(merchant, row.id);
      }
      db.insert(receipts)
        .values({
          ...SAMPLE_RECEIPT,
          id,
          merchantId: merchantIds.get(merchant ?? ''),
          createdAt: stamp.updatedAt - seeds.length + ids.push(id),
          ...stamp,
          ...rest,
        })
        .run();
      if (text !== undefined)
        db.insert(transcripts)
          .values({ id, text, items: [], ...stamp })
          .run();

      for (const [position, { path, pageCount = 1 }] of pages.entries()) {
        const bytes = readFileSync(path);
        const sha256 = createHash('sha256').update(bytes).digest('hex');
        const localPath = `attachments/${randomUUID()}${extname(path)}`;
        files.set(localPath, bytes);
        db.insert(attachments)
          .values({
            id: randomUUID(),
            receiptId: id,
            position,
            kind: extname(path) === '.pdf' ? 'pdf' : 'image',
            mimeType: MIME_TYPES[extname(path)] ?? 'image/jpeg',
            localPath,
            pageCount,
            bytes: bytes.length,
            sha256,
            sourceSha256: sha256,
          })
          .run();
      }
      const stored = db.select().from(attachments).where(eq(attachments.receiptId, id)).all();
      for (const { recordId, page } of withAttachmentIds(id, stored)) {
        db.insert(attachmentRecords)
          .values({ ...page, id: recordId, ...stamp })
          .run();
      }
    }
  });
  for (const [path, bytes] of files) await writeOriginFile(page, path, bytes);
  return ids;
}

/** `count` receipts named "Product 1" and up, for `seedBrowser`. */
export function numberedReceipts(count: number): SeededReceipt[] {
  return Array.from({ length: count }, (_, index) => ({ product: `Product ${index + 1}` }));
}
