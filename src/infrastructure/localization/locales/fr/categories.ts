export const categories = {
  defaults: {
    electronics: 'Électronique',
    household: 'Maison',
    furniture: 'Meubles',
    clothing: 'Vêtements',
    tools: 'Bricolage et jardin',
    leisure: 'Sport et loisirs',
    other: 'Autres',
  },
};
