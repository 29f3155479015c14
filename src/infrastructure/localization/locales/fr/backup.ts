export const backup = {
  title: 'Sauvegarde',
  backUp: 'Tout sauvegarder',
  contents: 'Un fichier ZIP avec les données, le CSV et tous les originaux.',
  last: 'Dernière sauvegarde\u00a0: %{time}',
  never: 'Aucune sauvegarde pour l’instant.',
  restore: 'Restaurer',
  merges: 'Ajoute le contenu d’une sauvegarde. Ce qui est plus récent reste.',
  fileName: 'Sauvegarde des reçus',
  'backing-up': 'Sauvegarde…',
  restoring: 'Restauration…',
  data: 'Parcours des reçus',
  files: '%{done} sur %{total} fichiers',
  cancelled: 'Annulé. Rien n’a été modifié.',
  made: {
    one: '%{count} reçu sauvegardé. Conservez le fichier ailleurs que sur cet appareil.',
    other: '%{count} reçus sauvegardés. Conservez le fichier ailleurs que sur cet appareil.',
  },
  leftOut: {
    one: '%{count} fichier ou élément manque ou est endommagé sur cet appareil, et n’est pas dans la sauvegarde.',
    other:
      '%{count} fichiers ou éléments manquent ou sont endommagés sur cet appareil, et ne sont pas dans la sauvegarde.',
  },
  restoredReceipts: { one: '%{count} reçu restauré.', other: '%{count} reçus restaurés.' },
  restoredFiles: { one: '%{count} fichier restauré.', other: '%{count} fichiers restaurés.' },
  nothingNew: 'Tous les reçus de cette sauvegarde sont déjà là.',
  damaged: {
    one: '%{count} fichier de la sauvegarde est endommagé et a été ignoré.',
    other: '%{count} fichiers de la sauvegarde sont endommagés et ont été ignorés.',
  },
  deletedSince: {
    one: '%{count} reçu a été supprimé après cette sauvegarde et le reste.',
    other: '%{count} reçus ont été supprimés après cette sauvegarde et le restent.',
  },
  undelete: 'Récupérer',
};
