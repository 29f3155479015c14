export const claims = {
  title: 'Faire une réclamation',
  reason: 'Motif',
  kinds: { return: 'Retour', warranty: 'Garantie' },
  until: 'Jusqu’au %{date}',
  ended: 'Délai expiré le %{date}',
  noDeadline: 'Aucun délai pour ce reçu',
  item: 'Article',
  wholePurchase: 'Tout l’achat',
  language: 'Langue de l’e-mail',
  preview: 'Votre e-mail',
  to: 'À',
  noAddress: 'Aucune adresse e-mail connue. Saisissez-la dans votre messagerie.',
  copy: 'Copier le texte',
  write: 'Ouvrir dans la messagerie',
  writeWithout: 'Continuer sans l’original',
  handover: {
    shareSheet:
      'Aucun compte e-mail n’est configuré. Ajoutez le destinataire et touchez ci-dessus tout fichier non joint.',
    mailLink: 'Un navigateur ne peut rien joindre. L’original a été téléchargé\u00a0: ajoutez-le à l’e-mail.',
  },
  facts: {
    serial: 'Numéro de série',
    marketplace: 'Commandé sur',
    returnEnd: 'Fin du délai de retour',
    statutoryEnd: 'Fin de la garantie légale',
    manufacturerEnd: 'Fin de la garantie du fabricant',
  },
  mail: {
    return: {
      subject: 'Retour',
      opening: 'Bonjour,\n\nJe souhaite retourner cet achat\u00a0:',
      request: 'Merci de confirmer ce retour et de m’indiquer la marche à suivre.',
    },
    warranty: {
      subject: 'Demande de garantie',
      opening: 'Bonjour,\n\nJe souhaite signaler un défaut concernant cet achat\u00a0:',
      request: 'Merci de m’indiquer la marche à suivre.',
    },
    attached: 'Vous trouverez la preuve d’achat en pièce jointe.',
    closing: 'Cordialement',
  },
};
