// Several phones in one test. The app has one database, so they take turns.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';
import { eq } from 'drizzle-orm';

import { keyOf } from '@/protocol/records';
import { hashOf, pageOf } from '@/server/testing/samples';
import { resolveMerchant } from '@/src/features/merchants/data/merchantMatching';
import { sellerEvidenceOf } from '@/src/features/merchants/domain/evidence';
import { listPages } from '@/src/features/receipts/data/attachmentStore';
import { findReceipt, putReceipt } from '@/src/features/receipts/data/receiptStore';
import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { adoptConnection, currentApi, exchangeChanges } from '@/src/features/sync/data/connection';
import { listRecordNames } from '@/src/features/sync/data/outbox';
import { readRecords, TABLES } from '@/src/features/sync/data/recordTables';
import { closeDb, readDb, writeDb } from '@/src/infrastructure/database/database';
import { attachments, receipts } from '@/src/infrastructure/database/schema';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { seedReceipt } from './seed';
import { device } from './standIns/device';
import { MemorySyncServer } from './standIns/syncServer';

export const SERVER_ADDRESS = 'http://127.0.0.1:8787';

/** From here on, every request of the app goes to the returned server, and none to the network. */
export function serveFromMemory() {
  const server = new MemorySyncServer();
  axios.defaults.adapter = server.adapter;
  return server;
}

export const rootOf = (name) => join(device.firstRoot, name);

export async function pickUp(name) {
  await closeDb();
  device.root = rootOf(name);
  for (const folder of ['documents', 'cache']) mkdirSync(join(device.root, folder), { recursive: true });
}

export async function connectTo(server, account = server.account()) {
  await changeSettings({ syncEnabled: true });
  await adoptConnection(SERVER_ADDRESS, server.issueToken(account), account.id);
}

/** Resolves to the number of records and files left over. */
export const syncOnce = async () => exchangeChanges(await currentApi());

export const receiptWithId = (id) => readDb((db) => findReceipt(db, id));

/** Syncs both devices, expects `read` to give the same on each, and returns that. The phone is in hand after. */
export async function agreed(read = () => null) {
  const results = [];
  for (const name of ['phone', 'tablet', 'phone', 'tablet', 'phone']) {
    await pickUp(name);
    await syncOnce();
    results.push(await read());
  }
  expect(results.at(-1)).toEqual(results.at(-2));
  return results.at(-1);
}

export async function editReceipt(id, changes) {
  const unused = await writeDb(['receipts'], async (db) => {
    const [row] = await db.select().from(receipts).where(eq(receipts.id, id));
    return putReceipt(db, id, { ...row, pages: await listPages(db, id), ...changes });
  });
  await removeAttachmentFiles(unused);
}

export async function attachPage(id, text) {
  await editReceipt(id, { pages: [...(await receiptWithId(id)).pages, await pageWith(text)] });
}

/** A receipt whose seller was read, filed as Review files it. */
export async function saveSlip(printedName, details = {}, content = {}, id = undefined) {
  const shop = { printedName, seller: details };
  const merchantId = await writeDb(['merchants'], (db) =>
    resolveMerchant(db, { ...shop, name: printedName }),
  );
  return seedReceipt({ merchantId, seller: sellerEvidenceOf(shop), ...content }, id);
}

/** A page whose file holds `text`. */
export async function pageWith(text) {
  const bytes = new Uint8Array(Buffer.from(text));
  const localPath = await writeAttachmentFile(bytes, 'image/jpeg');
  return { ...pageOf(bytes), id: hashOf(localPath), localPath };
}

/** What the files of the receipt's pages hold, with null for one that is missing. */
export async function pageTexts(id) {
  const textOf = async ({ localPath }) =>
    (await documentFiles.exists(localPath))
      ? Buffer.from(await documentFiles.read(localPath)).toString()
      : null;
  return Promise.all((await receiptWithId(id)).pages.map(textOf));
}

/** All that this device would send. */
export async function allRecords() {
  const records = await readDb(async (db) => readRecords(db, await listRecordNames(db, 'all')));
  return records.sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
}

/** The same as stored, with the pages. */
export const allRows = () =>
  readDb((db) =>
    Promise.all([...Object.values(TABLES), attachments].map((table) => db.select().from(table))),
  );
