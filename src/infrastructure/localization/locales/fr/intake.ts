export const intake = {
  field: 'Lien vers la commande',
  hint: 'Depuis votre navigateur ou l’e-mail du magasin. Le texte autour ne gêne pas.',
  paste: 'Coller',
  clipboardEmpty:
    'Le presse-papiers est vide ou l’app n’y a pas accès. Collez le lien vous-même dans le champ.',
  go: 'Continuer',
  unknownShop: 'Le lien n’indique pas le magasin',
  privacy:
    'Le lien est seulement enregistré. L’app ne charge jamais la page, et vous pourrez joindre la facture plus tard.',
  refusals: {
    'no-link': 'Ce texte ne contient aucun lien web. Un lien ressemble à https://example.com/commande.',
    'not-web': 'Seuls les liens web peuvent être enregistrés. Ils commencent par https:// ou http://.',
    'too-long': 'Ce texte dépasse 20\u00a0000 caractères. N’utilisez que le lien.',
  },
};
