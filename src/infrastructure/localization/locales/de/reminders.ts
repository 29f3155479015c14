export const reminders = {
  deadlines: 'Fristen',
  ends: { return: 'Rückgabe bis', warranty: 'Garantie bis', items: 'Garantie für %{names}' },
  statutory: 'Gesetzliche Gewährleistung',
  manufacturer: 'Herstellergarantie',
  monthsUntil: { one: '%{count} Monat, bis %{date}', other: '%{count} Monate, bis %{date}' },
  none: 'Keine',
  ended: 'Abgelaufen',
  lastDay: 'Letzter Tag',
  left: {
    days: { one: 'Noch %{count} Tag', other: 'Noch %{count} Tage' },
    months: 'Noch %{count} Monate',
    years: 'Noch %{count} Jahre',
    yearsAndMonths: 'Noch %{count} J. %{months} Mon.',
  },
  state: {
    scheduled: 'Erinnerung: %{time}',
    fired: 'Erinnert: %{time}',
    missed: 'Erinnerung nicht zugestellt: %{time}',
    cancelled: 'Erinnerung aufgehoben',
  },
  message: { return: 'Rückgabefrist endet am %{date}', warranty: 'Garantie endet am %{date}' },
  denied: 'Mitteilungen sind aus, daher erreicht dich keine Erinnerung. Die Liste zeigt weiter jede Frist.',
  deniedInBrowser:
    'Mitteilungen sind aus, daher erreicht dich keine Erinnerung. Erlaube sie im Browser für diese Seite.',
  allow: 'Mitteilungen erlauben',
};
