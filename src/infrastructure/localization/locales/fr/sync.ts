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
  needsCode:
    'Cet appareil n’est pas connecté. Saisissez un code d’un appareil connecté, ou créez-en un sur le serveur avec\u00a0: npm run server -- code',
  unencrypted:
    'Cette adresse n’est pas chiffrée. Toute personne sur le même réseau peut lire vos reçus pendant la synchronisation.',
  uploadsEverything: 'Tous les reçus de cet appareil sont ajoutés au compte auquel appartient le code.',
  connect: 'Se connecter',
  reconnect: 'Se connecter avec un nouveau code',
  now: 'Synchroniser maintenant',
  queued: 'Modifications à envoyer',
  showCode: 'Afficher un code pour un autre appareil',
  codeUse:
    'Saisissez-le sur l’autre appareil avec l’adresse du serveur. Il sert une fois, pendant %{minutes} minutes.',
  done: 'Dernière synchronisation\u00a0: %{time}',
  lastGood: 'Dernière synchronisation réussie\u00a0: %{time}',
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
    'app-outdated':
      'Le serveur est plus récent que cette application. Mettez l’application à jour. Vos modifications sont conservées d’ici là.',
    'server-outdated':
      'Le serveur est plus ancien que cette application. Mettez le serveur à jour. Vos modifications sont conservées d’ici là.',
  },
  account: {
    question: {
      one: 'Copier %{count} reçu dans le compte «\u00a0%{account}\u00a0»\u00a0?',
      other: 'Copier %{count} reçus dans le compte «\u00a0%{account}\u00a0»\u00a0?',
    },
    holds: {
      one: 'Ce code appartient à «\u00a0%{account}\u00a0», qui contient %{count} reçu.',
      other: 'Ce code appartient à «\u00a0%{account}\u00a0», qui contient %{count} reçus.',
    },
    consequence: 'Tous ceux qui utilisent ce compte recevront vos reçus, et vous les leurs.',
    confirm: 'Copier et se connecter',
  },
  notice: {
    stalled:
      'La synchronisation échoue depuis plus d’un jour. Vérifiez que le serveur fonctionne et que cet appareil peut le joindre.',
    signedOut:
      'La synchronisation est arrêtée, car cet appareil n’est plus connecté. Saisissez un nouveau code.',
    enterCode: 'Saisir un code',
    check: 'Vérifier la synchro',
  },
  copies: {
    found: {
      one: '%{count} reçu a été enregistré sur deux appareils et figure en double.',
      other: '%{count} reçus ont été enregistrés sur deux appareils et figurent en double.',
    },
    compare: 'Comparer',
    title: 'Le même fichier, enregistré deux fois',
    kept: 'Conservé\u00a0: %{receipt}',
    copy: 'Copie\u00a0: %{receipt}',
    notes: 'Les notes de la copie sont reprises.',
    drop: 'Supprimer la copie',
    keepBoth: 'Garder les deux',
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
