import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/**
 * True for a moment after `value` has changed. A control that has just taken the place of another is disabled
 * meanwhile, so that the second half of a double tap does not undo the first.
 */
export function useJustChanged(value: unknown): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}
