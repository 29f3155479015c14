import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z, ZodError } from 'zod';

import {
  codeSchema,
  joinRequestSchema,
  pushRequestSchema,
  querySchema,
  STATUS_OTHER_FORMAT,
  STATUS_SERVER_WENT_BACK,
  type PushReply,
} from '../protocol/calls';
import { BOUNDS, FORMAT, recordSchema, sha256Schema } from '../protocol/records';
import {
  accountOfCode,
  deviceOfToken,
  issueCode,
  noteTold,
  noteVisit,
  redeemCode,
  type Device,
} from './accounts';
import { updateAdvice } from './commands';
import type { ServerDb } from './tables';
import type { MediaLibrary } from './media/library';
import { changesSince, storeRecords } from './records';
import { Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    device: Device;
  }
}

const mediaParams = z.object({ sha256: sha256Schema });
const hashIn = (request: FastifyRequest): string => mediaParams.parse(request.params).sha256;

function mediaRoutes(app: FastifyInstance, media: MediaLibrary): void {
  // The body is left unread, whatever its type: the library streams it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put('/media/:sha256', async (request, reply) => {
    await media.receive(request.device.account, hashIn(request), request.raw);
    return reply.code(204).send();
  });

  app.head('/media/:sha256', async (request, reply) =>
    reply.code((await media.holds(request.device.account, hashIn(request))) ? 204 : 404).send(),
  );

  app.get('/media/:sha256', async (request, reply) => {
    const file = await media.open(request.device.account, hashIn(request));
    if (!file) throw new Refusal(404, 'There is no such file.');
    return reply.type('application/octet-stream').header('content-length', file.bytes).send(file.stream);
  });
}

function refuseOtherFormat(request: FastifyRequest): void {
  const { format } = querySchema.parse(request.query);
  if (format !== FORMAT) throw new Refusal(STATUS_OTHER_FORMAT, updateAdvice(format));
}

function recordRoutes(app: FastifyInstance, db: ServerDb): void {
  app.addHook('onRequest', async (request) => {
    const { device } = request;
    const { format, seen } = querySchema.parse(request.query);
    if ((await noteVisit(db, device, format)) && format !== FORMAT) {
      console.warn(`Device ${device.id} (${device.name}) cannot sync. ${updateAdvice(format)}`);
    }
    refuseOtherFormat(request);
    if (seen > device.told_stamp) {
      throw new Refusal(STATUS_SERVER_WENT_BACK, 'The server has gone back to older data. Send everything.');
    }
  });

  app.post('/sync/push', async ({ body, device }): Promise<PushReply> => {
    const checked = pushRequestSchema.parse(body).records.map((one) => recordSchema.safeParse(one));
    const valid = checked.flatMap(({ data }) => data ?? []);
    const stamp = await storeRecords(db, device.account, valid);
    await noteTold(db, device, stamp);
    return { refused: checked.flatMap(({ success }, position) => (success ? [] : position)), stamp };
  });

  app.get('/sync/pull', async ({ query, device }) => {
    const page = await changesSince(db, device.account, querySchema.parse(query).since);
    const last = page.changes.at(-1);
    if (last) await noteTold(db, device, last.stamp);
    return { format: FORMAT, accountId: device.accountId, ...page };
  });
}

function accountRoutes(app: FastifyInstance, db: ServerDb, media: MediaLibrary): void {
  app.decorateRequest('device');
  app.addHook('onRequest', async (request) => {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const device = token && (await deviceOfToken(db, token));
    if (!device) throw new Refusal(401, 'This device is not connected.');
    request.device = device;
  });

  app.post('/codes', async ({ device }) => ({ code: await issueCode(db, device.account) }));
  app.register(async (scope) => recordRoutes(scope, db));
  app.register(async (scope) => mediaRoutes(scope, media));
}

function joinRoutes(app: FastifyInstance, db: ServerDb): void {
  // One limit for both routes, since either tells whether a code is right.
  app.addHook('onRequest', app.rateLimit({ max: 10, timeWindow: 60_000 }));
  app.addHook('onRequest', async (request) => refuseOtherFormat(request));
  const wrongCode = (): never => {
    throw new Refusal(401, 'This code is wrong, used or expired.');
  };

  app.post(
    '/codes/account',
    async ({ body }) => (await accountOfCode(db, codeSchema.parse(body).code)) ?? wrongCode(),
  );

  app.post('/devices', async ({ body }) => {
    const { code, deviceName } = joinRequestSchema.parse(body);
    return { token: (await redeemCode(db, code, deviceName)) ?? wrongCode() };
  });
}

export async function buildHttpApp(
  db: ServerDb,
  media: MediaLibrary,
  trustProxy?: string,
): Promise<FastifyInstance> {
  // A character takes up to three bytes. A socket that is silent for a minute is closed.
  const app = Fastify({ bodyLimit: 4 * BOUNDS.jsonCharacters, connectionTimeout: 60_000, trustProxy });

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
    return { status: 'ok', format: FORMAT };
  });

  await app.register(async (scope) => joinRoutes(scope, db));
  await app.register(async (scope) => accountRoutes(scope, db, media));
  return app;
}
