import type { CalendarDate } from '@/src/utils/calendar';

import type { Country } from './countries';
import type { Invoice } from './invoices';
import type { Judge } from './judging/judge';
import type { Vocabulary } from './languages/Vocabulary';

/** One invoice, with what every field's reader may take for granted. */
export interface Sheet extends Invoice {
  language?: Vocabulary;
  country?: Country;
  today: CalendarDate;
  judge: Judge;
}
