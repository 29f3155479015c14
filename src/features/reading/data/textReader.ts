import { LRUCache } from 'lru-cache';

import { pdfHost } from '@/src/infrastructure/pdf/pdfHost';
import { today } from '@/src/utils/calendar';
import { MAX_PAGES } from '@/src/utils/limits';
import { createSerialQueue } from '@/src/utils/serialQueue';

import type { FileText } from '../domain/imaging/fileText';
import { readFiles } from '../domain/imaging/readFiles';
import type { TextReader } from '../domain/TextReader';
import { ocr } from './ocr';
import { openTextFile } from './textFiles';

/** A stored file never changes, so adding or moving a page of a draft reads only what is new or failed. */
const memory = new LRUCache<string, FileText>({
  maxSize: MAX_PAGES,
  sizeCalculation: ({ pages }) => Math.max(1, pages.length),
});

const inTurn = createSerialQueue();

export const textReader: TextReader = {
  async read(sources, options) {
    const engines = { ...ocr, openPdf: pdfHost.open };
    const { result } = await inTurn(() =>
      readFiles(engines, sources, { ...options, today: today(), memory, openText: openTextFile }),
    );
    return result;
  },
  warmUp: () => ocr.warmUp(),
};
