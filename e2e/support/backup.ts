import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { Writable } from 'node:stream';

import type { Download, Page } from '@playwright/test';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/index-native.cjs';

import { MAX_BATCH_RECORDS } from '@/protocol/calls';
import { attachmentRecord, hashOf, receiptRecord } from '@/server/testing/samples';
import {
  MANIFEST_PATH,
  manifestOf,
  partPath,
  preferencesSchema,
} from '@/src/features/backup/domain/archiveLayout';
import { chunksOf } from '@/src/utils/chunks';

// These drive the English interface.

/** A backup of `count` receipts, each with 2 KB of text and a file of random bytes. */
export async function writeSampleBackup(path: string, count: number, fileBytes: number): Promise<void> {
  const zip = new ZipWriter(Writable.toWeb(createWriteStream(path)) as WritableStream, { level: 0 });
  const add = (name: string, bytes: Buffer): Promise<unknown> =>
    zip.add(name, new Uint8ArrayReader(new Uint8Array(bytes)));
  const files: Record<string, string> = {};
  const records: object[] = [];
  for (let index = 1; index <= count; index++) {
    const [bytes, receipt] = [randomBytes(fileBytes), receiptRecord({}, { product: `Product ${index}` })];
    await add((files[hashOf(bytes)] = `originals/${index}.jpg`), bytes);
    const text = Array.from(
      { length: 64 },
      (_, line) => `Article ${index * 64 + line} of the shop 12,99`,
    ).join('\n');
    const transcript = { ...receipt, kind: 'transcript', content: { text, items: [], language: 'en' } };
    records.push(attachmentRecord(receipt, bytes), transcript, receipt);
  }
  const parts = chunksOf(records, MAX_BATCH_RECORDS);
  for (const [index, part] of parts.entries()) await add(partPath(index), Buffer.from(JSON.stringify(part)));
  const preferences = preferencesSchema.parse({});
  await add(MANIFEST_PATH, Buffer.from(manifestOf({ parts: parts.length, files, preferences })));
  await zip.close();
}

const LIMIT_MS = 20 * 60_000;

/** On the Export screen. */
export async function startRestore(page: Page, path: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Restore/ }).click();
  await (await chooser).setFiles(path);
}

export function waitUntilRestored(page: Page): Promise<void> {
  return page.getByText(/restored\.|here already\./).waitFor({ timeout: LIMIT_MS });
}

/** On the Export screen. */
export async function backUp(page: Page): Promise<Download> {
  const download = page.waitForEvent('download', { timeout: LIMIT_MS });
  await page.getByRole('button', { name: /^Back up everything/ }).click();
  return download;
}
