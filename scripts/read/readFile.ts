import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';

import { z } from 'zod';

import { fileKindOf } from '@/src/features/capture/domain/fileKind';
import { extractReceipt } from '@/src/features/reading/domain/extractReceipt';
import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import { readFiles, type ReadContext } from '@/src/features/reading/domain/imaging/readFiles';
import { pagesFromPlainText } from '@/src/features/reading/domain/plainText';
import type { OCRResult, TextPage } from '@/src/features/reading/domain/TextReader';
import { today } from '@/src/utils/calendar';
import { Failure } from '@/src/utils/failure';
import { MAX_FILE_BYTES, MAX_PAGES } from '@/src/utils/limits';

const frame = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });
const block = z.object({
  text: z.string(),
  frame,
  confidence: z.number().optional(),
  slope: z.number().optional(),
});
const pageList = z.array(z.object({ text: z.string().default(''), blocks: z.array(block).default([]) }));
const positionedText = z.union([pageList, z.object({ pages: pageList }).transform(({ pages }) => pages)]);

const TEXT_FORMATS: Record<string, (text: string) => TextPage[]> = {
  '.txt': pagesFromPlainText,
  '.json': (text) => positionedText.parse(JSON.parse(text)),
};

/** A PDF or an image is known by its content, whatever it is called. Only text goes by its extension. */
function kindOf(bytes: Uint8Array, path: string): 'pdf' | 'image' | ((text: string) => TextPage[]) {
  try {
    return fileKindOf(bytes, path) === 'pdf' ? 'pdf' : 'image';
  } catch (error) {
    const parse = TEXT_FORMATS[extname(path).toLowerCase()];
    if (parse && error instanceof Failure && error.code === 'unsupported') return parse;
    throw error;
  }
}

export async function readReceiptFile<Picture>(
  engines: Engines<Picture>,
  path: string,
  options: Pick<ReadContext, 'judge' | 'memory'> = {},
): Promise<Omit<OCRResult, 'pages' | 'unread'>> {
  const entry = await stat(path);
  if (!entry.isFile()) throw new Failure('unsupported');
  if (entry.size > MAX_FILE_BYTES) throw new Failure('too-large');
  const bytes = await readFile(path);
  const kind = kindOf(bytes, path);

  if (typeof kind === 'function') {
    const pages = kind(new TextDecoder().decode(bytes));
    if (pages.length > MAX_PAGES) throw new Failure('too-many-pages');
    return extractReceipt(pages, { ...options, today: today() });
  }
  const { result, faults } = await readFiles(engines, [{ kind, localPath: path, pageCount: 1 }], {
    ...options,
    today: today(),
  });
  if (faults.length > 0 && result.pages.every(({ blocks }) => blocks.length === 0)) throw faults[0];
  return result;
}
