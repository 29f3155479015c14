import type { CalendarDate } from '@/src/utils/calendar';

import type { Whereabouts } from './countries';
import type { Invoice } from './invoices';
import type { Judge } from './judging/judge';
import type { Vocabulary } from './languages/Vocabulary';
import type { Line } from './layout/lines';

/** One invoice, with what every field's reader may take for granted. */
export interface Sheet extends Invoice {
  language?: Vocabulary;
  country?: Whereabouts;
  /** What a browser printed above and below its pages. */
  margins: Line[];
  today: CalendarDate;
  judge: Judge;
}
