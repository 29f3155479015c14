// Fits the reader's models to labelled receipts, or cross-validates them.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { createJudge, SURE } from '@/src/features/reading/domain/judging/judge';
import { MODELS, type JudgedField, type Models } from '@/src/features/reading/domain/judging/models';

import { chooseEngines } from '../read/chooseEngines';
import { located, print, runCommand } from '../read/command';
import { errorOf, reportOf } from '../read/report';
import { fileDocument, sampleDocuments, type Document } from './documents';
import { gatherExamples } from './examples';
import { fitField, foldOf, type FittedField } from './fitField';
import { readSet } from './labels';

const USAGE = `Usage: npm run -s fit -- SET.jsonl[:LABEL,LABEL]...

  --only FIELD,FIELD   leaves the other fields' models as they are
  --cross-validate     writes nothing, and prints each file as read by models fitted without its layout
  --phone              also learns from images as phones read them; their lines then have "phone":true
  --cache FOLDER       keeps what OCR found, for the next run`;

const MODEL_FOLDER = join(__dirname, '../../src/features/reading/domain/judging/models');

function summaryOf(field: string, { model, trials }: FittedField): string {
  const percent = (test: (trial: (typeof trials)[number]) => boolean): string =>
    ((100 * trials.filter(test).length) / trials.length).toFixed(1);
  const idle = [model.rank, model.trust].flatMap((weights) =>
    Object.keys(weights).filter((name) => !weights[name]),
  );
  return (
    `${field}: ${trials.length} labels, ${percent(({ isRight }) => isRight)}% right, ` +
    `${percent(({ probability }) => probability < SURE)}% marked, ` +
    `${percent(({ isRight, probability }) => !isRight && probability >= SURE)}% wrong and unmarked; ` +
    `no weight: ${idle.join(' ') || 'none'}`
  );
}

async function printCrossValidated(
  documents: readonly Document[],
  fitted: Map<JudgedField, FittedField>,
): Promise<void> {
  for (const { file, phone, layout, read } of documents) {
    if (!file) continue;
    const models: Models = { ...MODELS };
    for (const [field, { withoutFold }] of fitted) models[field] = withoutFold[foldOf(layout)]!;
    print({
      file,
      phone,
      ...(await read(createJudge(models)).then(reportOf, (error) => ({ error: errorOf(error) }))),
    });
  }
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string' },
      'cross-validate': { type: 'boolean' },
      cache: { type: 'string' },
      phone: { type: 'boolean' },
    },
  });
  const fields = (values.only?.split(',') ?? Object.keys(MODELS)) as JudgedField[];
  if (positionals.length === 0 || !fields.every((field) => field in MODELS)) throw new Error(USAGE);

  const files = positionals.map(located).flatMap(readSet);
  const readAs = (phone: boolean): Document[] => {
    const engines = chooseEngines({ cache: values.cache && located(values.cache), phone });
    return files.map((file) => ({ ...fileDocument(engines, file), phone }));
  };
  const documents = [...readAs(false), ...(values.phone ? readAs(true) : []), ...sampleDocuments()];
  const examples = [...(await gatherExamples(documents, fields))].filter(([, some]) => some.length > 0);
  const fitted = new Map(examples.map(([field, some]) => [field, fitField(some)]));
  for (const [field, fit] of fitted) console.error(summaryOf(field, fit));

  if (values['cross-validate']) return printCrossValidated(documents, fitted);
  for (const [field, { model }] of fitted) {
    writeFileSync(join(MODEL_FOLDER, `${field}.json`), `${JSON.stringify(model, null, 2)}\n`);
  }
});
