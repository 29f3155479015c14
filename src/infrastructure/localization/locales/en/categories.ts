export const categories = {
  defaults: {
    electronics: 'Electronics',
    household: 'Household',
    furniture: 'Furniture',
    clothing: 'Clothing',
    tools: 'DIY & garden',
    leisure: 'Sport & leisure',
    other: 'Other',
  },
};
