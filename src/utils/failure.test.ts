import { Failure, failureCodeOf } from './failure';

test('a full disk is recognised, also behind a wrapping error', () => {
  const full = new Error('database or disk is full');
  expect(failureCodeOf(new Error('Failed query', { cause: full }))).toBe('storage-full');
  expect(failureCodeOf(new DOMException('no room', 'QuotaExceededError'))).toBe('storage-full');
});

test('a failure keeps its code, and anything else is unexpected', () => {
  expect(failureCodeOf(new Failure('too-large'))).toBe('too-large');
  expect(failureCodeOf(undefined)).toBe('unexpected');
});
