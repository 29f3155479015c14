export const sync = {
  title: 'Synchronisation',
  switch: 'Synchro par cloud privé',
  serverAndStatus: 'Serveur et état',
  about: 'Garde les mêmes reçus sur votre téléphone et votre tablette, grâce à un serveur que vous hébergez.',
  address: 'Adresse du serveur',
  addressHint: 'Par exemple sync.example.org ou 192.168.1.20:8787',
  code: 'Code',
  codeHint:
    'Le serveur en affiche un à son premier démarrage. Un appareil connecté peut afficher le suivant.',
  uploadsEverything: 'Tous les reçus de cet appareil sont ajoutés au compte auquel appartient le code.',
  connect: 'Se connecter',
  reconnect: 'Se connecter avec un nouveau code',
  now: 'Synchroniser maintenant',
  queued: 'Modifications à envoyer',
  showCode: 'Afficher un code pour un autre appareil',
  codeUse:
    'Saisissez-le sur l’autre appareil avec l’adresse du serveur. Il sert une fois, pendant %{minutes} minutes.',
  done: 'Dernière synchronisation\u00a0: %{time}',
  leftOver: {
    one: 'Synchronisé, sauf %{count} élément ou fichier qui n’a pas pu être transféré.',
    other: 'Synchronisé, sauf %{count} éléments ou fichiers qui n’ont pas pu être transférés.',
  },
  status: {
    off: 'Désactivée',
    running: 'Synchronisation…',
    unreachable:
      'Le serveur est injoignable. Vos modifications sont conservées et seront envoyées plus tard.',
    'signed-out': 'Connectez-vous à votre compte cloud dans les réglages du système',
    'server-error':
      'Le serveur a un problème. Vos modifications sont conservées et seront envoyées plus tard.',
  },
  errors: {
    invalid: 'Saisissez une adresse comme sync.example.org ou 192.168.1.20:8787.',
    'needs-https': 'Hors de votre réseau local, l’adresse doit commencer par https://.',
    unreachable: 'Rien ne répond à cette adresse. Vérifiez-la, ainsi que votre connexion.',
    'server-error': 'Cette adresse répond, mais pas comme un serveur de synchronisation en état de marche.',
    'no-code': 'Saisissez le code.',
    'wrong-code': 'Ce code est incorrect, déjà utilisé ou expiré.',
    'too-many-tries': 'Trop de tentatives. Attendez une minute, puis réessayez.',
    'no-new-code': 'Le serveur n’a pas fourni de code. Veuillez réessayer.',
  },
};
