// Several phones in one test. The app has one database, so they take turns.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';

import { hashOf, pageOf } from '@/server/testing/samples';
import { findReceipt, putReceipt } from '@/src/features/receipts/data/receiptStore';
import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { adoptConnection, currentApi, exchangeChanges } from '@/src/features/sync/data/connection';
import { closeDb, readDb, writeDb } from '@/src/infrastructure/database/database';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { device } from './standIns/device';
import { MemorySyncServer } from './standIns/syncServer';

export const SERVER_ADDRESS = 'http://127.0.0.1:8787';

let firstRoot;
beforeEach(() => {
  firstRoot = device.root;
});
afterEach(() => {
  device.root = firstRoot;
});

/** From here on, every request of the app goes to the returned server, and none to the network. */
export function serveFromMemory() {
  const server = new MemorySyncServer();
  axios.defaults.adapter = server.adapter;
  return server;
}

export const rootOf = (name) => join(firstRoot, name);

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

export async function editReceipt(id, changes) {
  const { merchantName: _name, updatedAt: _time, ...content } = await receiptWithId(id);
  const unused = await writeDb(['receipts'], (db) => putReceipt(db, id, { ...content, ...changes }));
  await removeAttachmentFiles(unused);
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
