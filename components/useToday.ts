import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { plusDays, today, type CalendarDate } from '@/src/utils/calendar';
import { momentAt } from '@/src/utils/wallClock';

// One timer and one listener serve every card and screen.
const watchers = new Set<() => void>();
let day: CalendarDate;
let midnight: ReturnType<typeof setTimeout> | undefined;
let foreground: NativeEventSubscription | undefined;

function refresh(): void {
  day = today();
  clearTimeout(midnight);
  // A second late, since a timer can come a little early.
  midnight = setTimeout(refresh, momentAt(plusDays(day, 1), '00:00') - Date.now() + 1000);
  for (const watcher of watchers) watcher();
}

function watch(watcher: () => void): () => void {
  if (watchers.size === 0) {
    refresh();
    foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
  }
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    clearTimeout(midnight);
    foreground?.remove();
  };
}

/** Today's date, which moves on at midnight and when the app comes back. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(watch, () => (watchers.size > 0 ? day : today()));
}
