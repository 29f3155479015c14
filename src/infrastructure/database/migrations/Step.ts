import type { SQLiteDatabase } from 'expo-sqlite';

/** SQL, or code for what SQL cannot do. It runs inside the transaction of its format. */
export type Step = string | ((connection: SQLiteDatabase) => Promise<void>);
