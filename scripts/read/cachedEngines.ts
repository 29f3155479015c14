import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import type { PlacedText } from '@/src/features/reading/domain/imaging/placement';

/** A PDF's page, which is drawn only if its text is not known yet. */
type LazyPage = () => Promise<PlacedText>;

const keyOf = (path: string): string => createHash('sha256').update(readFileSync(path)).digest('hex');

/** Keeps what OCR found in a folder, by the file's hash. Empty the folder after a change to an engine. */
export function cachedEngines<Picture>(engines: Engines<Picture>, folder: string): Engines<LazyPage> {
  mkdirSync(folder, { recursive: true });

  async function remembered(key: string, recognise: () => Promise<PlacedText>): Promise<PlacedText> {
    const path = join(folder, `${key}.json`);
    if (existsSync(path)) return JSON.parse(readFileSync(path, 'utf8')) as PlacedText;
    const text = await recognise();
    writeFileSync(`${path}.${process.pid}`, JSON.stringify(text));
    renameSync(`${path}.${process.pid}`, path);
    return text;
  }

  return {
    ...engines,
    recogniseFile: (path) => remembered(keyOf(path), () => engines.recogniseFile(path)),
    recognisePicture: (page) => page(),
    async openPdf(path) {
      const pdf = await engines.openPdf(path);
      return {
        ...pdf,
        draw: async (page, scale) => () =>
          remembered(`${keyOf(path)}-${page}`, async () =>
            engines.recognisePicture(await pdf.draw(page, scale)),
          ),
      };
    },
  };
}
