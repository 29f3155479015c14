// The sync server in memory, as an axios adapter. server/contract.test.ts holds it to the real one.
import { createHash, randomUUID } from 'node:crypto';

import { ZodError } from 'zod';

import {
  codeSchema,
  inBatches,
  joinRequestSchema,
  pushRequestSchema,
  querySchema,
  STATUS_OTHER_FORMAT,
  STATUS_SERVER_WENT_BACK,
} from '@/protocol/calls';
import { BOUNDS, FORMAT, keyOf, recordSchema, sha256Schema } from '@/protocol/records';
import { isLater } from '@/protocol/versions';

export class MemorySyncServer {
  mode: 'up' | 'offline' | 'time-out' | 'unauthorized' = 'up';
  format = FORMAT;
  /** Every request so far, such as "GET /sync/pull". */
  requests: string[] = [];
  /** Stands between device and server, to lose a reply, delay a request or answer in its place. */
  relay = async (_request: string, deliver: () => [number, unknown?]) => deliver();

  private accounts = new Map();
  private codes = new Map();
  private tokens = new Map();

  account(name = 'main') {
    if (!this.accounts.has(name))
      this.accounts.set(name, { id: randomUUID(), name, stamp: 0, changes: new Map(), media: new Map() });
    return this.accounts.get(name);
  }

  issueCode(account = this.account()) {
    const code = `CODE0-${randomUUID().slice(0, 5).toUpperCase()}`;
    this.codes.set(code, account);
    return code;
  }

  issueToken(account = this.account()) {
    const token = randomUUID();
    this.tokens.set(token, { account, told: 0 });
    return token;
  }

  revokeAll() {
    this.tokens.clear();
  }

  /** Returns the function that restores the backup. Stamps go on rising, as the real ones follow the clock. */
  backUp(account = this.account()) {
    const [changes, media] = [new Map(account.changes), new Map(account.media)];
    const devices = [...this.tokens].map(([token, device]) => [token, { ...device }]);
    return () => {
      Object.assign(account, { changes: new Map(changes), media: new Map(media) });
      this.tokens = new Map(devices.map(([token, device]) => [token, { ...device }]));
    };
  }

  /** Takes a record unchecked, as a server of another version might. */
  store(record, account = this.account()) {
    const rival = account.changes.get(keyOf(record));
    if (rival && !isLater(record, rival.record)) return;
    account.changes.delete(keyOf(record));
    account.changes.set(keyOf(record), { stamp: ++account.stamp, record });
  }

  adapter = async (config) => {
    const request = `${config.method.toUpperCase()} ${config.url}`;
    this.requests.push(request);
    if (this.mode === 'offline') throw new Error('Network Error');
    if (this.mode === 'time-out') {
      await new Promise((_resolve, reject) => config.signal.addEventListener('abort', reject));
    }
    const [status, data] = await this.relay(request, () => {
      try {
        return this.mode === 'unauthorized' ? [401] : this.answer(request, config);
      } catch (error) {
        if (error instanceof ZodError || error instanceof SyntaxError) return [400];
        throw error;
      }
    });
    const body = data instanceof Uint8Array ? data.slice().buffer : JSON.stringify(data);
    return { status, statusText: '', data: body, headers: {}, config };
  };

  private answer(request, { data, params = {}, headers }) {
    if (request === 'GET /health') return [200, { status: 'ok', format: this.format }];
    const query = querySchema.parse(
      Object.fromEntries(Object.entries(params).map(([key, value]) => [key, `${value}`])),
    );
    if (request === 'POST /devices' || request === 'POST /codes/account') {
      return query.format === this.format
        ? this.answerCode(request, JSON.parse(data))
        : [STATUS_OTHER_FORMAT];
    }

    const device = this.tokens.get(headers.Authorization?.replace('Bearer ', ''));
    if (!device) return [401];
    if (request === 'POST /codes') return [200, { code: this.issueCode(device.account) }];
    if (request.includes(' /sync/')) return this.answerRecords(request, device, query, data);
    return this.answerMedia(request.split(' /media/'), device.account.media, data);
  }

  private answerCode(request, body) {
    const joins = request === 'POST /devices';
    const code = (joins ? joinRequestSchema : codeSchema).parse(body).code.toUpperCase();
    const account = this.codes.get(code);
    if (!account) return [401];
    if (joins) return this.codes.delete(code) && [200, { token: this.issueToken(account) }];
    const live = [...account.changes.values()].filter(
      ({ record }) => record.kind === 'receipt' && !record.deleted,
    );
    return [200, { id: account.id, name: account.name, receipts: live.length }];
  }

  private answerRecords(request, device, { format, since, seen }, data) {
    if (format !== this.format) return [STATUS_OTHER_FORMAT];
    if (seen > device.told) return [STATUS_SERVER_WENT_BACK];
    const { account } = device;
    if (request === 'POST /sync/push') {
      const checked = pushRequestSchema
        .parse(JSON.parse(data))
        .records.map((one) => recordSchema.safeParse(one));
      for (const { data: record } of checked) if (record) this.store(record, account);
      const refused = checked.flatMap(({ success }, position) => (success ? [] : position));
      return [200, { refused, stamp: (device.told = ++account.stamp) }];
    }
    const newer = [...account.changes.values()].filter(({ stamp }) => stamp > since);
    const [changes = []] = inBatches(newer, ({ record }) => JSON.stringify(record).length);
    device.told = Math.max(device.told, changes.at(-1)?.stamp ?? 0);
    return [200, { format, accountId: account.id, changes, more: changes.length < newer.length }];
  }

  private answerMedia([method, name], media, data) {
    const sha256 = sha256Schema.parse(name);
    if (method === 'HEAD') return [media.has(sha256) ? 204 : 404];
    if (method === 'GET') return media.has(sha256) ? [200, media.get(sha256)] : [404];
    const bytes = new Uint8Array(data);
    if (bytes.length > BOUNDS.fileBytes) return [413];
    if (createHash('sha256').update(bytes).digest('hex') !== sha256) return [400];
    media.set(sha256, bytes);
    return [204];
  }
}
