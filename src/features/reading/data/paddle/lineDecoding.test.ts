import { glyphsOf, readingOf } from './lineDecoding';
import { MARKS, withMarks } from './marks';

const ALPHABET = ['', ...new Set('abcdefghijklmnopqrstuvwxyzBEGKT0123456789, ')];

/** One character a step, where `_` is the blank; `marks` gives the mark seen at a step. */
function read(steps: string, marks: Record<number, string> = {}, faint: number[] = []) {
  const scores = [...steps].flatMap((seen, step) => {
    const share = faint.includes(step) ? 0.4 : 1;
    return ALPHABET.map((character) =>
      character === seen ? share : character === '' ? (seen === '_' ? 1 : 1 - share) : 0,
    );
  });
  const markScores = [...steps].flatMap((_, step) =>
    MARKS.map((mark) => Number(mark === (marks[step] ?? ''))),
  );
  return readingOf(withMarks(glyphsOf(Float32Array.from(scores), ALPHABET), Float32Array.from(markScores)))
    .text;
}

test('joins repeats, and keeps double letters that a blank parts', () => {
  expect(read('11_0_00')).toBe('100');
});

test('takes a faint character, but not where it would swallow a double letter', () => {
  expect(read('5_,_1', {}, [2])).toBe('5,1');
  expect(read('3,999', {}, [3])).toBe('3,99');
});

test.each([
  ['K_o_l_n', { 2: '\u0308' }, 'Köln'],
  ['G_r_i_i_n', { 4: '\u0308' }, 'Grün'],
  ['m_a_i_s', { 4: '\u0308' }, 'maïs'],
  ['r_e_c_u', { 4: '\u0327' }, 'reçu'],
  ['g_r_o_B', { 6: 'ß' }, 'groß'],
  ['9,5_0___', { 7: '€' }, '9,50€'],
  ['E_9', { 0: '£' }, '£9'],
  ['9_6', { 2: '€' }, '9€'],
  ['9_5', { 2: '€' }, '95'],
  ['z_u___m_i_r', { 4: ' ' }, 'zu mir'],
  ['T_e_1_e_f_o_n', {}, 'Telefon'],
  ['B_1_a_2', {}, 'B1a2'],
])('reads %s with the marks %j as %s', (steps, marks, text) => {
  expect(read(steps, marks)).toBe(text);
});
