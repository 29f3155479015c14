import { useCallback, useEffect, useState } from 'react';

import { plusDays, today, type CalendarDate } from '@/src/utils/calendar';
import { momentAt } from '@/src/utils/wallClock';

import { useForeground } from './useForeground';

/** Today's date, which moves on at midnight and when the app comes back. */
export function useToday(): CalendarDate {
  const [day, setDay] = useState(today);
  const refresh = useCallback(() => setDay(today()), []);
  useForeground(refresh);
  useEffect(() => {
    // A second late, since a timer can come a little early.
    const timer = setTimeout(refresh, momentAt(plusDays(day, 1), '00:00') - Date.now() + 1000);
    return () => clearTimeout(timer);
  }, [day, refresh]);
  return day;
}
