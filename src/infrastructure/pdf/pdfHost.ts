import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { Failure } from '@/src/utils/failure';
import { createSerialQueue } from '@/src/utils/serialQueue';

import type { PdfPlatform } from './PdfPlatform';
import { pdfView, ViewLost } from './pdfView';
import type { PdfView } from './pdfView';

/** A multiple of 4, so that each piece is base64 of its own. */
const CHUNK_CHARACTERS = 1 << 20;

const inTurn = createSerialQueue();
let hasSwept = false;

async function load(view: PdfView, path: string): Promise<number> {
  if (view.loaded?.path === path) return view.loaded.pageCount;
  view.loaded = undefined;
  const file = new File(await documentFiles.uriOf(path));
  const base64 = await file.base64();
  await view.call('begin', file.size);
  for (let at = 0; at < base64.length; at += CHUNK_CHARACTERS) {
    await view.call('append', base64.slice(at, at + CHUNK_CHARACTERS));
  }
  view.loaded = { path, pageCount: await view.call('open') };
  return view.loaded.pageCount;
}

/** The view holds one file at a time. If it dies, a new one gets a second try. */
function withLoaded<Result>(
  path: string,
  task: (view: PdfView, pageCount: number) => Promise<Result>,
): Promise<Result> {
  const attempt = (): Promise<Result> => pdfView.use(async (view) => task(view, await load(view, path)));
  return inTurn(() =>
    attempt()
      .catch((error: unknown) => (error instanceof ViewLost ? attempt() : Promise.reject(error)))
      .catch((cause: unknown) => {
        throw cause instanceof ViewLost && !cause.hadStarted
          ? new Failure('reader-unavailable', { cause })
          : cause;
      }),
  );
}

function writePage(base64: string): File {
  const folder = new Directory(Paths.cache, 'pdf-pages');
  // No page of an earlier run is shown again, and its receipt may have been deleted since.
  if (!hasSwept && folder.exists) folder.delete();
  hasSwept = true;
  const file = new File(folder, `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(base64, { encoding: 'base64' });
  return file;
}

export const pdfHost: PdfPlatform<File> = {
  open: async (path) => ({
    pageCount: await withLoaded(path, async (_, pageCount) => pageCount),
    textLayer: (page) => withLoaded(path, (view) => view.call('textLayer', page)),
    hasArtwork: (page) => withLoaded(path, (view) => view.call('hasArtwork', page)),
    embeddedXml: () => withLoaded(path, (view) => view.call('embeddedXml')),
    draw: async (page, scale) => writePage(await withLoaded(path, (view) => view.call('draw', page, scale))),
    // The view keeps the file until it needs the room or goes idle.
    close: async () => undefined,
  }),
  keep: async (file) => ({
    uri: file.uri,
    bytes: file.size,
    discard() {
      if (file.exists) file.delete();
    },
  }),
};
