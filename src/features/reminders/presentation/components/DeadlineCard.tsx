import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { RowGroup } from '@/components/Row';
import { useHasCome } from '@/components/useHasCome';
import { useToday } from '@/components/useToday';
import { ValueRow } from '@/components/ValueRow';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

import { deadlinesOf, ownWarrantiesOf, URGENT_WITHIN_DAYS, type ItemisedTerms } from '../../domain/deadlines';
import type { Reminder, ReminderKind } from '../../domain/reminder';
import { timeLeft } from '../../domain/timeLeft';
import { useReceiptRemindersQuery } from '../reminderQueries';
import { PermissionNotice } from './PermissionNotice';

function ReminderState({ reminder: { state, handedOver, fireAt } }: { reminder: Reminder }): ReactElement {
  const { t, formatMoment } = useLocale();
  // The stored state changes only when reminders are next reconciled.
  const isDue = useHasCome(fireAt) && state === 'scheduled';
  return (
    <AppText variant="caption" color="muted" style={styles.reminder}>
      {t(`reminders.state.${isDue ? (handedOver ? 'fired' : 'missed') : state}`, {
        time: formatMoment(fireAt),
      })}
    </AppText>
  );
}

type RowProps = { kind: ReminderKind; deadline: CalendarDate | null; reminders?: Reminder[]; label?: string };

function DeadlineRow({ kind, deadline, reminders, label }: RowProps): ReactElement {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const name = label ?? t(`reminders.ends.${kind}`);
  if (!deadline) return <ValueRow label={name} value={t('reminders.none')} />;

  const daysLeft = daysBetween(today, deadline);
  const { unit, ...left } = timeLeft(today, deadline);
  const reminder = reminders?.find((each) => each.kind === kind && each.deadline === deadline);
  return (
    <ValueRow label={name} value={formatDate(deadline)}>
      <View style={styles.state}>
        {daysLeft < 0 ? (
          <Pill tone="neutral" text={t('reminders.ended')} />
        ) : (
          <Pill
            tone={daysLeft <= URGENT_WITHIN_DAYS[kind] ? 'warning' : 'success'}
            text={daysLeft === 0 ? t('reminders.lastDay') : t(`reminders.left.${unit}`, left)}
          />
        )}
        {reminder && daysLeft >= 0 && <ReminderState reminder={reminder} />}
      </View>
    </ValueRow>
  );
}

/** A receipt's deadlines and those of its items, with the state of their reminders. */
export function DeadlineCard({ receipt }: { receipt: ItemisedTerms & { id: string } }): ReactElement {
  const { t, formatDate } = useLocale();
  const { data } = useReceiptRemindersQuery(receipt.id);
  const { returnEnd, warrantyEnd, statutoryEnd, manufacturerEnd } = deadlinesOf(receipt);
  const blocked =
    data && data.permission !== 'granted' && data.reminders.some(({ state }) => state === 'scheduled');
  const period = (count: number, end: CalendarDate): string =>
    t('reminders.monthsUntil', { count, date: formatDate(end) });

  return (
    <View style={styles.section}>
      <RowGroup heading={t('reminders.deadlines')}>
        <DeadlineRow kind="return" deadline={returnEnd} reminders={data?.reminders} />
        <DeadlineRow kind="warranty" deadline={warrantyEnd} reminders={data?.reminders} />
        {statutoryEnd && (
          <ValueRow label={t('reminders.statutory')} value={period(receipt.statutoryMonths, statutoryEnd)} />
        )}
        {manufacturerEnd && (
          <ValueRow
            label={t('reminders.manufacturer')}
            value={period(receipt.mfrWarrantyMonths, manufacturerEnd)}
          />
        )}
        {ownWarrantiesOf(receipt).map(({ end, names }) => (
          <DeadlineRow
            key={end}
            kind="warranty"
            label={t('reminders.ends.items', { names })}
            deadline={end}
            reminders={data?.reminders}
          />
        ))}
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
