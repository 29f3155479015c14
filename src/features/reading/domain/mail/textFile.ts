import { cleanText } from '@/src/utils/cleanText';
import { failureCodeOf } from '@/src/utils/failure';
import { MAX_PAGES } from '@/src/utils/limits';

import type { PageSource } from '../TextReader';
import { parseMail, type EnclosedFile } from './parseMail';

/** What shared text or a mail holds. Its pages are those of the enclosed files, and then one for the text. */
export interface TextFile {
  enclosed: PageSource[];
  text: string;
}

/** The engines take paths, so each enclosed file needs a copy of its own. */
export interface Workplace {
  write(file: EnclosedFile): Promise<string>;
  countPdfPages(path: string): Promise<number>;
}

/** About 30 printed pages. The stored file keeps whatever is beyond. */
const MAX_CHARACTERS = 100_000;

function tidied(text: string): string {
  const lines = cleanText(text.slice(0, MAX_CHARACTERS).replace(/\r\n?|\f/g, '\n')).split('\n');
  return lines
    .map((line) => line.replace(/\t/g, '    ').trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}

export function openPlainText(bytes: Uint8Array): TextFile {
  return { enclosed: [], text: tidied(new TextDecoder().decode(bytes)) };
}

/** An attached PDF that is locked or broken has no pages, and the mail is read without it. */
function noPages(error: unknown): number {
  if (failureCodeOf(error) === 'pdf-cannot-open' || failureCodeOf(error) === 'too-many-pages') return 0;
  throw error;
}

export async function openMail(bytes: Uint8Array, workplace: Workplace): Promise<TextFile> {
  const { text, files } = await parseMail(bytes);
  const opened: TextFile = { enclosed: [], text: tidied(text) };
  for (const file of files) {
    const localPath = await workplace.write(file);
    const pageCount = file.kind === 'pdf' ? await workplace.countPdfPages(localPath).catch(noPages) : 1;
    if (pageCount > 0 && pageCountOf(opened) + pageCount <= MAX_PAGES) {
      opened.enclosed.push({ kind: file.kind, localPath, pageCount });
    }
  }
  return opened;
}

export function pageCountOf({ enclosed }: TextFile): number {
  return enclosed.reduce((count, { pageCount }) => count + pageCount, 1);
}
