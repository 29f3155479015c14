import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { openDatabaseAsync, type SQLiteBindValue, type SQLiteDatabase } from 'expo-sqlite';

import { createSerialQueue } from '@/src/utils/serialQueue';

import { claimStorage } from './claimStorage';
import { migrate } from './migrations';

export const DATABASE_NAME = 'receipts.db';

/** What a write can touch. Screens, reminders and sync each listen for the topics that concern them. */
export const TOPICS = [
  'receipts',
  'merchants',
  'categories',
  'reminders',
  'drafts',
  'settings',
  'sync',
] as const;

export type Topic = (typeof TOPICS)[number];
export type Db = SqliteRemoteDatabase;

type ChangeListener = (topics: readonly Topic[]) => void;
type Session = { connection: SQLiteDatabase; db: Db };

const enqueue = createSerialQueue();
const listeners = new Set<ChangeListener>();
let session: Session | null = null;

function wrap(connection: SQLiteDatabase): Db {
  return drizzle(async (sql, params: SQLiteBindValue[], method) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
      const rows = method === 'run' ? [] : await result.getAllAsync();
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    } finally {
      // It fails whenever the statement has, and in a browser with an error that hides the reason.
      await statement.finalizeAsync().catch(() => undefined);
    }
  });
}

async function open(): Promise<Session> {
  await claimStorage();
  const connection = await openDatabaseAsync(DATABASE_NAME);
  try {
    await migrate(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return { connection, db: wrap(connection) };
}

/** One connection, one queue: `work` must not call `readDb` or `writeDb`, but pass `db` on. */
export function readDb<Result>(work: (db: Db) => PromiseLike<Result>): Promise<Result> {
  return enqueue(async () => work((session ??= await open()).db));
}

/** Runs one user action as one transaction, then announces its topics. */
export async function writeDb<Result>(
  topics: readonly Topic[],
  work: (db: Db) => PromiseLike<Result>,
): Promise<Result> {
  const result = await enqueue(async () => {
    const { connection, db } = (session ??= await open());
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const value = await work(db);
      await connection.execAsync('COMMIT');
      return value;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and refuses to do so again.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  });
  for (const listener of listeners) listener(topics);
  return result;
}

/** Calls `listener` after each committed write. Returns the function that stops it. */
export function onDbChange(listener: ChangeListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Waits for queued work. The next read or write opens the database again. */
export function closeDb(): Promise<void> {
  return enqueue(async () => {
    await session?.connection.closeAsync();
    session = null;
  });
}
