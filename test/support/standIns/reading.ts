// Stands in for ML Kit and for pdf.js in its web view. The pipeline and the extractor above them are real.
import { createHash } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { pagesFromPlainText } from '@/src/features/reading/domain/plainText';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { Failure } from '@/src/utils/failure';
import { MAX_PAGES } from '@/src/utils/limits';

import { FIXTURE_LINES, fixtureBytes } from '../fixtures';

const hashOf = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const printed = new Map<string, string[]>();

/** A test replaces `beforePage` to hold reading up or to make it fail. */
export const engine = { beforePage: async (_localPath: string) => {} };

/** Says what a file shows, one text a page. Any other image shows nothing, and any other PDF does not open. */
export function printOn<Content extends Uint8Array>(bytes: Content, ...pages: string[]): Content {
  printed.set(hashOf(bytes), pages);
  return bytes;
}

/** The bytes of a PDF that shows these pages. */
export const pdfShowing = (...pages: string[]) =>
  printOn(new Uint8Array(Buffer.from(`%PDF-1.7\n${pages.join('\f')}`)), ...pages);

export function resetReading() {
  engine.beforePage = async () => {};
}

for (const [name, pages] of Object.entries(FIXTURE_LINES)) {
  printOn(fixtureBytes(name), ...pages.map((lines) => lines.join('\n')));
}

const pagesAt = async (localPath: string) => printed.get(hashOf(await documentFiles.read(localPath)));

function placed(text = '') {
  const blocks = pagesFromPlainText(text)[0]?.blocks ?? [];
  const width = Math.max(...blocks.map(({ frame }) => frame.left + frame.width));
  const height = Math.max(...blocks.map(({ frame }) => frame.top + frame.height));
  const shownOf = ({ frame }) => ({
    left: frame.left / width,
    top: frame.top / height,
    width: frame.width / width,
    height: frame.height / height,
  });
  return { blocks: blocks.map((block) => ({ ...block, shown: shownOf(block) })), quarterTurns: 0 };
}

export const ocr = {
  async recogniseFile(localPath: string) {
    await engine.beforePage(localPath);
    return placed((await pagesAt(localPath))?.[0]);
  },
  recognisePicture: async ({ text }) => placed(text),
  warmUp: () => {},
};

let pagesDrawn = 0;

export const pdfHost = {
  async open(localPath: string) {
    const pages = await pagesAt(localPath);
    if (!pages) throw new Failure('pdf-cannot-open');
    if (pages.length > MAX_PAGES) throw new Failure('too-many-pages');
    return {
      pageCount: pages.length,
      async textLayer() {
        await engine.beforePage(localPath);
        return { width: 595, height: 842, runs: [] };
      },
      embeddedXml: async () => [],
      draw: async (page: number) => ({ text: pages[page] }),
      close: async () => {},
    };
  },
  async keep() {
    const file = new File(Paths.cache, `pdf-page-${++pagesDrawn}.jpg`);
    file.write(fixtureBytes('slip.jpg'));
    return { uri: file.uri, bytes: file.size, discard: () => file.exists && file.delete() };
  },
};
