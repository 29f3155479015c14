import type { FileEntry } from '@zip.js/zip.js/index-native.cjs';

import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { Failure } from '@/src/utils/failure';

import { MAX_ENTRIES, type Listed } from '../domain/archiveLayout';
import type { ArchiveSink, ArchiveSource } from './archiveIo';
import { loadZipLibrary, type ZipLibrary } from './zipLibrary';

async function library(): Promise<ZipLibrary> {
  const zip = await loadZipLibrary();
  zip.configure({ useWebWorkers: false, chunkSize: 1024 * 1024 });
  return zip;
}

export interface ZipOutput {
  /** Text is compressed. Photos and PDFs are so already. */
  add(path: string, content: Bytes | string): Promise<void>;
  bytesWritten(): number;
  close(): Promise<void>;
}

export async function createZip(sink: ArchiveSink): Promise<ZipOutput> {
  const { ZipWriter, Uint8ArrayReader } = await library();
  let written = 0;
  const writer = new ZipWriter(
    new WritableStream<Bytes>({
      write(bytes) {
        written += bytes.length;
        return sink.write(bytes);
      },
    }),
  );
  return {
    async add(path, content) {
      const isText = typeof content === 'string';
      const bytes = isText ? new TextEncoder().encode(content) : content;
      await writer.add(path, new Uint8ArrayReader(bytes), { level: isText ? 6 : 0 });
    },
    bytesWritten: () => written,
    close: async () => void (await writer.close()),
  };
}

export interface ZipEntry extends Listed {
  /** Null where it cannot be unpacked, or is not as long as it says. */
  read(options?: { checkCrc32: boolean }): Promise<Bytes | null>;
}

async function startsAsZip(source: ArchiveSource): Promise<boolean> {
  return String.fromCharCode(...(await source.read(0, 4))) === 'PK\x03\x04';
}

export async function listZipEntries(source: ArchiveSource): Promise<ZipEntry[]> {
  const { Reader, ZipReader, Uint8ArrayWriter, ERR_UNSAFE_FILENAME } = await library();
  const reader = Object.assign(new Reader(source), {
    size: source.size,
    readUint8Array: (offset: number, length: number) => source.read(offset, length),
  });
  const toEntry = (entry: FileEntry): ZipEntry => ({
    filename: entry.filename,
    uncompressedSize: entry.uncompressedSize,
    read: (options) => entry.getData(new Uint8ArrayWriter(), options).catch(() => null),
  });

  const entries: ZipEntry[] = [];
  try {
    for await (const entry of new ZipReader(reader).getEntriesGenerator()) {
      if (!entry.directory && entries.push(toEntry(entry)) > MAX_ENTRIES) break;
    }
  } catch (cause) {
    if ((cause as Error).message === ERR_UNSAFE_FILENAME) throw new Failure('backup-unsafe', { cause });
    throw new Failure((await startsAsZip(source)) ? 'backup-damaged' : 'backup-foreign', { cause });
  }
  if (entries.length > MAX_ENTRIES) throw new Failure('backup-too-large');
  return entries;
}
