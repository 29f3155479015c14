import { CODE_MINUTES } from '../protocol/calls';
import { FORMAT } from '../protocol/records';
import { addAccount, issueCode, listAccounts, listDevices, revokeDevice, type Device } from './accounts';
import type { ServerDb } from './tables';

export const FIRST_ACCOUNT = 'main';

const USAGE = `Usage: npm run server [-- COMMAND]

With no command, the server starts.
  code [ACCOUNT]     print a code for one more device (account "${FIRST_ACCOUNT}" by default)
  add-account NAME   make a further account and print its first code
  devices            list the connected devices, and when each was last seen
  revoke DEVICE_ID   lock a device out`;

export async function announceCode(db: ServerDb, account: string): Promise<string> {
  const code = await issueCode(db, account);
  return `Code for account "${account}": ${code} (works once, for ${CODE_MINUTES} minutes)`;
}

/** What to do about a caller of another format. */
export function updateAdvice(format: number): string {
  const behind = format < FORMAT ? 'app' : 'server';
  return `The app has format ${format} and the server format ${FORMAT}. Update the ${behind}.`;
}

function describeDevice({ id, account, name, joined_at, seen_at, format }: Device): string {
  const lastSeen = `last seen ${seen_at === null ? 'before the upgrade' : new Date(seen_at).toISOString()}`;
  const advice = format === null || format === FORMAT ? [] : [`(${updateAdvice(format)})`];
  return [id, account, new Date(joined_at).toISOString(), lastSeen, name, ...advice].join('  ');
}

/** Returns what to print. Throws an error whose message says what is wrong. */
export async function runCommand(db: ServerDb, [command, word, ...surplus]: string[]): Promise<string> {
  if (surplus.length > 0) throw new Error(USAGE);
  const argument = word?.toLowerCase();

  if (command === 'code') {
    const account = argument ?? FIRST_ACCOUNT;
    const accounts = await listAccounts(db);
    if (accounts.includes(account)) return announceCode(db, account);
    throw new Error(`There is no account "${account}". Accounts: ${accounts.join(', ')}`);
  }
  if (command === 'add-account' && argument) {
    // The name is also that of the account's media folder.
    if (!/^[a-z0-9][a-z0-9_-]{0,39}$/.test(argument)) {
      throw new Error('An account name has up to 40 letters (a-z), digits, "-" and "_".');
    }
    if (await addAccount(db, argument)) return announceCode(db, argument);
    throw new Error(`The account "${argument}" exists already.`);
  }
  if (command === 'devices') {
    const lines = (await listDevices(db)).map(describeDevice);
    return lines.join('\n') || 'No device is connected.';
  }
  if (command === 'revoke' && argument) {
    if (await revokeDevice(db, argument)) return `Device ${argument} is locked out.`;
    throw new Error(`There is no device "${argument}". The command "devices" lists them.`);
  }
  if (command === 'help' || command === '--help') return USAGE;
  throw new Error(USAGE);
}
