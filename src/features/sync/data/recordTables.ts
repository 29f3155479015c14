import { inArray } from 'drizzle-orm';

import { BOUNDS, keyOf, recordSchema, type RecordKind, type SyncRecord } from '@/protocol/records';
import type { Version } from '@/protocol/versions';
import type { Db } from '@/src/infrastructure/database/database';
import {
  attachmentRecords,
  categories,
  merchants,
  receipts,
  transcripts,
} from '@/src/infrastructure/database/schema';

/** In the order of sending: a receipt goes last, so that it arrives whole. */
export const TABLES = {
  attachment: attachmentRecords,
  transcript: transcripts,
  category: categories,
  merchant: merchants,
  receipt: receipts,
} satisfies Record<RecordKind, unknown>;

export const RECORD_KINDS = Object.keys(TABLES) as RecordKind[];

export type RecordName = { kind: RecordKind; id: string };

/** The ids of each kind that is among `names`. */
export function idsByKind(names: readonly RecordName[]): [RecordKind, string[]][] {
  return RECORD_KINDS.map((kind): [RecordKind, string[]] => [
    kind,
    names.filter((name) => name.kind === kind).map(({ id }) => id),
  ]).filter(([, ids]) => ids.length > 0);
}

/** The text of a very long file is cut to what a record holds. */
function contentOf(row: (typeof TABLES)[RecordKind]['$inferSelect']): object {
  if (!('text' in row)) return row;
  return {
    ...row,
    text: row.text.slice(0, BOUNDS.transcriptCharacters),
    items: row.items.slice(0, BOUNDS.transcriptItems),
  };
}

/** The rows as records. One that the protocol would refuse is left out. */
export async function readRecords(db: Db, names: readonly RecordName[]): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const [kind, ids] of idsByKind(names)) {
    const table = TABLES[kind];
    for (const row of await db.select().from(table).where(inArray(table.id, ids))) {
      // Parsing drops the columns that stay on the device.
      const { data } = recordSchema.safeParse({ ...row, kind, content: contentOf(row) });
      if (data) records.push(data);
    }
  }
  return records;
}

export type StoredVersion = Version & { deleted: boolean };

/** This device's versions of these records, by `keyOf`. */
export async function readVersions(
  db: Db,
  names: readonly RecordName[],
): Promise<Map<string, StoredVersion>> {
  const versions = new Map<string, StoredVersion>();
  for (const [kind, ids] of idsByKind(names)) {
    const { id, updatedAt, updatedBy, deleted } = TABLES[kind];
    const rows = await db
      .select({ id, updatedAt, updatedBy, deleted })
      .from(TABLES[kind])
      .where(inArray(id, ids));
    for (const row of rows) versions.set(keyOf({ kind, id: row.id }), row);
  }
  return versions;
}
