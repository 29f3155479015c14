export const failures = {
  'pdf-cannot-open': 'Diese PDF-Datei lässt sich nicht öffnen',
  'too-large': 'Diese Datei ist größer als die erlaubten 30 MB.',
  'too-many-pages': 'Ein Beleg kann höchstens 200 Seiten haben.',
  'too-many-pixels': 'Dieses Bild hat mehr als die erlaubten 120 Megapixel.',
  unsupported: 'Diese Datei ist kein PDF, kein Bild und keine E-Mail, die die App öffnen kann.',
  'reader-unavailable': 'Die Texterkennung ließ sich nicht starten. Bitte noch einmal versuchen.',
  unreadable: 'Das ließ sich nicht lesen, bitte selbst ausfüllen',
  'storage-full': 'Der Speicher dieses Geräts ist voll. Schaffe Platz und versuche es erneut.',
  'quota-reached': 'Alle 20 kostenlosen Belege sind genutzt. Schalte die App frei oder lösche einen Beleg.',
  'too-many-files': 'Du kannst höchstens 200 Dateien auf einmal hinzufügen.',
  'already-waiting': 'Diese Datei gehört schon zu einem Beleg, den du noch nicht gespeichert hast.',
  'already-added': 'Dieser Beleg enthält diese Datei schon.',
  'name-taken': 'Dieser Name ist schon vergeben.',
  'merchant-in-use': 'Dieser Händler hat noch Belege. Verschiebe oder lösche sie zuerst.',
  'not-found': 'Diesen Eintrag gibt es nicht mehr.',
  'page-missing':
    'Diese Seite ist nicht auf diesem Gerät. Wenn sie von einem anderen stammt, synchronisiere und versuche es erneut.',
  'page-damaged':
    'Die Datei dieser Seite ist beschädigt. Stelle eine Sicherung wieder her oder hänge die Seite neu an.',
  'open-elsewhere': 'Die App ist in einem anderen Tab geöffnet. Schließe ihn und versuche es erneut.',
  'newer-data': 'Deine Belege stammen aus einer neueren Version. Aktualisiere die App, um sie zu öffnen.',
  'backup-damaged':
    'Diese Sicherung ist unvollständig oder beschädigt. Kopiere sie erneut oder wähle eine andere. Nichts wurde geändert.',
  'backup-foreign': 'Diese Datei ist keine Sicherung dieser App. Nichts wurde geändert.',
  'backup-newer':
    'Diese Sicherung stammt aus einer neueren Version. Aktualisiere die App und versuche es erneut. Nichts wurde geändert.',
  'backup-unsafe':
    'Dieses Archiv enthält einen Pfad, der aus ihm hinausführt, und wurde abgelehnt. Nichts wurde geändert.',
  'backup-too-large':
    'Dieses Archiv enthält eine Datei über 30 MB oder mehr als 200.000 Dateien und wurde abgelehnt. Nichts wurde geändert.',
  unexpected: 'Etwas ist schiefgegangen. Bitte versuche es erneut.',
};
