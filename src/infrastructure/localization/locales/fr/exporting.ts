export const exporting = {
  range: 'Période d’achat',
  all: 'Tout',
  from: 'Du',
  to: 'Au',
  reversed: 'Cette date précède la première.',
  count: { one: '%{count} reçu', other: '%{count} reçus' },
  none: 'Aucun reçu à exporter pour l’instant',
  noneInRange: 'Aucun reçu sur cette période',
  contents: 'Une ligne par reçu, archivés compris, pour un tableur ou votre comptabilité.',
  create: 'Créer le CSV',
};
