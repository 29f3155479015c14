import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  Kysely,
  Migrator,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type Migration,
} from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Config } from './config';
import { toFormat1 } from './migrations/format1';
import { toFormat2 } from './migrations/format2';
import type { ServerDb, Tables } from './tables';

/** A released entry is never changed: add the next. */
const MIGRATIONS: Record<string, Migration> = { '001': { up: toFormat1 }, '002': { up: toFormat2 } };

/** Kysely migrates SQLite outside a transaction, so an interruption would leave half a format. */
class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new (class extends SqliteAdapter {
      override get supportsTransactionalDdl(): boolean {
        return true;
      }
    })();
  }
}

function sqliteIn(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'sync.db'));
  database.pragma('journal_mode = WAL');
  // A device forgets a change once it is acknowledged, so it must be on disk by then.
  database.pragma('synchronous = FULL');
  return new AtomicSqliteDialect({ database });
}

function postgresAt(connectionString: string): Dialect {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 });
  // Unheard, a connection that the database drops would end the process. Its query fails by itself.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => console.error(error.message));
  return new PostgresDialect({ pool });
}

export async function openServerDb({ DATABASE_URL, DATA_DIR }: Config): Promise<ServerDb> {
  const db = new Kysely<Tables>({ dialect: DATABASE_URL ? postgresAt(DATABASE_URL) : sqliteIn(DATA_DIR) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    await db.destroy();
    const isNewer = String(error).includes('previously executed migration');
    throw isNewer ? new Error('This data was written by a newer server. Update the server.') : error;
  }
  return db;
}
