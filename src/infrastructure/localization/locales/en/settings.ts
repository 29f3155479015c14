const daysBefore = { one: '%{count} day before', other: '%{count} days before' };
const lead = { label: 'Days before the deadline', hint: 'Applies to all receipts.', value: daysBefore };

export const settings = {
  general: 'General',
  language: 'Language',
  newReceipts: 'New receipts',
  reminders: 'Reminders',
  defaultReturnDays: {
    title: 'Default return window',
    label: 'Days',
    hint: 'Applies to receipts that you add from now on. 0 means no return window.',
    value: { one: '%{count} day', other: '%{count} days' },
  },
  statutoryMonths: {
    title: 'Statutory warranty',
    label: 'Months',
    hint: 'Applies to receipts that you add from now on.',
    value: { one: '%{count} month', other: '%{count} months' },
  },
  returnLeadDays: { title: 'End of the return window', ...lead },
  warrantyLeadDays: { title: 'End of the warranty', ...lead },
  reminderTime: 'Reminder time',
  timeOfDay: 'Time of day',
  wholeNumber: 'Enter a whole number from 0 to %{max}.',
  about: 'No account, no ads, no tracking.\nVersion %{version}',
};
