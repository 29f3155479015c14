export const intake = {
  field: 'Link to the order',
  hint: 'From your browser or the shop’s email. Text around it does no harm.',
  paste: 'Paste',
  clipboardEmpty: 'There is nothing to paste, or the app may not read it. Paste into the field yourself.',
  go: 'Continue',
  unknownShop: 'The link does not name the shop',
  privacy: 'The link is only saved. The app never loads the page, and you can attach the invoice later.',
  refusals: {
    'no-link': 'There is no web link in this text. A link looks like https://example.com/order.',
    'not-web': 'Only web links can be saved. They start with https:// or http://.',
    'too-long': 'This text has more than 20,000 characters. Use just the link.',
  },
};
