import type { CalendarDate } from '@/src/utils/calendar';

import type { Whereabouts } from './countries';
import type { Invoice } from './invoices';
import type { Judge } from './judging/judge';
import type { Vocabulary } from './languages/Vocabulary';
import type { Line } from './layout/lines';
import type { Medium } from './layout/medium';

/** One invoice, with what every field's reader may take for granted. */
export interface Sheet extends Invoice {
  medium: Medium;
  language?: Vocabulary;
  country?: Whereabouts;
  /** What a browser printed above and below its pages. */
  margins: Line[];
  today: CalendarDate;
  judge: Judge;
}
