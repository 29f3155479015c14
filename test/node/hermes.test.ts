import { SAMPLES } from '@/src/features/reading/domain/testing/samples';

import { hasHermes, runOnHermes, runOnNode } from '../hermes/engines';

const PROGRAM = 'test/hermes/readSamples.ts';

const resultsIn = (output: string) =>
  output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const testOnHermes = hasHermes ? test : test.skip;

testOnHermes(
  'Hermes reads every sample, and a mail, exactly as Node does',
  async () => {
    const [onNode, onHermes] = (await Promise.all([runOnNode(PROGRAM), runOnHermes(PROGRAM)])).map(resultsIn);
    expect(onNode.length).toBeGreaterThan(SAMPLES.length);
    expect(onNode.at(-1)).toMatchObject({ name: 'mail', fields: { amount: { value: 8990 } } });
    expect(onHermes).toEqual(onNode);
  },
  300_000,
);

testOnHermes(
  'Hermes writes a ZIP file and reads it back, with Expo’s streams',
  async () => {
    expect(JSON.parse(await runOnHermes('test/hermes/zipRoundTrip.ts'))).toEqual([
      ['Belege für März.csv', [...Buffer.from('Größe;49,90 €\n'.repeat(3))]],
      ['photo.jpg', [255, 216, 0, 1]],
    ]);
  },
  300_000,
);
