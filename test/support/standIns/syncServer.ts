// The sync server in memory, as an axios adapter. server/contract.test.ts holds it to the real one.
import { createHash, randomUUID } from 'node:crypto';

import { ZodError } from 'zod';

import {
  inBatches,
  joinRequestSchema,
  pullQuerySchema,
  pushRequestSchema,
} from '@/src/features/sync/domain/protocol';
import { keyOf, recordSchema, sha256Schema } from '@/src/features/sync/domain/records';
import { isLater } from '@/src/features/sync/domain/versions';
import { MAX_FILE_BYTES } from '@/src/utils/limits';

export class MemorySyncServer {
  mode: 'up' | 'offline' | 'time-out' | 'unauthorized' = 'up';
  /** Every request so far, such as "GET /sync/pull". */
  requests: string[] = [];
  /** Stands between device and server, to lose a reply, delay a request or answer in its place. */
  relay = async (_request: string, deliver: () => [number, unknown?]) => deliver();

  private accounts = new Map();
  private codes = new Map();
  private tokens = new Map();

  account(name = 'main') {
    if (!this.accounts.has(name)) this.accounts.set(name, { stamp: 0, changes: new Map(), media: new Map() });
    return this.accounts.get(name);
  }

  issueCode(account = this.account()) {
    const code = `CODE0-${randomUUID().slice(0, 5).toUpperCase()}`;
    this.codes.set(code, account);
    return code;
  }

  issueToken(account = this.account()) {
    const token = randomUUID();
    this.tokens.set(token, account);
    return token;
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

  private answer(request, { data, params, headers }) {
    if (request === 'GET /health') return [200, { status: 'ok' }];
    if (request === 'POST /devices') {
      const code = joinRequestSchema.parse(JSON.parse(data)).code.toUpperCase();
      const account = this.codes.get(code);
      return this.codes.delete(code) ? [200, { token: this.issueToken(account) }] : [401];
    }

    const account = this.tokens.get(headers.Authorization?.replace('Bearer ', ''));
    if (!account) return [401];
    if (request === 'POST /codes') return [200, { code: this.issueCode(account) }];
    if (request === 'POST /sync/push') {
      const checked = pushRequestSchema
        .parse(JSON.parse(data))
        .records.map((one) => recordSchema.safeParse(one));
      for (const { data: record } of checked) if (record) this.store(record, account);
      return [200, { refused: checked.flatMap(({ success }, position) => (success ? [] : position)) }];
    }
    if (request === 'GET /sync/pull') {
      const { since } = pullQuerySchema.parse({ since: params?.since?.toString() });
      const newer = [...account.changes.values()].filter(({ stamp }) => stamp > since);
      const [changes = []] = inBatches(newer, ({ record }) => JSON.stringify(record).length);
      return [200, { changes, more: changes.length < newer.length }];
    }
    return this.answerMedia(request.split(' /media/'), account.media, data);
  }

  private answerMedia([method, name], media, data) {
    const sha256 = sha256Schema.parse(name);
    if (method === 'HEAD') return [media.has(sha256) ? 204 : 404];
    if (method === 'GET') return media.has(sha256) ? [200, media.get(sha256)] : [404];
    const bytes = new Uint8Array(data);
    if (bytes.length > MAX_FILE_BYTES) return [413];
    if (createHash('sha256').update(bytes).digest('hex') !== sha256) return [400];
    media.set(sha256, bytes);
    return [204];
  }
}
