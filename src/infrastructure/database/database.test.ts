import { eq, sql } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { closeDb, onDbChange, readDb, writeDb } from './database';
import { readLocalValue, writeLocalValue } from './localValues';
import * as schema from './schema';
import { updateStamp } from './stamps';

test('the migrations create the columns that queries expect', async () => {
  for (const table of Object.values(schema)) {
    const { name, columns } = getTableConfig(table);
    const created = await readDb((db) => db.values(sql`SELECT name FROM pragma_table_info(${name})`));
    expect(created.flat().sort()).toEqual(columns.map((column) => column.name).sort());
  }
});

test('a failed write changes nothing, announces nothing and spares the write beside it', async () => {
  const heard = jest.fn();
  const stop = onDbChange(heard);
  const failing = writeDb(['drafts'], async (db) => {
    await writeLocalValue(db, 'first', 1);
    throw new Error('refused');
  });
  const passing = writeDb(['settings'], (db) => writeLocalValue(db, 'second', 2));

  await expect(failing).rejects.toThrow('refused');
  await passing;
  stop();
  expect(await readDb((db) => readLocalValue(db, 'first'))).toBeUndefined();
  expect(await readDb((db) => readLocalValue(db, 'second'))).toBe(2);
  expect(heard.mock.calls).toEqual([[['settings']]]);
});

test('data from a newer release is refused, not rewritten', async () => {
  await writeDb([], (db) => db.run(sql`PRAGMA user_version = 999`));
  await closeDb();
  await expect(readDb((db) => readLocalValue(db, 'any'))).rejects.toMatchObject({ code: 'newer-data' });
});

test('a change is stamped after the one before it, even when the clock is behind', async () => {
  const future = Date.now() + 86_400_000;
  const first = eq(schema.categories.sort, 0);
  const [row] = await writeDb([], async (db) => {
    await db.update(schema.categories).set({ updatedAt: future }).where(first);
    return db
      .update(schema.categories)
      .set(await updateStamp(db))
      .where(first)
      .returning();
  });
  expect(row).toMatchObject({ updatedAt: future + 1, queued: true });
});
