import type { CalendarDate } from '@/src/utils/calendar';

export interface ReceiptFilter {
  text: string;
  categoryId: string | null;
  shelf: 'active' | 'archived' | 'both';
  /** Today, to keep only receipts with a deadline that is urgent on it. */
  urgentOn?: CalendarDate;
}
