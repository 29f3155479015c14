const daysBefore = { one: '%{count} Tag vorher', other: '%{count} Tage vorher' };
const lead = { label: 'Tage vor Fristende', hint: 'Gilt für alle Belege.', value: daysBefore };

export const settings = {
  general: 'Allgemein',
  language: 'Sprache',
  newReceipts: 'Neue Belege',
  reminders: 'Erinnerungen',
  defaultReturnDays: {
    title: 'Übliche Rückgabefrist',
    label: 'Tage',
    hint: 'Gilt für Belege, die du ab jetzt hinzufügst. 0 heißt keine Rückgabefrist.',
    value: { one: '%{count} Tag', other: '%{count} Tage' },
  },
  statutoryMonths: {
    title: 'Gesetzliche Gewährleistung',
    label: 'Monate',
    hint: 'Gilt für Belege, die du ab jetzt hinzufügst.',
    value: { one: '%{count} Monat', other: '%{count} Monate' },
  },
  returnLeadDays: { title: 'Ende der Rückgabefrist', ...lead },
  warrantyLeadDays: { title: 'Ende der Garantie', ...lead },
  reminderTime: 'Uhrzeit der Erinnerung',
  timeOfDay: 'Uhrzeit',
  wholeNumber: 'Gib eine ganze Zahl von 0 bis %{max} ein.',
  about: 'Kein Konto, keine Werbung, kein Tracking.\nVersion %{version}',
};
