import { SAMPLES } from '@/src/features/reading/domain/testing/samples';

import { hasHermes, runOnHermes, runOnNode } from '../hermes/engines';

const PROGRAM = 'test/hermes/readSamples.ts';

const resultsIn = (output: string) =>
  output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

(hasHermes ? test : test.skip)(
  'Hermes reads every sample, and a mail, exactly as Node does',
  async () => {
    const [onNode, onHermes] = (await Promise.all([runOnNode(PROGRAM), runOnHermes(PROGRAM)])).map(resultsIn);
    expect(onNode.length).toBeGreaterThan(SAMPLES.length);
    expect(onNode.at(-1)).toMatchObject({ name: 'mail', fields: { amount: { value: 8990 } } });
    expect(onHermes).toEqual(onNode);
  },
  300_000,
);
