export const intake = {
  field: 'Link oder Text der Bestellung',
  hint: 'Ein Link aus dem Browser oder der Text der E-Mail vom Händler.',
  paste: 'Einfügen',
  clipboardEmpty: 'Die Zwischenablage ist leer oder für die App gesperrt. Füge es selbst ins Feld ein.',
  go: 'Weiter',
  unknownShop: 'Der Link nennt den Händler nicht',
  text: { title: 'Text', description: 'Bleibt als Original beim Beleg' },
  privacy:
    'Ein Link wird nur gespeichert. Die App lädt die Seite nie, und die Rechnung kannst du später anhängen.',
  refusals: {
    'no-link':
      'Dieser Text enthält keinen Weblink und zu wenig zum Lesen. Ein Link sieht so aus: https://example.com/bestellung.',
    'not-web': 'Nur Weblinks lassen sich speichern. Sie beginnen mit https:// oder http://.',
    'too-long': 'Dieser Text hat mehr als 20.000 Zeichen. Nimm nur den Link oder den Teil zur Bestellung.',
  },
};
