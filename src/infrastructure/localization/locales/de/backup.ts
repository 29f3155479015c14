export const backup = {
  title: 'Sicherung',
  backUp: 'Alles sichern',
  contents: 'Eine ZIP-Datei mit den Daten, der CSV und allen Originalen.',
  last: 'Letzte Sicherung: %{time}',
  never: 'Noch keine Sicherung.',
  restore: 'Wiederherstellen',
  merges: 'Fügt hinzu, was eine Sicherung enthält. Neueres bleibt.',
  fileName: 'Belege Sicherung',
  'backing-up': 'Wird gesichert …',
  restoring: 'Wird wiederhergestellt …',
  data: 'Die Belege werden durchgegangen',
  files: '%{done} von %{total} Dateien',
  cancelled: 'Abgebrochen. Nichts wurde geändert.',
  made: {
    one: '%{count} Beleg gesichert. Bewahre die Datei außerhalb dieses Geräts auf.',
    other: '%{count} Belege gesichert. Bewahre die Datei außerhalb dieses Geräts auf.',
  },
  leftOut: {
    one: '%{count} Datei oder Eintrag fehlt auf diesem Gerät oder ist beschädigt und ist nicht in der Sicherung.',
    other:
      '%{count} Dateien oder Einträge fehlen auf diesem Gerät oder sind beschädigt und sind nicht in der Sicherung.',
  },
  restoredReceipts: { one: '%{count} Beleg wiederhergestellt.', other: '%{count} Belege wiederhergestellt.' },
  restoredFiles: { one: '%{count} Datei wiederhergestellt.', other: '%{count} Dateien wiederhergestellt.' },
  nothingNew: 'Alle Belege dieser Sicherung sind schon da.',
  damaged: {
    one: '%{count} Datei der Sicherung ist beschädigt und wurde ausgelassen.',
    other: '%{count} Dateien der Sicherung sind beschädigt und wurden ausgelassen.',
  },
  deletedSince: {
    one: '%{count} Beleg wurde nach dieser Sicherung gelöscht und bleibt gelöscht.',
    other: '%{count} Belege wurden nach dieser Sicherung gelöscht und bleiben gelöscht.',
  },
  undelete: 'Zurückholen',
};
