import type { ComponentProps } from 'react';

import type { Pill } from '@/components/Pill';
import { useToday } from '@/components/useToday';
import {
  deadlinesOf,
  timeLeft,
  URGENT_WITHIN_DAYS,
  type PurchaseTerms,
} from '@/src/features/reminders/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { CalendarDate } from '@/src/utils/calendar';

import { nextDeadline } from '../domain/nextDeadline';

const LOOKS = {
  return: { icon: 'undo', calm: 'info' },
  warranty: { icon: 'verified-user', calm: 'success' },
} as const;

/** Where a receipt stands today: archived, before a deadline or past them all. Null if it never had one. */
export function useStatusPill(
  receipt: PurchaseTerms & { archived: boolean },
  itemEnds: readonly CalendarDate[],
): ComponentProps<typeof Pill> | null {
  const { t } = useLocale();
  const today = useToday();
  const next = nextDeadline(receipt, today, itemEnds);

  if (receipt.archived) return { text: t('receipts.archived'), tone: 'neutral', icon: 'inventory-2' };
  if (next) {
    const { kind, date, daysLeft } = next;
    const { unit, ...left } = timeLeft(today, date);
    const { icon, calm } = LOOKS[kind];
    return {
      text: t(`receipts.badge.${kind}.${daysLeft === 0 ? 'today' : unit}`, left),
      tone: daysLeft <= URGENT_WITHIN_DAYS[kind] ? 'warning' : calm,
      icon,
    };
  }
  const { returnEnd, warrantyEnd } = deadlinesOf(receipt);
  if (!returnEnd && !warrantyEnd) return null;
  return {
    text: t(`receipts.badge.${warrantyEnd ? 'warranty' : 'return'}.ended`),
    tone: 'neutral',
    icon: 'history',
  };
}
