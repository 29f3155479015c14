import { createHash } from 'node:crypto';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

import { z } from 'zod';

import { fileKindOf } from '@/src/features/capture/domain/fileKind';
import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import type { FileText } from '@/src/features/reading/domain/imaging/fileText';
import { readFiles, type ReadContext } from '@/src/features/reading/domain/imaging/readFiles';
import { openMail, type TextFile, type Workplace } from '@/src/features/reading/domain/mail/textFile';
import { pagesFromPlainText } from '@/src/features/reading/domain/plainText';
import type { OCRResult, PageSource, TextPage } from '@/src/features/reading/domain/TextReader';
import { today } from '@/src/utils/calendar';
import { Failure } from '@/src/utils/failure';
import { MAX_FILE_BYTES, MAX_PAGES } from '@/src/utils/limits';

type Memory = NonNullable<ReadContext['memory']>;

const frame = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });
const block = z.object({
  text: z.string(),
  frame,
  confidence: z.number().optional(),
});
const pageList = z.array(z.object({ text: z.string().default(''), blocks: z.array(block).default([]) }));
const positionedText = z.union([pageList, z.object({ pages: pageList }).transform(({ pages }) => pages)]);

const TEXT_FORMATS: Record<string, (text: string) => TextPage[]> = {
  '.txt': pagesFromPlainText,
  '.json': (text) => positionedText.parse(JSON.parse(text)),
};

/** A PDF, an image or a mail is known by its content, whatever it is called. Only text goes by its extension. */
function kindOf(bytes: Uint8Array, path: string): PageSource['kind'] | ((text: string) => TextPage[]) {
  try {
    const kind = fileKindOf(bytes, path);
    if (kind === 'mail') return 'text';
    return kind === 'pdf' ? 'pdf' : 'image';
  } catch (error) {
    const parse = TEXT_FORMATS[extname(path).toLowerCase()];
    if (parse && error instanceof Failure && error.code === 'unsupported') return parse;
    throw error;
  }
}

const NOWHERE = { left: 0, top: 0, width: 0, height: 0 };

/** Pages that come as text count as read already. */
function alreadyRead(pages: readonly TextPage[]): FileText {
  if (pages.length > MAX_PAGES) throw new Failure('too-many-pages');
  return {
    pages: pages.map(({ blocks, source }) => ({
      state: 'seen',
      placed: {
        blocks: blocks.map((given) => ({ ...given, shown: NOWHERE })),
        quarterTurns: 0,
        isExact: source === 'exact',
      },
    })),
  };
}

async function sourceOf(localPath: string, memory: Memory): Promise<PageSource> {
  const entry = await stat(localPath);
  if (!entry.isFile()) throw new Failure('unsupported');
  if (entry.size > MAX_FILE_BYTES) throw new Failure('too-large');
  const bytes = await readFile(localPath);
  const kind = kindOf(bytes, localPath);
  if (typeof kind === 'function') memory.set(localPath, alreadyRead(kind(new TextDecoder().decode(bytes))));
  return { kind: typeof kind === 'function' ? 'image' : kind, localPath, pageCount: 1 };
}

let copies: string | undefined;

/** A mail's attachments lie in a folder that goes when the command ends. */
function workplaceWith<Picture>(engines: Engines<Picture>): Workplace {
  return {
    async write({ bytes }) {
      if (!copies) process.once('exit', () => rmSync(copies!, { recursive: true }));
      copies ??= mkdtempSync(join(tmpdir(), 'receipt-mail-'));
      const path = join(copies, createHash('sha256').update(bytes).digest('hex'));
      if (!existsSync(path)) writeFileSync(path, bytes);
      return path;
    },
    async countPdfPages(path) {
      const pdf = await engines.openPdf(path);
      await pdf.close();
      return pdf.pageCount;
    },
  };
}

/** Reads one file, or several as the pages of one receipt. */
export async function readReceiptFile<Picture>(
  engines: Engines<Picture>,
  paths: string | readonly string[],
  { judge, memory = new Map<string, FileText>() }: Pick<ReadContext, 'judge' | 'memory'> = {},
): Promise<OCRResult> {
  const sources = await Promise.all([paths].flat().map((path) => sourceOf(path, memory)));
  const openText = async (path: string): Promise<TextFile> =>
    openMail(await readFile(path), workplaceWith(engines));
  const { result, faults } = await readFiles(engines, sources, { judge, memory, openText, today: today() });
  if (faults.length > 0 && result.pages.every(({ blocks }) => blocks.length === 0)) throw faults[0];
  return result;
}
