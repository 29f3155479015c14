export const failures = {
  'pdf-cannot-open': 'Impossible d’ouvrir ce PDF',
  'too-large': 'Ce fichier dépasse la limite de 30 Mo.',
  'too-many-pages': 'Un reçu ne peut pas compter plus de 200 pages.',
  'too-many-pixels': 'Cette image dépasse la limite de 120 mégapixels.',
  unsupported: 'Ce fichier n’est ni un PDF, ni une image, ni un e-mail que l’app peut ouvrir.',
  'reader-unavailable': 'La reconnaissance de texte n’a pas pu démarrer. Veuillez réessayer.',
  unreadable: 'Lecture impossible, veuillez remplir les champs',
  'storage-full': 'Le stockage de cet appareil est plein. Libérez de l’espace, puis réessayez.',
  'quota-reached': 'Les 20 reçus gratuits sont utilisés. Débloquez l’app ou supprimez un reçu.',
  'too-many-files': 'Vous pouvez ajouter 200 fichiers à la fois.',
  'already-waiting': 'Ce fichier figure déjà dans un reçu que vous n’avez pas encore enregistré.',
  'already-added': 'Ce reçu contient déjà ce fichier.',
  'name-taken': 'Ce nom est déjà utilisé.',
  'merchant-in-use': 'Ce magasin a encore des reçus. Déplacez-les ou supprimez-les d’abord.',
  'not-found': 'Cet élément n’existe plus.',
  'page-missing':
    'Cette page n’est pas sur cet appareil. Si elle vient d’un autre, synchronisez puis réessayez.',
  'page-damaged':
    'Le fichier de cette page est endommagé. Restaurez une sauvegarde ou joignez de nouveau la page.',
  'open-elsewhere': 'L’app est ouverte dans un autre onglet. Fermez-le, puis réessayez.',
  'newer-data': 'Vos reçus proviennent d’une version plus récente. Mettez l’app à jour pour les ouvrir.',
  'backup-damaged':
    'Cette sauvegarde est incomplète ou endommagée. Copiez-la de nouveau ou choisissez-en une autre. Rien n’a été modifié.',
  'backup-foreign': 'Ce fichier n’est pas une sauvegarde de cette application. Rien n’a été modifié.',
  'backup-newer':
    'Cette sauvegarde vient d’une version plus récente. Mettez l’application à jour, puis réessayez. Rien n’a été modifié.',
  'backup-unsafe': 'Cette archive contient un chemin qui en sort et a été refusée. Rien n’a été modifié.',
  'backup-too-large':
    'Cette archive contient un fichier de plus de 30\u00a0Mo ou plus de 200\u00a0000 fichiers et a été refusée. Rien n’a été modifié.',
  unexpected: 'Une erreur est survenue. Veuillez réessayer.',
};
