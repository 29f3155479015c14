import { ZodError } from 'zod';

import {
  accountSchema,
  codeSchema,
  formatReplySchema,
  healthReplySchema,
  joinReplySchema,
  pullReplySchema,
  pushReplySchema,
  STATUS_OTHER_FORMAT,
  type Account,
  type PullReply,
  type PushReply,
} from '@/protocol/calls';
import { FORMAT, type SyncRecord } from '@/protocol/records';
import {
  httpCallerFor,
  HttpError,
  type Endpoint,
  type HttpCaller,
} from '@/src/infrastructure/api/httpCaller';
import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { failureCodeOf } from '@/src/utils/failure';

import type { SyncProblem } from '../domain/status';

export interface SyncApi {
  /** Fails if the app or the server has to be updated. */
  checkFormat(): Promise<void>;
  /** Where a code leads. It stays unused. */
  accountOf(code: string): Promise<Account>;
  /** Exchanges a code for this device's token. */
  join(code: string, deviceName: string): Promise<string>;
  issueCode(): Promise<string>;
  push(records: SyncRecord[], seen: number): Promise<PushReply>;
  pull(since: number, seen: number): Promise<PullReply>;
  holds(sha256: string): Promise<boolean>;
  upload(sha256: string, bytes: Bytes): Promise<void>;
  download(sha256: string): Promise<Bytes>;
}

class FormatMismatch extends Error {
  constructor(readonly serverFormat: number) {
    super(`The server has format ${serverFormat}.`);
  }
}

function ofOwnFormat(reply: unknown): unknown {
  const { format } = formatReplySchema.parse(reply);
  if (format !== FORMAT) throw new FormatMismatch(format);
  return reply;
}

export function syncApiAt(endpoint: Endpoint): SyncApi {
  const call = httpCallerFor(endpoint);
  const checkFormat = async (): Promise<void> =>
    void ofOwnFormat(healthReplySchema.parse(await call({ url: '/health' })));
  const callInFormat: HttpCaller = (request) =>
    call({ ...request, params: { ...request.params, format: FORMAT } }).catch(async (error: unknown) => {
      if (error instanceof HttpError && error.status === STATUS_OTHER_FORMAT) await checkFormat();
      throw error;
    });
  const post = (url: string, data: object, params?: object): Promise<unknown> =>
    callInFormat({ method: 'post', url, data, params });

  return {
    checkFormat,
    accountOf: async (code) => accountSchema.parse(await post('/codes/account', { code })),
    join: async (code, deviceName) =>
      joinReplySchema.parse(await post('/devices', { code, deviceName })).token,
    issueCode: async () => codeSchema.parse(await post('/codes', {})).code,
    push: async (records, seen) => pushReplySchema.parse(await post('/sync/push', { records }, { seen })),
    pull: async (since, seen) =>
      pullReplySchema.parse(ofOwnFormat(await callInFormat({ url: '/sync/pull', params: { since, seen } }))),
    async holds(sha256) {
      try {
        await call({ method: 'head', url: `/media/${sha256}` });
        return true;
      } catch (error) {
        if (error instanceof HttpError && error.status === 404) return false;
        throw error;
      }
    },
    async upload(sha256, bytes) {
      await call({
        method: 'put',
        url: `/media/${sha256}`,
        headers: { 'Content-Type': 'application/octet-stream' },
        // Axios sends a view's whole buffer, so the view gets one of its own.
        data: bytes.slice().buffer,
        transfer: true,
      });
    },
    async download(sha256) {
      const body = await call({ url: `/media/${sha256}`, responseType: 'arraybuffer', transfer: true });
      return new Uint8Array(body as ArrayBuffer);
    },
  };
}

export function problemOf(error: unknown): SyncProblem {
  if (error instanceof HttpError) {
    if (error.status === null) return 'unreachable';
    return error.status === 401 || error.status === 403 ? 'signed-out' : 'server-error';
  }
  if (error instanceof FormatMismatch)
    return error.serverFormat < FORMAT ? 'server-outdated' : 'app-outdated';
  if (error instanceof ZodError) return 'server-error';
  return failureCodeOf(error) === 'storage-full' ? 'storage-full' : 'unexpected';
}
