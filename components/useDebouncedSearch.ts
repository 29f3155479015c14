import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

export const SEARCH_DEBOUNCE_MS = 200;

/** A search text once typing has paused. Clearing the field counts at once. */
export function useDebouncedSearch(text: string): string {
  const [settled, setSettled] = useState(text);
  const settle = useMemo(() => debounce(setSettled, SEARCH_DEBOUNCE_MS), []);
  if (text === '' && settled !== '') setSettled('');
  useEffect(() => {
    settle(text);
    return () => settle.cancel();
  }, [settle, text]);
  return settled;
}
