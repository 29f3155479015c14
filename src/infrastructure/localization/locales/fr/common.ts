export const common = {
  appName: 'Reçus',
  save: 'Enregistrer',
  cancel: 'Annuler',
  close: 'Fermer',
  back: 'Retour',
  edit: 'Modifier',
  delete: 'Supprimer',
  discard: 'Abandonner',
  open: 'Ouvrir',
  done: 'Terminé',
  ok: 'OK',
  retry: 'Réessayer',
  loading: 'Chargement',
  clearSearch: 'Effacer la recherche',
  openSettings: 'Ouvrir les réglages',
  chooseDate: 'Choisir une date',
  noSuchPage: 'Cette page n’existe pas',
  toReceipts: 'Voir les reçus',
};

export const tabs = {
  receipts: 'Reçus',
  merchants: 'Magasins',
  add: 'Ajouter un reçu',
  export: 'Export',
  settings: 'Réglages',
};
