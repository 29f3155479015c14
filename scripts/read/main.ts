// Reads receipts with the app's own code, and prints one line of JSON for each.
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { readSharedLink } from '@/src/features/intake/domain/sharedLink';
import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import { createJudge } from '@/src/features/reading/domain/judging/judge';
import { MODELS } from '@/src/features/reading/domain/judging/models';

import { chooseEngines } from './chooseEngines';
import { located, print, runCommand } from './command';
import { explain } from './explain';
import { readReceiptFile } from './readFile';
import { errorOf, reportOf } from './report';
import { printTogether } from './together';

const USAGE = `Usage: npm run -s read -- FILE...          PDFs, images, .txt or .json
       npm run -s read -- --links FILE     lines of {"id": …, "shared": "text"}

  --together       takes the files as picked at once, and prints a line for each receipt
  --why            prints the rows, and each field's candidates with their signs and probabilities
  --phone          reads images as phones do: in tiles, and with no confidence from the engine
  --cache FOLDER   keeps what OCR found, for the next run`;

/** While one file is being decoded, the others keep the OCR threads busy. */
const FILES_AT_ONCE = 3;

const share = z.object({ id: z.unknown(), shared: z.string() });

async function printReceipts(engines: Engines<unknown>, files: string[]): Promise<void> {
  const left = files.values();
  const lanes = Array.from({ length: FILES_AT_ONCE }, async () => {
    for (const file of left) {
      const start = performance.now();
      try {
        print({
          file,
          ...reportOf(await readReceiptFile(engines, located(file))),
          ms: Math.round(performance.now() - start),
        });
      } catch (error) {
        print({ file, error: errorOf(error) });
        console.error(`${file}: ${(error as Error).message}`);
      }
    }
  });
  await Promise.all(lanes);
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

async function printReasons(engines: Engines<unknown>, file: string): Promise<void> {
  const reasons: string[] = [];
  const judge = createJudge(MODELS, (hearing) => reasons.push(explain(hearing)));
  const result = await readReceiptFile(engines, located(file), { judge });
  process.stdout.write(`${[result.text, ...reasons].join('\n\n')}\n\n`);
  print({ file, ...reportOf(result) });
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      links: { type: 'string' },
      cache: { type: 'string' },
      phone: { type: 'boolean' },
      together: { type: 'boolean' },
      why: { type: 'boolean' },
    },
  });
  if (values.links === undefined && positionals.length === 0) throw new Error(USAGE);
  if (values.links !== undefined) await printLinks(values.links);
  const engines = chooseEngines({ cache: values.cache && located(values.cache), phone: values.phone });
  if (values.together) return printTogether(engines, positionals);
  if (!values.why) return printReceipts(engines, positionals);
  for (const file of positionals) await printReasons(engines, file);
});
