import { ZodError } from 'zod';

import { httpCallerFor, HttpError, type Endpoint } from '@/src/infrastructure/api/httpCaller';
import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { failureCodeOf } from '@/src/utils/failure';

import {
  codeReplySchema,
  joinReplySchema,
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PushReply,
} from '../domain/protocol';
import type { SyncRecord } from '../domain/records';
import type { SyncProblem } from '../domain/status';

export interface SyncApi {
  /** Exchanges a code for this device's token. */
  join(code: string, deviceName: string): Promise<string>;
  issueCode(): Promise<string>;
  push(records: SyncRecord[]): Promise<PushReply>;
  pull(since: number): Promise<PullReply>;
  holds(sha256: string): Promise<boolean>;
  upload(sha256: string, bytes: Bytes): Promise<void>;
  download(sha256: string): Promise<Bytes>;
}

export function syncApiAt(endpoint: Endpoint): SyncApi {
  const call = httpCallerFor(endpoint);
  const post = (url: string, data: object): Promise<unknown> => call({ method: 'post', url, data });
  return {
    join: async (code, deviceName) =>
      joinReplySchema.parse(await post('/devices', { code, deviceName })).token,
    issueCode: async () => codeReplySchema.parse(await post('/codes', {})).code,
    push: async (records) => pushReplySchema.parse(await post('/sync/push', { records })),
    pull: async (since) => pullReplySchema.parse(await call({ url: '/sync/pull', params: { since } })),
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
  if (error instanceof ZodError) return 'server-error';
  return failureCodeOf(error) === 'storage-full' ? 'storage-full' : 'unexpected';
}
