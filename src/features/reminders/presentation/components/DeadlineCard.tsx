import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { RowGroup } from '@/components/Row';
import { useToday } from '@/components/useToday';
import { ValueRow } from '@/components/ValueRow';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

import { deadlinesOf, URGENT_WITHIN_DAYS, type PurchaseTerms } from '../../domain/deadlines';
import type { Reminder, ReminderKind } from '../../domain/reminder';
import { useReceiptRemindersQuery } from '../reminderQueries';
import { PermissionNotice } from './PermissionNotice';

type RowProps = {
  kind: ReminderKind;
  deadline: CalendarDate | null;
  reminders?: Reminder[];
  today: CalendarDate;
};

function DeadlineRow({ kind, deadline, reminders, today }: RowProps): ReactElement {
  const { t, formatDate, formatMoment } = useLocale();
  const label = t(`reminders.ends.${kind}`);
  if (!deadline) return <ValueRow label={label} value={t('reminders.none')} />;

  const daysLeft = daysBetween(today, deadline);
  const reminder = reminders?.find((each) => each.kind === kind && each.deadline === deadline);
  return (
    <ValueRow label={label} value={formatDate(deadline)}>
      <View style={styles.state}>
        {daysLeft < 0 ? (
          <Pill tone="neutral" text={t('reminders.ended')} />
        ) : (
          <Pill
            tone={daysLeft <= URGENT_WITHIN_DAYS[kind] ? 'warning' : 'success'}
            text={daysLeft === 0 ? t('reminders.lastDay') : t('reminders.daysLeft', { count: daysLeft })}
          />
        )}
        {reminder && daysLeft >= 0 && (
          <AppText variant="caption" color="muted" style={styles.reminder}>
            {t(`reminders.state.${reminder.state}`, { time: formatMoment(reminder.fireAt) })}
          </AppText>
        )}
      </View>
    </ValueRow>
  );
}

/** A receipt's deadlines, with the state of their reminders. */
export function DeadlineCard({ receipt }: { receipt: PurchaseTerms & { id: string } }): ReactElement {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const { data } = useReceiptRemindersQuery(receipt.id);
  const { returnEnd, warrantyEnd, statutoryEnd, manufacturerEnd } = deadlinesOf(receipt);
  const blocked =
    data && data.permission !== 'granted' && data.reminders.some(({ state }) => state === 'scheduled');
  const period = (count: number, end: CalendarDate): string =>
    t('reminders.monthsUntil', { count, date: formatDate(end) });

  return (
    <View style={styles.section}>
      <RowGroup heading={t('reminders.deadlines')}>
        <DeadlineRow kind="return" deadline={returnEnd} reminders={data?.reminders} today={today} />
        <DeadlineRow kind="warranty" deadline={warrantyEnd} reminders={data?.reminders} today={today} />
        {statutoryEnd && (
          <ValueRow label={t('reminders.statutory')} value={period(receipt.statutoryMonths, statutoryEnd)} />
        )}
        {manufacturerEnd && (
          <ValueRow
            label={t('reminders.manufacturer')}
            value={period(receipt.mfrWarrantyMonths, manufacturerEnd)}
          />
        )}
      </RowGroup>
      {blocked && <PermissionNotice canAsk={data.permission === 'undetermined'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  reminder: { maxWidth: '100%' },
});
