import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z, ZodError } from 'zod';

import {
  joinRequestSchema,
  pullQuerySchema,
  pushRequestSchema,
  type PushReply,
} from '@/src/features/sync/domain/protocol';
import { MAX_JSON_CHARACTERS, recordSchema, sha256Schema } from '@/src/features/sync/domain/records';

import { accountOfToken, issueCode, redeemCode } from './accounts';
import type { ServerDb } from './database';
import type { MediaLibrary } from './media/library';
import { changesSince, storeRecords } from './records';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    account: string;
  }
}

const mediaParams = z.object({ sha256: sha256Schema });
const hashIn = (request: FastifyRequest): string => mediaParams.parse(request.params).sha256;

function mediaRoutes(app: FastifyInstance, media: MediaLibrary): void {
  // The body is left unread, whatever its type: the library streams it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put('/media/:sha256', async (request, reply) => {
    await media.receive(request.account, hashIn(request), request.raw);
    return reply.code(204).send();
  });

  app.head('/media/:sha256', async (request, reply) =>
    reply.code((await media.holds(request.account, hashIn(request))) ? 204 : 404).send(),
  );

  app.get('/media/:sha256', async (request, reply) => {
    const file = await media.open(request.account, hashIn(request));
    if (!file) throw new Refusal(404, 'There is no such file.');
    return reply.type('application/octet-stream').header('content-length', file.bytes).send(file.stream);
  });
}

function accountRoutes(app: FastifyInstance, db: ServerDb, media: MediaLibrary): void {
  app.decorateRequest('account', '');
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const account = token && (await accountOfToken(db, token));
    if (!account) throw new Refusal(401, 'This device is not connected.');
    request.account = account;
  });

  app.post('/codes', async (request) => ({ code: await issueCode(db, request.account) }));

  app.post('/sync/push', async (request): Promise<PushReply> => {
    const checked = pushRequestSchema.parse(request.body).records.map((one) => recordSchema.safeParse(one));
    const valid = checked.flatMap(({ data }) => data ?? []);
    await storeRecords(db, request.account, valid);
    return { refused: checked.flatMap(({ success }, position) => (success ? [] : position)) };
  });

  app.get('/sync/pull', async (request) =>
    changesSince(db, request.account, pullQuerySchema.parse(request.query).since),
  );

  app.register(async (scope) => mediaRoutes(scope, media));
}

export async function buildHttpApp(
  db: ServerDb,
  media: MediaLibrary,
  trustProxy?: string,
): Promise<FastifyInstance> {
  // A character takes up to three bytes. A socket that is silent for a minute is closed.
  const app = Fastify({ bodyLimit: 4 * MAX_JSON_CHARACTERS, connectionTimeout: 60_000, trustProxy });

  // Any origin may call: there are no cookies, so a page gets nothing without a token.
  await app.register(cors, { origin: '*', methods: ['GET', 'HEAD', 'POST', 'PUT'], maxAge: 7200 });
  await app.register(rateLimit, { global: false });

  app.addHook('onSend', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    // Drop the rest of a refused body, so that the caller gets to read the reply.
    request.raw.resume();
    if (error instanceof ZodError) return reply.code(400).send({ error: z.prettifyError(error) });
    const { statusCode = 500 } = error;
    if (statusCode < 500) return reply.code(statusCode).send({ error: error.message });
    if (!request.raw.readableAborted) console.error(error);
    return reply.code(500).send({ error: 'The server failed.' });
  });

  app.get('/health', async () => {
    await sql`SELECT 1`.execute(db);
    return { status: 'ok' };
  });

  app.post('/devices', { config: { rateLimit: { max: 10, timeWindow: 60_000 } } }, async (request) => {
    const { code, deviceName } = joinRequestSchema.parse(request.body);
    const token = await redeemCode(db, code, deviceName);
    if (!token) throw new Refusal(401, 'This code is wrong, used or expired.');
    return { token };
  });

  await app.register(async (scope) => accountRoutes(scope, db, media));
  return app;
}
