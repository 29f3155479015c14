import { resolve } from 'node:path';

import { stopEngines } from './nodeEngines';

/** npm runs a script in the project's folder, not in the one where the command was typed. */
export const located = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

export const print = (line: object): boolean => process.stdout.write(`${JSON.stringify(line)}\n`);

export function runCommand(command: () => Promise<void>): void {
  // Libraries write their warnings with it, and stdout is for the results alone.
  console.log = console.error;
  // The reader of a pipe, such as `head`, may leave early.
  process.stdout.on('error', () => process.exit());
  command()
    .then(stopEngines)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(2);
    });
}
