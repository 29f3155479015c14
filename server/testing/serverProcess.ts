import { spawn, spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MAIN = ['--import', 'tsx', 'server/main.ts'];

type Variables = Record<string, string>;

export interface ServerProcess {
  address: string;
  /** The code that it printed, if it did. */
  code: string | undefined;
  /** Pass these to `startServer` to start it again, or a second instance. */
  variables: Variables;
  command(...words: string[]): SpawnSyncReturns<string>;
  /** Without warning, as a power cut would. */
  kill(): Promise<void>;
  /** Kills it and removes its folder. */
  dispose(): Promise<void>;
}

/** Runs the real server on loopback. It inherits no variable, so never a developer's own database. */
export async function startServer(given: Variables = {}): Promise<ServerProcess> {
  const DATA_DIR = given.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'receipts-server-'));
  const variables = { PORT: '0', ...given, HOST: '127.0.0.1', DATA_DIR };
  const env = { ...variables, NODE_ENV: 'production' } as const;
  const child = spawn(process.execPath, MAIN, { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const exited = once(child, 'exit');

  let output = '';
  const address = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      const found = /Listening on (\S+)\n/.exec((output += chunk))?.[1];
      if (found) resolve(found);
    });
    void exited.then(() => reject(new Error(`The server ended:\n${output}`)));
  });

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
  }
  return {
    address,
    code: codeIn(output),
    variables,
    command: (...words) => spawnSync(process.execPath, [...MAIN, ...words], { env, encoding: 'utf8' }),
    kill,
    async dispose() {
      await kill();
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}

export function codeIn(output: string): string | undefined {
  return /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(output)?.[0];
}
