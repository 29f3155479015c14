import { useCallback, useEffect, useState } from 'react';

import { plusDays, today, toLocalMoment, type CalendarDate } from '@/src/utils/calendar';

import { useForeground } from './useForeground';

/** Today's date, which moves on at midnight and when the app comes back. */
export function useToday(): CalendarDate {
  const [day, setDay] = useState(today);
  const refresh = useCallback(() => setDay(today()), []);
  useForeground(refresh);
  useEffect(() => {
    // A second late, since a timer can come a little early.
    const timer = setTimeout(refresh, toLocalMoment(plusDays(day, 1), 0).getTime() - Date.now() + 1000);
    return () => clearTimeout(timer);
  }, [day, refresh]);
  return day;
}
