export const intake = {
  field: 'Lien ou texte de la commande',
  hint: 'Un lien de votre navigateur, ou le texte de l’e-mail du magasin.',
  paste: 'Coller',
  clipboardEmpty: 'Le presse-papiers est vide ou l’app n’y a pas accès. Collez vous-même dans le champ.',
  go: 'Continuer',
  unknownShop: 'Le lien n’indique pas le magasin',
  text: { title: 'Texte', description: 'Conservé comme original du reçu' },
  privacy:
    'Un lien est seulement enregistré. L’app ne charge jamais la page, et vous pourrez joindre la facture plus tard.',
  refusals: {
    'no-link':
      'Ce texte ne contient aucun lien web et trop peu à lire. Un lien ressemble à https://example.com/commande.',
    'not-web': 'Seuls les liens web peuvent être enregistrés. Ils commencent par https:// ou http://.',
    'too-long':
      'Ce texte dépasse 20\u00a0000 caractères. N’utilisez que le lien ou le passage sur la commande.',
  },
};
