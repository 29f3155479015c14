import type { Bytes } from '@/src/infrastructure/files/FileStorage';

/** A file that is written from start to end. */
export interface ArchiveSink {
  write(bytes: Bytes): Promise<void>;
  /** Hands the whole file over. */
  finish(): Promise<void>;
  discard(): Promise<void>;
}

export interface ArchiveSource {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
}

export const ZIP_TYPE = 'application/zip';

/** Cloud drives and mail apps each have their own idea of a ZIP file's type. */
export const PICKED_TYPES = [ZIP_TYPE, 'application/x-zip-compressed', 'application/octet-stream'];

/** Whoever is given a backup reads it late, so its file is kept for this long. */
export const KEEP_FILE_MS = 60 * 60_000;
