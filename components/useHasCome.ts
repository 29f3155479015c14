import { useEffect, useState } from 'react';

// A timer overflows after 24 days, so a longer wait is made in steps.
const LONGEST_WAIT_MS = 86_400_000;

/** Whether a moment, in milliseconds, has come. The component renders again when it does. */
export function useHasCome(moment: number): boolean {
  const [wakings, setWakings] = useState(0);
  const hasCome = moment <= Date.now();
  useEffect(() => {
    if (hasCome) return;
    const timer = setTimeout(() => setWakings(wakings + 1), Math.min(moment - Date.now(), LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [moment, hasCome, wakings]);
  return hasCome;
}
