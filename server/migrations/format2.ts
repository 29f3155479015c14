// Each record becomes what a device's own migration makes of it, with the same id and version.
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { keyOf, withAttachmentIds } from '../../protocol/records';
import type { ServerDb } from '../tables';

const STATEMENTS = [
  "ALTER TABLE accounts ADD COLUMN id TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE records ADD COLUMN deleted INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE devices ADD COLUMN seen_at BIGINT',
  'ALTER TABLE devices ADD COLUMN format INTEGER',
  'ALTER TABLE devices ADD COLUMN told_stamp BIGINT NOT NULL DEFAULT 0',
  'UPDATE devices SET told_stamp = (SELECT last_stamp FROM accounts WHERE accounts.name = devices.account)',
];

const RECORDS_AT_ONCE = 500;

type Head = { kind: string; id: string; deleted: boolean };
type Former = Head & { content: { pages?: { sha256: string }[]; subTotals?: number[] } };

const ADDED_CONTENT: Record<string, object> = {
  receipt: { items: null, seller: null, origins: {}, consumable: false },
  merchant: { origin: 'edited' },
  category: { mergedInto: null },
};

function converted({ content: { pages = [], ...content }, ...head }: Former): [Head, Head[]] {
  const subTotals = content.subTotals?.map((amount) => ({ amount, leftOut: false }));
  const record = { ...head, content: { ...content, subTotals, ...ADDED_CONTENT[head.kind] } };
  const attachments = withAttachmentIds(head.id, pages).map(({ recordId, page }, position) => ({
    ...head,
    kind: 'attachment',
    id: recordId,
    content: { receiptId: head.id, position, ...page },
  }));
  return [record, attachments];
}

const columnsOf = (record: Head): { json: string; deleted: number } => ({
  json: JSON.stringify(record),
  deleted: Number(record.deleted),
});

/** Records keep their stamps, and attachments get new ones. Returns the last of those. */
async function convertAccount(db: ServerDb, account: string, lastStamp: number): Promise<number> {
  let newStamp = lastStamp;
  for (let since = 0; ;) {
    const rows = await db
      .selectFrom('records')
      .select(['key', 'stamp', 'json'])
      .where('account', '=', account)
      .where('stamp', '>', since)
      .where('stamp', '<=', lastStamp)
      .orderBy('stamp')
      .limit(RECORDS_AT_ONCE)
      .execute();
    if (rows.length === 0) return newStamp;

    for (const { key, stamp, json } of rows) {
      const [record, attachments] = converted(JSON.parse(json) as Former);
      await db
        .updateTable('records')
        .set(columnsOf(record))
        .where((row) => row.and({ account, key }))
        .execute();
      const added = attachments.map((one) => ({
        account,
        key: keyOf(one),
        stamp: ++newStamp,
        ...columnsOf(one),
      }));
      if (added.length > 0) await db.insertInto('records').values(added).execute();
      since = stamp;
    }
  }
}

export async function toFormat2(db: ServerDb): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  for (const { name, last_stamp } of await db
    .selectFrom('accounts')
    .select(['name', 'last_stamp'])
    .execute()) {
    await db
      .updateTable('accounts')
      .set({ id: randomUUID(), last_stamp: await convertAccount(db, name, last_stamp) })
      .where('name', '=', name)
      .execute();
  }
}
