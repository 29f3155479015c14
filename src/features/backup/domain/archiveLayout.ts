import { z } from 'zod';

import { FORMAT, sha256Schema } from '@/protocol/records';
import { settingsSchema } from '@/src/features/settings/domain';
import { Failure } from '@/src/utils/failure';
import { MAX_FILE_BYTES } from '@/src/utils/limits';

export const MANIFEST_PATH = 'data/backup.json';
export const CSV_PATH = 'receipts.csv';
export const MAX_ENTRIES = 200_000;

const APP = 'receipt-warranty-manager';

/** Each part is a list of sync records, small enough to be held at once. */
export const partPath = (index: number): string => `data/records-${String(index + 1).padStart(5, '0')}.json`;

/** The language, the purchase and sync belong to a device. */
export const preferencesSchema = settingsSchema.omit({ language: true, syncEnabled: true, unlocked: true });

const contentsSchema = z.object({
  parts: z.int().min(0).max(MAX_ENTRIES),
  /** Where the file of each hash is. */
  files: z.record(sha256Schema, z.string()),
  preferences: preferencesSchema,
});

export type Contents = z.infer<typeof contentsSchema>;

export function manifestOf(contents: Contents): string {
  return JSON.stringify({ app: APP, format: FORMAT, ...contents }, null, 1);
}

export function contentsOf(manifest: unknown): Contents {
  const head = z.object({ app: z.literal(APP), format: z.int() }).safeParse(manifest).data;
  if (!head) throw new Failure('backup-foreign');
  if (head.format > FORMAT) throw new Failure('backup-newer');
  const { data } = contentsSchema.safeParse(manifest);
  if (!data) throw new Failure('backup-damaged');
  return data;
}

export type Listed = { filename: string; uncompressedSize: number };

/** The entries by their path in the backup. One that was unpacked and zipped again has a folder around it. */
export function byBackupPath<Entry extends Listed>(entries: readonly Entry[]): Map<string, Entry> {
  const manifest = entries.find(({ filename }) => `/${filename}`.endsWith(`/${MANIFEST_PATH}`));
  if (!manifest) throw new Failure('backup-foreign');
  if (entries.some((entry) => entry.uncompressedSize > MAX_FILE_BYTES)) throw new Failure('backup-too-large');
  const folder = manifest.filename.slice(0, -MANIFEST_PATH.length);
  const inside = entries.filter(({ filename }) => filename.startsWith(folder));
  return new Map(inside.map((entry) => [entry.filename.slice(folder.length).normalize('NFC'), entry]));
}

/** Gives out paths such as "originals/2024/2024-03-10 Shop Toaster (2).jpg", no two equal but for case. */
export function createOriginalPaths(): (name: string, extension: string) => string {
  const counts = new Map<string, number>();
  const taken = new Set<string>();
  return (name, extension) => {
    const stem = `originals/${name.slice(0, 4)}/${name.normalize('NFC')}`;
    const key = `${stem}.${extension}`.toLowerCase();
    for (let count = (counts.get(key) ?? 0) + 1; ; count++) {
      const path = `${stem}${count > 1 ? ` (${count})` : ''}.${extension}`;
      if (taken.has(path.toLowerCase())) continue;
      counts.set(key, count);
      taken.add(path.toLowerCase());
      return path;
    }
  };
}
