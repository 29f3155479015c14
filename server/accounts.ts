import { createHash, randomBytes, randomInt } from 'node:crypto';

import { CODE_MINUTES } from '@/src/features/sync/domain/protocol';

import type { ServerDb } from './database';

// Crockford's base 32, which has no letter that looks like a digit. Ten of them are 50 bits.
const CODE_SYMBOLS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

const hashOf = (secret: string): string => createHash('sha256').update(secret).digest('hex');

function hashOfCode(typed: string): string {
  return hashOf(
    typed
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}

/** False if the name is taken. */
export async function addAccount(db: ServerDb, name: string): Promise<boolean> {
  const added = await db
    .insertInto('accounts')
    .values({ name, last_stamp: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .returning('name')
    .execute();
  return added.length > 0;
}

export async function listAccounts(db: ServerDb): Promise<string[]> {
  const rows = await db.selectFrom('accounts').select('name').orderBy('name').execute();
  return rows.map((row) => row.name);
}

/** A code that lets one device join the account. */
export async function issueCode(db: ServerDb, account: string): Promise<string> {
  const group = (): string =>
    Array.from({ length: 5 }, () => CODE_SYMBOLS[randomInt(CODE_SYMBOLS.length)]).join('');
  const code = `${group()}-${group()}`;
  await db.deleteFrom('codes').where('expires_at', '<=', Date.now()).execute();
  await db
    .insertInto('codes')
    .values({ code_hash: hashOfCode(code), account, expires_at: Date.now() + CODE_MINUTES * 60_000 })
    .execute();
  return code;
}

/** The new device's token, or null for a code that is wrong, used or expired. */
export function redeemCode(db: ServerDb, code: string, deviceName: string): Promise<string | null> {
  return db.transaction().execute(async (transaction) => {
    const redeemed = await transaction
      .deleteFrom('codes')
      .where('code_hash', '=', hashOfCode(code))
      .where('expires_at', '>', Date.now())
      .returning('account')
      .executeTakeFirst();
    if (!redeemed) return null;

    const token = randomBytes(32).toString('base64url');
    await transaction
      .insertInto('devices')
      .values({
        id: randomBytes(6).toString('hex'),
        account: redeemed.account,
        name: deviceName,
        token_hash: hashOf(token),
        joined_at: Date.now(),
      })
      .execute();
    return token;
  });
}

export async function accountOfToken(db: ServerDb, token: string): Promise<string | null> {
  const device = await db
    .selectFrom('devices')
    .select('account')
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  return device?.account ?? null;
}

type Device = { id: string; account: string; name: string; joined_at: number };

export function listDevices(db: ServerDb): Promise<Device[]> {
  return db
    .selectFrom('devices')
    .select(['id', 'account', 'name', 'joined_at'])
    .orderBy('joined_at')
    .execute();
}

/** Also voids the account's open codes, since that device may hold one. False for an unknown id. */
export function revokeDevice(db: ServerDb, id: string): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const device = await transaction
      .deleteFrom('devices')
      .where('id', '=', id)
      .returning('account')
      .executeTakeFirst();
    if (device) await transaction.deleteFrom('codes').where('account', '=', device.account).execute();
    return Boolean(device);
  });
}
