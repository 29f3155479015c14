export const claims = {
  title: 'Reklamieren',
  reason: 'Grund',
  kinds: { return: 'Rückgabe', warranty: 'Gewährleistung oder Garantie' },
  until: 'Bis %{date}',
  ended: 'Abgelaufen am %{date}',
  noDeadline: 'Keine Frist für diesen Beleg',
  item: 'Artikel',
  wholePurchase: 'Der ganze Einkauf',
  language: 'Sprache der E-Mail',
  preview: 'Deine E-Mail',
  to: 'An',
  noAddress: 'Keine E-Mail-Adresse bekannt. Trage sie in deiner Mail-App ein.',
  copy: 'Text kopieren',
  write: 'In Mail-App öffnen',
  writeWithout: 'Ohne Original fortfahren',
  handover: {
    shareSheet:
      'Kein Mail-Konto eingerichtet. Trage den Empfänger ein und tippe oben auf jede Datei, die noch fehlt.',
    mailLink:
      'Ein Browser kann nichts anhängen. Das Original wurde heruntergeladen: Füge es der E-Mail hinzu.',
  },
  facts: {
    serial: 'Seriennummer',
    marketplace: 'Bestellt über',
    returnEnd: 'Rückgabefrist bis',
    statutoryEnd: 'Gesetzliche Gewährleistung bis',
    manufacturerEnd: 'Herstellergarantie bis',
  },
  mail: {
    return: {
      subject: 'Rückgabe',
      opening: 'Guten Tag,\n\nich möchte diesen Kauf zurückgeben:',
      request: 'Bitte bestätigen Sie die Rückgabe und teilen Sie mir mit, wie ich vorgehen soll.',
    },
    warranty: {
      subject: 'Reklamation',
      opening: 'Guten Tag,\n\nich möchte einen Mangel an diesem Kauf melden:',
      request: 'Bitte teilen Sie mir mit, wie ich vorgehen soll.',
    },
    attached: 'Den Kaufbeleg finden Sie im Anhang.',
    closing: 'Mit freundlichen Grüßen',
  },
};
