export const common = {
  appName: 'Receipts',
  save: 'Save',
  cancel: 'Cancel',
  close: 'Close',
  back: 'Back',
  edit: 'Edit',
  delete: 'Delete',
  discard: 'Discard',
  open: 'Open',
  done: 'Done',
  ok: 'OK',
  retry: 'Try again',
  loading: 'Loading',
  clearSearch: 'Clear search',
  openSettings: 'Open settings',
  chooseDate: 'Choose a date',
  noSuchPage: 'This page does not exist',
  toReceipts: 'Go to receipts',
};

export const tabs = {
  receipts: 'Receipts',
  merchants: 'Merchants',
  add: 'Add receipt',
  export: 'Export',
  settings: 'Settings',
};
