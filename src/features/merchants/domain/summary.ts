import { nextDeadline, type NextDeadline, type ReceiptRow } from '@/src/features/receipts/domain';
import type { CalendarDate } from '@/src/utils/calendar';
import type { Cents } from '@/src/utils/money';

/** Currencies are never added together. The largest sum comes first. */
export function spentByCurrency(receipts: readonly ReceiptRow[]): [currency: string, total: Cents][] {
  const totals = new Map<string, Cents>();
  for (const { amount, currency } of receipts) {
    if (amount !== null) totals.set(currency, (totals.get(currency) ?? 0) + amount);
  }
  return [...totals].sort(([, one], [, other]) => other - one);
}

/** An archived receipt is settled, so its deadlines do not count. */
export function soonestDeadline(
  receipts: readonly ReceiptRow[],
  today: CalendarDate,
): (NextDeadline & { receipt: ReceiptRow }) | null {
  let soonest: ReturnType<typeof soonestDeadline> = null;
  for (const receipt of receipts) {
    const next = receipt.archived ? null : nextDeadline(receipt, today);
    if (next && (!soonest || next.date < soonest.date)) soonest = { ...next, receipt };
  }
  return soonest;
}
