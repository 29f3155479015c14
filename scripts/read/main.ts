// Reads receipts with the app's own code, and prints one line of JSON for each.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readSharedLink } from '@/src/features/intake/domain/sharedLink';

import { stopEngines } from './nodeEngines';
import { readReceiptFile } from './readFile';
import { errorOf, reportOf } from './report';

const USAGE = `Usage: npm run -s read -- FILE...          PDFs, images, .txt or .json
       npm run -s read -- --links FILE     lines of {"id": …, "shared": "text"}`;

/** While one file is being decoded, the others keep the OCR threads busy. */
const FILES_AT_ONCE = 3;

const share = z.object({ id: z.unknown(), shared: z.string() });

// npm runs a script in the project's folder, not in the one where the command was typed.
const located = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);
const print = (line: object): boolean => process.stdout.write(`${JSON.stringify(line)}\n`);

async function printReceipts(files: string[]): Promise<void> {
  const left = files.values();
  const lanes = Array.from({ length: FILES_AT_ONCE }, async () => {
    for (const file of left) {
      const start = performance.now();
      try {
        print({
          file,
          ...reportOf(await readReceiptFile(located(file))),
          ms: Math.round(performance.now() - start),
        });
      } catch (error) {
        print({ file, error: errorOf(error) });
        console.error(`${file}: ${(error as Error).message}`);
      }
    }
  });
  await Promise.all(lanes);
  await stopEngines();
}

async function printLinks(file: string): Promise<void> {
  const lines = new TextDecoder().decode(await readFile(located(file))).split('\n');
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    try {
      const { id, shared } = share.parse(JSON.parse(line));
      const link = readSharedLink(shared);
      print(
        'refusal' in link
          ? { id, url: null, merchant: null }
          : { id, url: link.url, merchant: link.merchant },
      );
    } catch {
      print({ line: index + 1, error: 'unreadable' });
    }
  }
}

async function main(): Promise<void> {
  // Libraries write their warnings with it, and stdout is for JSON alone.
  console.log = console.error;
  // The reader of a pipe, such as `head`, may leave early.
  process.stdout.on('error', () => process.exit());
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { links: { type: 'string' } },
  });
  if (values.links === undefined && positionals.length === 0) throw new Error(USAGE);
  if (values.links !== undefined) await printLinks(values.links);
  await printReceipts(positionals);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(2);
});
