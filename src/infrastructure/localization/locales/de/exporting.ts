export const exporting = {
  range: 'Zeitraum der Käufe',
  all: 'Alles',
  from: 'Von',
  to: 'Bis',
  reversed: 'Dieses Datum liegt vor dem ersten.',
  count: { one: '%{count} Beleg', other: '%{count} Belege' },
  none: 'Noch keine Belege zum Exportieren',
  noneInRange: 'Keine Belege in diesem Zeitraum',
  contents: 'Eine Zeile pro Beleg, auch archivierte, für deine Tabelle oder Buchhaltung.',
  create: 'CSV erstellen',
};
