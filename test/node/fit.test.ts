import { count } from '@/src/features/reading/domain/judging/ballot';
import { fitField } from '@/scripts/fit/fitField';
import { markerFor } from '@/scripts/fit/labels';

/** The labelled candidate is right, but for one in four of those that are blurred. `noise` says nothing. */
const examples = Array.from({ length: 800 }, (_, index) => {
  const [blurred, noise] = [index % 2 === 0, index % 3 === 0];
  return {
    fold: index % 7,
    isRight: (value) => value === 'labelled' && index % 8 !== 0,
    ballot: {
      candidates: [
        { value: 'other', pro: { noise }, contra: {} },
        { value: 'labelled', pro: { label: true }, contra: {} },
      ],
      trustIn: () => ({ pro: {}, contra: { blurred } }),
    },
  };
});

test('a fitted model picks by the sign that tells, and is as sure as it is right', () => {
  const { model } = fitField(examples);
  const [blurred, clear] = [2, 1].map((index) => count(examples[index].ballot, model));

  expect(model.rank.label).toBeGreaterThan(3);
  expect(model.rank.noise).toBeLessThan(0.3);
  expect(blurred.standings[0].candidate.value).toBe('labelled');
  expect(blurred.probability).toBeCloseTo(0.75, 1);
  expect(clear.probability).toBeGreaterThan(0.95);
});

test('labels accept near names but only exact amounts, and a null label accepts nothing', () => {
  const truth = { merchant: ['Elektro Lindner GmbH'], amount: '42.50', email: null };

  expect(['ELEKTRO LINDNER', 'Elektro Lindnor', 'Elektro'].map(markerFor('merchant', truth))).toEqual([
    true,
    true,
    false,
  ]);
  expect([4250, 4251].map(markerFor('amount', truth))).toEqual([true, false]);
  expect(markerFor('email', truth)('info@lindner.example')).toBe(false);
  expect(markerFor('date', truth)).toBeUndefined();
});
