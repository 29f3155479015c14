import { createJudge, type Hearing } from '@/src/features/reading/domain/judging/judge';
import { MODELS, type JudgedField } from '@/src/features/reading/domain/judging/models';

import type { Document } from './documents';
import { foldOf, type Example } from './fitField';
import { markerFor } from './labels';

/** The last decision on each field is the one that counts. A sum of invoices has a label, but its parts have none. */
async function hear(document: Document, heard: Set<string>): Promise<Hearing[]> {
  const hearings = new Map<JudgedField, Hearing>();
  const judge = createJudge(MODELS, (hearing) => hearings.set(hearing.field, hearing));
  const result = await document.read(judge).catch(() => undefined);
  // Both paths get the same from a text layer, and that counts once.
  if (result?.invoices.length !== 1 || heard.has(result.text)) return [];
  heard.add(result.text);
  return [...hearings.values()];
}

/** Each labelled decision that the reader makes on the documents. */
export async function gatherExamples(
  documents: readonly Document[],
  fields: readonly JudgedField[],
): Promise<Map<JudgedField, Example[]>> {
  const examples = new Map(fields.map((field): [JudgedField, Example[]] => [field, []]));
  const heard = new Set<string>();
  for (const document of documents) {
    for (const { field, ballot } of await hear(document, heard)) {
      const isRight = markerFor(field, document.truth);
      if (isRight)
        examples.get(field)?.push({ ballot, isRight, phone: document.phone, fold: foldOf(document.layout) });
    }
  }
  return examples;
}
