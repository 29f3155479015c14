import { extractReceipt } from '@/src/features/reading/domain/extractReceipt';
import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import type { FileText } from '@/src/features/reading/domain/imaging/fileText';
import { trainingSamples } from '@/src/features/reading/domain/items/testing/samples';
import type { Judge } from '@/src/features/reading/domain/judging/judge';
import { pagesFromPlainText } from '@/src/features/reading/domain/plainText';
import { generatedTotals } from '@/src/features/reading/domain/testing/generatedTotals';
import { TODAY } from '@/src/features/reading/domain/testing/read';
import { SAMPLES } from '@/src/features/reading/domain/testing/samples';

import { readReceiptFile } from '../read/readFile';
import type { LabelledFile, Truth } from './labels';

const GENERATED_TOTALS = 240;

export interface Document {
  file?: string;
  phone?: boolean;
  layout: string;
  truth: Truth;
  read(judge: Judge): Promise<ReturnType<typeof extractReceipt>>;
}

export function fileDocument(engines: Engines<unknown>, { path, layout, truth }: LabelledFile): Document {
  const memory = new Map<string, FileText>();
  return { file: path, layout, truth, read: (judge) => readReceiptFile(engines, path, { judge, memory }) };
}

/** The project's own made-up receipts, which hold the rare cases that few real ones show. */
export function sampleDocuments(): Document[] {
  return [...SAMPLES, ...trainingSamples(), ...generatedTotals(0, GENERATED_TOTALS)].map(
    ([name, text, truth]) => ({
      layout: name,
      truth,
      read: async (judge) => extractReceipt(pagesFromPlainText(text), { today: TODAY, judge }),
    }),
  );
}
