export const reminders = {
  deadlines: 'Deadlines',
  ends: { return: 'Return window ends', warranty: 'Warranty ends', items: 'Warranty on %{names}' },
  statutory: 'Statutory warranty',
  manufacturer: 'Manufacturer warranty',
  monthsUntil: { one: '%{count} month, until %{date}', other: '%{count} months, until %{date}' },
  none: 'None',
  ended: 'Ended',
  lastDay: 'Last day',
  left: {
    days: { one: '%{count} day left', other: '%{count} days left' },
    months: '%{count} months left',
    years: '%{count} years left',
    yearsAndMonths: '%{count} yr %{months} mo left',
  },
  state: {
    scheduled: 'Reminder: %{time}',
    fired: 'Reminded: %{time}',
    missed: 'Reminder not delivered: %{time}',
    cancelled: 'Reminder cancelled',
  },
  message: { return: 'Return window ends on %{date}', warranty: 'Warranty ends on %{date}' },
  denied: 'Notifications are off, so no reminder will reach you. The list still shows each deadline.',
  deniedInBrowser:
    'Notifications are off, so no reminder will reach you. Allow them in your browser’s settings for this site.',
  allow: 'Allow notifications',
};
