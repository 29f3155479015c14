import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readConfig } from './config';
import { openServerDb } from './database';
import { callerOf } from './testing/caller';
import { receiptRecord } from './testing/samples';
import { codeIn, startServer } from './testing/serverProcess';

let server;
const caller = (token?) => callerOf({ baseURL: server.address }, token);
const joined = async (code) => caller((await caller().join(code)).data.token);

beforeEach(async () => {
  server = await startServer();
});
afterEach(() => server.dispose());

test('prints a code until a device has joined, takes it however it is typed, and stores only hashes', async () => {
  const typed = ` ${server.code.toLowerCase().replace('-', ' ').replace(/0/g, 'o').replace(/1/g, 'l')} `;
  const { token } = (await caller().join(typed)).data;
  const { code } = (await caller(token).http.post('/codes', {})).data;
  await server.kill();

  const folder = server.variables.DATA_DIR;
  const files = readdirSync(folder).filter((name) => name.startsWith('sync.db'));
  const onDisk = files.map((name) => readFileSync(join(folder, name), 'latin1')).join('');
  expect(onDisk).toContain('Test phone');
  for (const secret of [token, code, code.replace('-', '')]) expect(onDisk).not.toContain(secret);

  server = await startServer(server.variables);
  expect(server.code).toBeUndefined();
  expect((await caller(token).push(receiptRecord())).status).toBe(200);
});

test('a code expires after 15 minutes, and the eleventh try in a minute is refused', async () => {
  const db = await openServerDb(readConfig(server.variables));
  await db
    .updateTable('codes')
    .set((row) => ({ expires_at: row('expires_at', '-', 15 * 60_000) }))
    .execute();
  await db.destroy();

  const statuses = [];
  for (let count = 0; count < 11; count++) statuses.push((await caller().join(server.code)).status);
  expect(statuses).toEqual([...Array(10).fill(401), 429]);
});

test('commands make a further account and revoke a device with its open codes', async () => {
  const phone = await joined(server.code);
  await phone.push(receiptRecord());
  const other = await joined(codeIn(server.command('add-account', 'Office').stdout));
  expect(await other.pullAll()).toEqual([]);

  const { code } = (await phone.http.post('/codes', {})).data;
  const [, id] = /^(\w+) +main .*Test phone$/m.exec(server.command('devices').stdout);
  expect(server.command('revoke', id).status).toBe(0);
  expect((await phone.push(receiptRecord())).status).toBe(401);
  expect((await caller().join(code)).status).toBe(401);
  expect((await other.push(receiptRecord())).status).toBe(200);

  const again = await joined(codeIn(server.command('code').stdout));
  expect(await again.pullAll()).toHaveLength(1);
});

test('`devices` says when each was last seen, and which app has to be updated', async () => {
  const phone = await joined(server.code);
  const db = await openServerDb(readConfig(server.variables));
  await db
    .updateTable('devices')
    .set({ seen_at: Date.UTC(2020, 0, 1) })
    .execute();
  await db.destroy();
  expect(server.command('devices').stdout).toMatch(/last seen 2020-01-01T\S+ {2}Test phone$/m);

  const { data } = await phone.http.get('/sync/pull', { params: { format: 1 } });
  expect(data.error).toContain('Update the app');
  expect(server.command('devices').stdout).toMatch(/last seen (?!2020).*Test phone.*Update the app/);
});

test('a wrong command or setting ends with a message that names it', async () => {
  for (const [words, message] of [
    [['add-account', 'main'], 'exists already'],
    [['add-account', 'a/b'], 'An account name has'],
    [['code', 'nobody'], 'no account "nobody"'],
    [['revoke', 'abc'], 'no device "abc"'],
    [['revoke'], 'Usage'],
  ]) {
    expect(server.command(...words)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
  }
  await expect(startServer({ ...server.variables, PORT: 'eighty' })).rejects.toThrow('PORT');
  await expect(startServer({ ...server.variables, S3_BUCKET: 'receipts' })).rejects.toThrow('S3_ENDPOINT');
});

test('limits the size of a push, and lets a page of another origin call', async () => {
  const phone = await joined(server.code);
  expect((await phone.push('n'.repeat(2_000_001))).status).toBe(413);

  const asked = { 'Access-Control-Request-Method': 'PUT', 'Access-Control-Request-Headers': 'authorization' };
  const { headers } = await caller().http.options('/media/0', {
    headers: { Origin: 'http://localhost', ...asked },
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization',
    'access-control-allow-methods': expect.stringContaining('PUT'),
  });
});
