import { z, ZodError } from 'zod';

import { addAccount, listDevices } from './accounts';
import { announceCode, FIRST_ACCOUNT, runCommand } from './commands';
import { readConfig, type Config } from './config';
import { openServerDb } from './database';
import { openMediaLibrary } from './media/library';
import { buildHttpApp } from './routes';
import type { ServerDb } from './tables';

const SWEEP_EVERY_MS = 6 * 60 * 60_000;

async function serve(db: ServerDb, config: Config): Promise<void> {
  const media = await openMediaLibrary(db, config);
  const app = await buildHttpApp(db, media, config.TRUST_PROXY);
  if ((await listDevices(db)).length === 0) console.log(await announceCode(db, FIRST_ACCOUNT));

  // With the default host, Fastify names each network interface here: one of them is the phone's way in.
  const addresses: string[] = [];
  await app.listen({
    host: config.HOST,
    port: config.PORT,
    listenTextResolver: (address) => {
      addresses.push(address);
      return address;
    },
  });
  console.log(`Listening on ${addresses.join(' and ')}`);

  const sweep = (): void => void media.sweep().catch(console.error);
  sweep();
  setInterval(sweep, SWEEP_EVERY_MS).unref();

  await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
  await app.close();
}

async function main(words: string[]): Promise<void> {
  const config = readConfig(process.env);
  const db = await openServerDb(config);
  try {
    await addAccount(db, FIRST_ACCOUNT);
    if (words.length > 0) console.log(await runCommand(db, words));
    else await serve(db, config);
  } finally {
    await db.destroy();
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof ZodError ? z.prettifyError(error) : error.message || error);
  process.exitCode = 1;
});
