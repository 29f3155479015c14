export const intake = {
  field: 'Link zur Bestellung',
  hint: 'Aus dem Browser oder der E-Mail des Händlers. Text drumherum stört nicht.',
  paste: 'Einfügen',
  clipboardEmpty: 'Die Zwischenablage ist leer oder für die App gesperrt. Füge den Link selbst ins Feld ein.',
  go: 'Weiter',
  unknownShop: 'Der Link nennt den Händler nicht',
  privacy:
    'Der Link wird nur gespeichert. Die App lädt die Seite nie, und die Rechnung kannst du später anhängen.',
  refusals: {
    'no-link': 'Dieser Text enthält keinen Weblink. Ein Link sieht so aus: https://example.com/bestellung.',
    'not-web': 'Nur Weblinks lassen sich speichern. Sie beginnen mit https:// oder http://.',
    'too-long': 'Dieser Text hat mehr als 20.000 Zeichen. Nimm nur den Link.',
  },
};
