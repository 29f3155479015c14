export const reminders = {
  deadlines: 'Deadlines',
  ends: { return: 'Return window ends', warranty: 'Warranty ends' },
  statutory: 'Statutory warranty',
  manufacturer: 'Manufacturer warranty',
  monthsUntil: { one: '%{count} month, until %{date}', other: '%{count} months, until %{date}' },
  none: 'None',
  ended: 'Ended',
  lastDay: 'Last day',
  daysLeft: { one: '%{count} day left', other: '%{count} days left' },
  state: { scheduled: 'Reminder: %{time}', fired: 'Reminded: %{time}', cancelled: 'Reminder cancelled' },
  message: { return: 'Return window ends on %{date}', warranty: 'Warranty ends on %{date}' },
  denied: 'Notifications are off, so no reminder will reach you. The list still shows each deadline.',
  deniedInBrowser:
    'Notifications are off, so no reminder will reach you. Allow them in your browser’s settings for this site.',
  allow: 'Allow notifications',
};
