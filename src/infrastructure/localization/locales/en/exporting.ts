export const exporting = {
  range: 'Purchase dates',
  all: 'All dates',
  from: 'From',
  to: 'To',
  reversed: 'This date is before the first one.',
  count: { one: '%{count} receipt', other: '%{count} receipts' },
  none: 'No receipts to export yet',
  noneInRange: 'No receipts between these dates',
  contents: 'One row each, archived ones included, for a spreadsheet or your accounts.',
  create: 'Create CSV',
};
