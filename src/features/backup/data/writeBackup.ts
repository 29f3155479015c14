import { eq } from 'drizzle-orm';

import { inBatches, MAX_BATCH_RECORDS } from '@/protocol/calls';
import { ALL_DATES, countReceiptsIn, csvOf } from '@/src/features/export/data';
import { fileNameOf } from '@/src/features/receipts/domain';
import { readSettings } from '@/src/features/settings/data';
import { listRecordNames, readRecords, type RecordName } from '@/src/features/sync/data';
import { readDb } from '@/src/infrastructure/database/database';
import { attachments, merchants, receipts } from '@/src/infrastructure/database/schema';
import { extensionOf } from '@/src/infrastructure/files/attachmentFiles';
import { inspectFile } from '@/src/infrastructure/files/checkedFiles';
import type { Translate } from '@/src/infrastructure/localization/texts';
import { chunksOf } from '@/src/utils/chunks';

import {
  createOriginalPaths,
  CSV_PATH,
  MANIFEST_PATH,
  manifestOf,
  partPath,
  preferencesSchema,
  type Contents,
} from '../domain/archiveLayout';
import type { BackupSummary, Report } from '../domain/job';
import type { ArchiveSink } from './archiveIo';
import { createZip, type ZipOutput } from './zipArchive';

type Tally = Omit<Contents, 'preferences'> & { leftOut: number };

async function addRecords(zip: ZipOutput, tally: Tally, names: RecordName[]): Promise<void> {
  const records = await readDb((db) => readRecords(db, names));
  tally.leftOut += names.length - records.length;
  const lines = records.map((record) => JSON.stringify(record));
  for (const batch of inBatches(lines, (line) => line.length)) {
    await zip.add(partPath(tally.parts++), `[\n${batch.join(',\n')}\n]\n`);
  }
}

async function addOriginals(zip: ZipOutput, tally: Tally, report: Report): Promise<void> {
  const { sha256, localPath, mimeType } = attachments;
  const { purchaseDate, product } = receipts;
  const pages = await readDb((db) =>
    db
      .select({ sha256, localPath, mimeType, purchaseDate, product, merchantName: merchants.name })
      .from(attachments)
      .innerJoin(receipts, eq(receipts.id, attachments.receiptId))
      .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
      .orderBy(purchaseDate, receipts.id, attachments.position),
  );
  const pathFor = createOriginalPaths();
  for (const [index, page] of pages.entries()) {
    report(index, pages.length);
    const found = await inspectFile(page);
    if (typeof found === 'string') {
      tally.leftOut++;
      continue;
    }
    const path = pathFor(fileNameOf(page), extensionOf(page.mimeType));
    await zip.add(path, found);
    tally.files[page.sha256] = path;
  }
  report(pages.length, pages.length);
}

/** Adds the manifest to what `fill` wrote. Nothing is handed over unless it is whole. */
async function writeArchive(
  sink: ArchiveSink,
  fill: (zip: ZipOutput, tally: Tally) => Promise<void>,
): Promise<Tally> {
  try {
    const zip = await createZip(sink);
    const tally: Tally = { parts: 0, files: {}, leftOut: 0 };
    await fill(zip, tally);
    const preferences = preferencesSchema.parse(await readDb(readSettings));
    await zip.add(MANIFEST_PATH, manifestOf({ parts: tally.parts, files: tally.files, preferences }));
    await zip.close();
    await sink.finish();
    return tally;
  } catch (error) {
    await sink.discard();
    throw error;
  }
}

const listEverything = (): Promise<RecordName[]> => readDb((db) => listRecordNames(db, 'all'));

/** Holds one file or one part in memory at a time. */
export async function writeBackup(sink: ArchiveSink, t: Translate, report: Report): Promise<BackupSummary> {
  const count = await readDb((db) => countReceiptsIn(db, ALL_DATES));
  const { leftOut } = await writeArchive(sink, async (zip, tally) => {
    await zip.add(CSV_PATH, await csvOf(ALL_DATES, t));
    for (const names of chunksOf(await listEverything(), MAX_BATCH_RECORDS)) {
      report(0, 0);
      await addRecords(zip, tally, names);
    }
    await addOriginals(zip, tally, report);
  });
  return { receipts: count, leftOut };
}

/** A backup without the files, and with as much of the receipts' text as fits into about `maxBytes`. */
export async function writeCompactBackup(sink: ArchiveSink, maxBytes: number): Promise<void> {
  await writeArchive(sink, async (zip, tally) => {
    const all = await listEverything();
    const texts = all.filter(({ kind }) => kind === 'transcript');
    const rest = all.filter(({ kind }) => kind !== 'transcript');
    for (const names of chunksOf(rest, MAX_BATCH_RECORDS)) await addRecords(zip, tally, names);
    for (const names of chunksOf(texts.reverse(), MAX_BATCH_RECORDS)) {
      if (zip.bytesWritten() < maxBytes) await addRecords(zip, tally, names);
    }
  });
}
