// expo-sqlite's async API on real SQLite.
import Database from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { device } from './device';

export async function openDatabaseAsync(name) {
  mkdirSync(join(device.root, 'documents/SQLite'), { recursive: true });
  const db = new Database(join(device.root, 'documents/SQLite', name));
  db.pragma('synchronous = OFF');

  // better-sqlite3 is loaded once per worker, so its errors can come from another test file's realm.
  const attempt = async (sql, work) => {
    device.beforeStatement(sql);
    try {
      return work();
    } catch (error) {
      throw new Error(error.message);
    }
  };

  return {
    execAsync: (sql) => attempt(sql, () => void db.exec(sql)),
    runAsync: (sql, params = []) => attempt(sql, () => db.prepare(sql).run(params)),
    getAllAsync: (sql, params = []) => attempt(sql, () => db.prepare(sql).all(params)),
    getFirstAsync: (sql) => attempt(sql, () => db.prepare(sql).get() ?? null),
    prepareAsync: async (sql) => ({
      async executeForRawResultAsync(params) {
        const rows = await attempt(sql, () => {
          const statement = db.prepare(sql);
          if (statement.reader) return statement.raw().all(params);
          statement.run(params);
          return [];
        });
        return { getAllAsync: async () => Array.from(rows, (row) => [...row]) };
      },
      finalizeAsync: async () => undefined,
    }),
    closeAsync: async () => void db.close(),
  };
}
