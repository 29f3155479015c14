export const merchants = {
  outside: { noApp: 'Aucune app de cet appareil ne peut ouvrir ceci', copy: 'Copier' },
};
