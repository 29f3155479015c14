export const categories = {
  defaults: {
    electronics: 'Elektronik',
    household: 'Haushalt',
    furniture: 'Möbel',
    clothing: 'Kleidung',
    tools: 'Werkzeug & Garten',
    leisure: 'Sport & Freizeit',
    other: 'Sonstiges',
  },
};
