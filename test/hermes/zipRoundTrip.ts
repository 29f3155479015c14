// Writes a backup's kinds of entry to a ZIP file in memory, and prints what is read back.
import { createZip, listZipEntries } from '@/src/features/backup/data/zipArchive';

async function roundTrip(): Promise<unknown> {
  const written: number[] = [];
  const done = async (): Promise<void> => undefined;
  const zip = await createZip({
    write: async (bytes) => bytes.forEach((byte) => written.push(byte)),
    finish: done,
    discard: done,
  });
  await zip.add('Belege für März.csv', 'Größe;49,90 €\n'.repeat(3));
  await zip.add('photo.jpg', Uint8Array.of(255, 216, 0, 1));
  await zip.close();

  const read = async (offset: number, length: number) =>
    Uint8Array.from(written.slice(offset, offset + length));
  const entries = await listZipEntries({ size: written.length, read });
  return Promise.all(
    entries.map(async (entry) => [entry.filename, [...(await entry.read({ checkCrc32: true }))!]]),
  );
}

roundTrip().then(
  (entries) => console.log(JSON.stringify(entries)),
  (error) => console.log(JSON.stringify(String(error.cause?.stack ?? error.stack))),
);
