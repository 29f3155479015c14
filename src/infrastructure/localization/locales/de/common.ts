export const common = {
  appName: 'Belege',
  save: 'Speichern',
  cancel: 'Abbrechen',
  close: 'Schließen',
  back: 'Zurück',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  discard: 'Verwerfen',
  open: 'Öffnen',
  done: 'Fertig',
  ok: 'OK',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  clearSearch: 'Suche leeren',
  openSettings: 'Einstellungen öffnen',
  chooseDate: 'Datum wählen',
  noSuchPage: 'Diese Seite gibt es nicht',
  toReceipts: 'Zu den Belegen',
};

export const tabs = {
  receipts: 'Belege',
  merchants: 'Händler',
  add: 'Beleg hinzufügen',
  export: 'Export',
  settings: 'Einstellungen',
};
