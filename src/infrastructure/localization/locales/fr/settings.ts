const daysBefore = { one: '%{count} jour avant', other: '%{count} jours avant' };
const lead = { label: 'Jours avant l’échéance', hint: 'S’applique à tous les reçus.', value: daysBefore };

export const settings = {
  general: 'Général',
  language: 'Langue',
  newReceipts: 'Nouveaux reçus',
  reminders: 'Rappels',
  defaultReturnDays: {
    title: 'Délai de retour par défaut',
    label: 'Jours',
    hint: 'S’applique aux prochains reçus. 0 signifie aucun délai de retour.',
    value: { one: '%{count} jour', other: '%{count} jours' },
  },
  statutoryMonths: {
    title: 'Garantie légale',
    label: 'Mois',
    hint: 'S’applique aux prochains reçus.',
    value: { one: '%{count} mois', other: '%{count} mois' },
  },
  returnLeadDays: { title: 'Fin du délai de retour', ...lead },
  warrantyLeadDays: { title: 'Fin de la garantie', ...lead },
  reminderTime: 'Heure des rappels',
  timeOfDay: 'Heure',
  wholeNumber: 'Saisissez un nombre entier de 0 à %{max}.',
  about: 'Sans compte, sans publicité, sans suivi.\nVersion %{version}',
};
