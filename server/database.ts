import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect, type Dialect, type Migration } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import type { Config } from './config';

interface Tables {
  accounts: { name: string; last_stamp: number };
  devices: { id: string; account: string; name: string; token_hash: string; joined_at: number };
  codes: { code_hash: string; account: string; expires_at: number };
  records: { account: string; key: string; stamp: number; json: string };
  media: { account: string; sha256: string; offered_at: number };
}

export type ServerDb = Kysely<Tables>;

const FORMAT_1 = [
  'CREATE TABLE accounts (name TEXT PRIMARY KEY, last_stamp BIGINT NOT NULL)',
  `CREATE TABLE devices (
    id TEXT PRIMARY KEY,
    account TEXT NOT NULL REFERENCES accounts,
    name TEXT NOT NULL,
    token_hash TEXT NOT NULL UNIQUE,
    joined_at BIGINT NOT NULL)`,
  `CREATE TABLE codes (
    code_hash TEXT PRIMARY KEY,
    account TEXT NOT NULL REFERENCES accounts,
    expires_at BIGINT NOT NULL)`,
  `CREATE TABLE records (
    account TEXT NOT NULL REFERENCES accounts,
    key TEXT NOT NULL,
    stamp BIGINT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (account, key))`,
  'CREATE INDEX records_by_stamp ON records (account, stamp)',
  `CREATE TABLE media (
    account TEXT NOT NULL REFERENCES accounts,
    sha256 TEXT NOT NULL,
    offered_at BIGINT NOT NULL,
    PRIMARY KEY (account, sha256))`,
];

/** A released entry is never changed: add the next. */
const MIGRATIONS: Record<string, Migration> = {
  '001': {
    async up(db) {
      for (const statement of FORMAT_1) await sql.raw(statement).execute(db);
    },
  },
};

function sqliteIn(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(folder, 'sync.db'));
  database.pragma('journal_mode = WAL');
  // A device forgets a change once it is acknowledged, so it must be on disk by then.
  database.pragma('synchronous = FULL');
  return new SqliteDialect({ database });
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
    throw error;
  }
  return db;
}
