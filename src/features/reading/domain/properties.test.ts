import fc from 'fast-check';

import { isCalendarDate } from '@/src/utils/calendar';

import { pagesFromPlainText } from './plainText';
import { SAMPLES } from './testing/samples';
import { readPages, readText, TODAY } from './testing/read';

const RUNS = { seed: 20240312, numRuns: 150 };
const TEXTS = SAMPLES.map(([, text]) => text);
const anyReceipt = fc.constantFrom(...TEXTS);
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

/** The receipt's blocks, cut as an engine might cut them. */
function blocksOf(text, piece) {
  return pagesFromPlainText(text)[0].blocks.flatMap(({ text: line, frame }) => {
    const width = frame.width / line.length;
    return [...line.matchAll(piece)].map(({ 0: part, index }) => ({
      text: part,
      frame: { ...frame, left: index * width, width: part.length * width },
    }));
  });
}
const cellsOf = (text) => blocksOf(text, /\S+(?: \S+)*/g);
const read = (blocks) => readPages([{ text: '', blocks, source: 'exact' }]);

describe('nothing changes', () => {
  it('when the blocks are shuffled', () => {
    const shuffled = anyReceipt.chain((text) => {
      const cells = cellsOf(text);
      return fc.tuple(fc.constant(text), fc.shuffledSubarray(cells, { minLength: cells.length }));
    });
    fc.assert(
      fc.property(shuffled, ([text, blocks]) => void expect(read(blocks)).toEqual(readText(text))),
      RUNS,
    );
  });

  it('when lines are split into words', () => {
    for (const text of TEXTS) expect(read(blocksOf(text, /\S+/g))).toEqual(readText(text));
  });

  it('when lines are joined into one block', () => {
    for (const text of TEXTS) {
      const rows = text.split('\n');
      const frame = {
        left: 0,
        top: 0,
        width: 12 * Math.max(...rows.map((row) => row.length)),
        height: 20 * rows.length,
      };
      expect(read([{ text, frame }])).toEqual(readText(text));
    }
  });

  it('when the page is scaled and moved', () => {
    fc.assert(
      fc.property(anyReceipt, between(0.01, 20), between(-500, 500), (text, scale, shift) => {
        const blocks = cellsOf(text).map(({ text: cell, frame: { left, top, width, height } }) => ({
          text: cell,
          frame: {
            left: left * scale + shift,
            top: top * scale + shift,
            width: width * scale,
            height: height * scale,
          },
        }));
        expect(read(blocks)).toEqual(readText(text));
      }),
      RUNS,
    );
  });
});

describe('any input gives values that can be saved', () => {
  function expectSane({ amount = '0', date = TODAY, warrantyMonths = 0, returnDays = 0 }) {
    expect(amount).toMatch(/^\d+(\.\d\d)?$/);
    expect(isCalendarDate(date) && date <= TODAY).toBe(true);
    expect(warrantyMonths).toBeLessThanOrEqual(120);
    expect(returnDays).toBeLessThanOrEqual(365);
  }
  const scraps = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...TEXTS.flatMap((text) => text.split(/ +|\n/))) },
    { weight: 3, arbitrary: fc.constantFrom(' ', '  ', '\n', '\n', '\f') },
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const jumble = fc.array(scraps, { maxLength: 200, size: 'max' }).map((parts) => parts.join(' '));

  it('whatever the text', () => {
    fc.assert(
      fc.property(jumble, (text) => expectSane(readText(text))),
      RUNS,
    );
  });

  it('whatever the frames', () => {
    const measure = fc.oneof(fc.integer({ min: -50, max: 500 }), fc.double());
    const frame = fc.record({ left: measure, top: measure, width: measure, height: measure });
    const block = fc.record({ text: scraps, frame });
    fc.assert(
      fc.property(fc.array(block, { maxLength: 40 }), (blocks) => expectSane(read(blocks))),
      RUNS,
    );
  });

  it.each([
    '1',
    '1.',
    '1,00 ',
    'a.',
    'A ',
    'Total 1,00\n',
    'A GmbH, Weg 1, 12345 Ort\n',
    '1.1.25 ',
    '2 Jahre Garantie ',
    'a@b.de\n',
    '(-',
  ])('when %j is repeated for pages on end', (scrap) => expectSane(readText(scrap.repeat(3000))));
});
