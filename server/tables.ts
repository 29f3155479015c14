import type { Kysely } from 'kysely';

export interface Tables {
  accounts: { name: string; id: string; last_stamp: number };
  devices: {
    id: string;
    account: string;
    name: string;
    token_hash: string;
    joined_at: number;
    /** When it last synced or tried to, and in which format. Null until it has done so with this format. */
    seen_at: number | null;
    format: number | null;
    /** The highest stamp that it has been told. */
    told_stamp: number;
  };
  codes: { code_hash: string; account: string; expires_at: number };
  records: { account: string; key: string; stamp: number; deleted: number; json: string };
  media: { account: string; sha256: string; offered_at: number };
}

export type ServerDb = Kysely<Tables>;
