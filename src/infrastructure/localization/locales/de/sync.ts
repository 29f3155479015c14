export const sync = {
  title: 'Synchronisierung',
  switch: 'Sync mit privater Cloud',
  serverAndStatus: 'Server und Status',
  about: 'Hält deine Belege auf Handy und Tablet gleich, über einen Server, den du selbst betreibst.',
  address: 'Serveradresse',
  addressHint: 'Zum Beispiel sync.example.org oder 192.168.1.20:8787',
  code: 'Code',
  codeHint: 'Der Server gibt beim ersten Start einen aus. Ein verbundenes Gerät kann den nächsten anzeigen.',
  needsCode:
    'Dieses Gerät ist nicht verbunden. Gib einen Code von einem verbundenen Gerät ein oder erzeuge einen auf dem Server mit: npm run server -- code',
  unencrypted:
    'Diese Adresse ist nicht verschlüsselt. Wer im selben Netzwerk ist, kann deine Belege beim Synchronisieren mitlesen.',
  uploadsEverything: 'Alle Belege auf diesem Gerät kommen in das Konto, zu dem der Code gehört.',
  connect: 'Verbinden',
  reconnect: 'Mit neuem Code verbinden',
  now: 'Jetzt synchronisieren',
  queued: 'Ausstehende Änderungen',
  showCode: 'Code für ein weiteres Gerät anzeigen',
  codeUse:
    'Gib ihn mit der Serveradresse auf dem anderen Gerät ein. Er gilt einmal, %{minutes} Minuten lang.',
  done: 'Zuletzt synchronisiert: %{time}',
  lastGood: 'Zuletzt erfolgreich: %{time}',
  leftOver: {
    one: 'Synchronisiert, aber %{count} Eintrag oder Datei ließ sich nicht übertragen.',
    other: 'Synchronisiert, aber %{count} Einträge oder Dateien ließen sich nicht übertragen.',
  },
  status: {
    off: 'Aus',
    running: 'Wird synchronisiert …',
    unreachable:
      'Der Server ist nicht erreichbar. Deine Änderungen bleiben erhalten und werden später gesendet.',
    'signed-out': 'Melde dich in den Systemeinstellungen bei deinem Cloud-Konto an',
    'server-error':
      'Der Server hat ein Problem. Deine Änderungen bleiben erhalten und werden später gesendet.',
    'app-outdated':
      'Der Server ist neuer als diese App. Aktualisiere die App. Deine Änderungen bleiben bis dahin erhalten.',
    'server-outdated':
      'Der Server ist älter als diese App. Aktualisiere den Server. Deine Änderungen bleiben bis dahin erhalten.',
  },
  account: {
    question: {
      one: '%{count} Beleg in das Konto „%{account}“ kopieren?',
      other: '%{count} Belege in das Konto „%{account}“ kopieren?',
    },
    holds: {
      one: 'Der Code gehört zu „%{account}“ mit %{count} Beleg.',
      other: 'Der Code gehört zu „%{account}“ mit %{count} Belegen.',
    },
    consequence: 'Alle, die dieses Konto nutzen, bekommen deine Belege, und du bekommst ihre.',
    confirm: 'Kopieren und verbinden',
  },
  notice: {
    stalled:
      'Die Synchronisierung scheitert seit über einem Tag. Prüfe, ob der Server läuft und dieses Gerät ihn erreicht.',
    signedOut:
      'Die Synchronisierung ruht, weil dieses Gerät nicht mehr verbunden ist. Gib einen neuen Code ein.',
    enterCode: 'Code eingeben',
    check: 'Sync prüfen',
  },
  copies: {
    found: {
      one: '%{count} Beleg wurde auf zwei Geräten gespeichert und ist doppelt da.',
      other: '%{count} Belege wurden auf zwei Geräten gespeichert und sind doppelt da.',
    },
    compare: 'Vergleichen',
    title: 'Dieselbe Datei, zweimal gespeichert',
    kept: 'Bleibt: %{receipt}',
    copy: 'Kopie: %{receipt}',
    notes: 'Die Notizen der Kopie werden übernommen.',
    drop: 'Kopie löschen',
    keepBoth: 'Beide behalten',
  },
  errors: {
    invalid: 'Gib eine Adresse wie sync.example.org oder 192.168.1.20:8787 ein.',
    'needs-https': 'Außerhalb deines lokalen Netzwerks muss die Adresse mit https:// beginnen.',
    unreachable: 'Unter dieser Adresse antwortet nichts. Prüfe sie und deine Verbindung.',
    'server-error': 'Unter dieser Adresse antwortet etwas, aber kein funktionierender Sync-Server.',
    'no-code': 'Gib den Code ein.',
    'wrong-code': 'Dieser Code ist falsch, schon benutzt oder abgelaufen.',
    'too-many-tries': 'Zu viele Versuche. Warte eine Minute und versuche es dann erneut.',
    'no-new-code': 'Der Server hat keinen Code geliefert. Bitte versuche es erneut.',
  },
};
