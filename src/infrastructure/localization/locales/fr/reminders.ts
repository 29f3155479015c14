export const reminders = {
  deadlines: 'Échéances',
  ends: { return: 'Fin du délai de retour', warranty: 'Fin de la garantie', items: 'Garantie de %{names}' },
  statutory: 'Garantie légale',
  manufacturer: 'Garantie fabricant',
  monthsUntil: { one: '%{count} mois, jusqu’au %{date}', other: '%{count} mois, jusqu’au %{date}' },
  none: 'Aucune',
  ended: 'Expiré',
  lastDay: 'Dernier jour',
  left: {
    days: { one: 'Encore %{count} jour', other: 'Encore %{count} jours' },
    months: 'Encore %{count} mois',
    years: 'Encore %{count} ans',
    yearsAndMonths: 'Encore %{count} ans et %{months} mois',
  },
  state: {
    scheduled: 'Rappel : %{time}',
    fired: 'Rappel envoyé : %{time}',
    missed: 'Rappel non remis : %{time}',
    cancelled: 'Rappel annulé',
  },
  message: { return: 'Le délai de retour expire le %{date}', warranty: 'La garantie expire le %{date}' },
  denied:
    'Les notifications sont désactivées : aucun rappel ne vous parviendra. La liste affiche toujours les échéances.',
  deniedInBrowser:
    'Les notifications sont désactivées : aucun rappel ne vous parviendra. Autorisez-les pour ce site dans votre navigateur.',
  allow: 'Autoriser les notifications',
};
