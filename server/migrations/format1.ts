import { sql, type Kysely } from 'kysely';

const STATEMENTS = [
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

export async function toFormat1(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
}
