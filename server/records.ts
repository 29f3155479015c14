import { inBatches, MAX_BATCH_RECORDS } from '../protocol/calls';
import { keyOf, type SyncRecord } from '../protocol/records';
import { isLater } from '../protocol/versions';
import type { ServerDb } from './tables';

const fromJson = (json: string): SyncRecord => JSON.parse(json) as SyncRecord;

/** Keeps the later version of each record, under a new stamp. Returns the account's latest stamp. */
export async function storeRecords(db: ServerDb, account: string, records: SyncRecord[]): Promise<number> {
  if (records.length === 0) return 0;
  return db.transaction().execute(async (transaction) => {
    // Taking the stamps locks the account's row, so they become visible in order and a pull misses none.
    // They follow the clock, so that a database restored from a backup does not hand one out twice.
    const now = Date.now();
    const { last_stamp: lastStamp } = await transaction
      .updateTable('accounts')
      .set((row) => ({
        last_stamp: row(
          row.case().when('last_stamp', '<', now).then(now).else(row.ref('last_stamp')).end(),
          '+',
          records.length,
        ),
      }))
      .where('name', '=', account)
      .returning('last_stamp')
      .executeTakeFirstOrThrow();

    const stored = await transaction
      .selectFrom('records')
      .select(['key', 'json'])
      .where('account', '=', account)
      .where('key', 'in', records.map(keyOf))
      .execute();
    const latest = new Map(stored.map(({ key, json }) => [key, fromJson(json)]));
    for (const record of records) {
      const rival = latest.get(keyOf(record));
      if (!rival || isLater(record, rival)) latest.set(keyOf(record), record);
    }

    const rows = records
      .filter((record) => latest.get(keyOf(record)) === record)
      .map((record, index, winners) => ({
        account,
        key: keyOf(record),
        stamp: lastStamp - winners.length + index + 1,
        deleted: Number(record.deleted),
        json: JSON.stringify(record),
      }));
    if (rows.length === 0) return lastStamp;
    await transaction
      .insertInto('records')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['account', 'key']).doUpdateSet((row) => ({
          stamp: row.ref('excluded.stamp'),
          deleted: row.ref('excluded.deleted'),
          json: row.ref('excluded.json'),
        })),
      )
      .execute();
    return lastStamp;
  });
}

export async function changesSince(
  db: ServerDb,
  account: string,
  since: number,
): Promise<{ changes: { stamp: number; record: SyncRecord }[]; more: boolean }> {
  const rows = await db
    .selectFrom('records')
    .select(['stamp', 'json'])
    .where('account', '=', account)
    .where('stamp', '>', since)
    .orderBy('stamp')
    .limit(MAX_BATCH_RECORDS + 1)
    .execute();
  const [page = []] = inBatches(rows, (row) => row.json.length);
  return {
    changes: page.map(({ stamp, json }) => ({ stamp, record: fromJson(json) })),
    more: page.length < rows.length,
  };
}
