import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';

import { CODE_MINUTES, type Account } from '../protocol/calls';

import { FORMAT } from '../protocol/records';
import type { ServerDb, Tables } from './tables';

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
    .values({ name, id: randomUUID(), last_stamp: 0 })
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

/** Where a code leads, without using it up. Null for one that is wrong, used or expired. */
export async function accountOfCode(db: ServerDb, code: string): Promise<Account | null> {
  const account = await db
    .selectFrom('codes')
    .innerJoin('accounts', 'accounts.name', 'codes.account')
    .select(['accounts.id', 'accounts.name'])
    .where('code_hash', '=', hashOfCode(code))
    .where('expires_at', '>', Date.now())
    .executeTakeFirst();
  if (!account) return null;
  const { receipts } = await db
    .selectFrom('records')
    .select((row) => row.fn.countAll<number>().as('receipts'))
    .where('account', '=', account.name)
    .where('key', 'like', 'receipt/%')
    .where('deleted', '=', 0)
    .executeTakeFirstOrThrow();
  return { ...account, receipts };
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
        seen_at: Date.now(),
        format: FORMAT,
        told_stamp: 0,
      })
      .execute();
    return token;
  });
}

export type Device = Omit<Tables['devices'], 'token_hash'> & { accountId: string };

const selectDevices = (db: ServerDb) =>
  db
    .selectFrom('devices')
    .innerJoin('accounts', 'accounts.name', 'devices.account')
    .select(['devices.id', 'devices.name', 'account', 'accounts.id as accountId'])
    .select(['joined_at', 'seen_at', 'format', 'told_stamp']);

export function deviceOfToken(db: ServerDb, token: string): Promise<Device | undefined> {
  return selectDevices(db).where('token_hash', '=', hashOf(token)).executeTakeFirst();
}

export function listDevices(db: ServerDb): Promise<Device[]> {
  return selectDevices(db).orderBy('joined_at').execute();
}

/** Notes when a device called and in which format. False if that was known to the minute already. */
export async function noteVisit(db: ServerDb, device: Device, format: number): Promise<boolean> {
  if (format === device.format && Date.now() - (device.seen_at ?? 0) < 60_000) return false;
  await db.updateTable('devices').set({ seen_at: Date.now(), format }).where('id', '=', device.id).execute();
  return true;
}

/** Call it before a device hears of `stamp`. One that later knows a higher stamp proves a loss of data here. */
export async function noteTold(db: ServerDb, { id }: Device, stamp: number): Promise<void> {
  await db
    .updateTable('devices')
    .set({ told_stamp: stamp })
    .where('id', '=', id)
    .where('told_stamp', '<', stamp)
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
