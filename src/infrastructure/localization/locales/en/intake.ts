export const intake = {
  field: 'Link or text of the order',
  hint: 'A link from your browser, or the text of the shop’s email.',
  paste: 'Paste',
  clipboardEmpty: 'There is nothing to paste, or the app may not read it. Paste into the field yourself.',
  go: 'Continue',
  unknownShop: 'The link does not name the shop',
  text: { title: 'Text', description: 'Kept as the receipt’s original' },
  privacy: 'A link is only saved. The app never loads the page, and you can attach the invoice later.',
  refusals: {
    'no-link':
      'There is no web link in this text, and too little to read. A link looks like https://example.com/order.',
    'not-web': 'Only web links can be saved. They start with https:// or http://.',
    'too-long': 'This text has more than 20,000 characters. Use just the link or the part about the order.',
  },
};
