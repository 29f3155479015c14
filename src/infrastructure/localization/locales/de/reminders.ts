export const reminders = {
  deadlines: 'Fristen',
  ends: { return: 'Rückgabe bis', warranty: 'Garantie bis' },
  statutory: 'Gesetzliche Gewährleistung',
  manufacturer: 'Herstellergarantie',
  monthsUntil: { one: '%{count} Monat, bis %{date}', other: '%{count} Monate, bis %{date}' },
  none: 'Keine',
  ended: 'Abgelaufen',
  lastDay: 'Letzter Tag',
  daysLeft: { one: 'Noch %{count} Tag', other: 'Noch %{count} Tage' },
  state: { scheduled: 'Erinnerung: %{time}', fired: 'Erinnert: %{time}', cancelled: 'Erinnerung aufgehoben' },
  message: { return: 'Rückgabefrist endet am %{date}', warranty: 'Garantie endet am %{date}' },
  denied: 'Mitteilungen sind aus, daher erreicht dich keine Erinnerung. Die Liste zeigt weiter jede Frist.',
  deniedInBrowser:
    'Mitteilungen sind aus, daher erreicht dich keine Erinnerung. Erlaube sie im Browser für diese Seite.',
  allow: 'Mitteilungen erlauben',
};
