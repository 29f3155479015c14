import { combineInvoices } from '@/src/features/reading/domain/combineInvoices';

import { newDraft } from '../draft';

export const blank = () => newDraft('draft', 'photo');

export const found = (value, rest = {}) => ({ value, doubtful: false, runnersUp: [], ...rest });

export const invoice = (fields, rest = {}) => ({
  fields,
  seller: {},
  doubtfulDetails: [],
  items: [],
  consumable: false,
  firstPage: 0,
  lastPage: 0,
  ...rest,
});

/** The result for these invoices, which take a page each. */
export function readingOf(...given) {
  const invoices = given.map((one, page) => ({ ...one, firstPage: page, lastPage: page }));
  const text = invoices.map(({ fields }) => fields.merchant?.value ?? '').join('\f');
  const invoiceCount = invoices.length;
  return { ...combineInvoices(invoices), invoices, invoiceCount, text, pages: [], printed: [], unread: [] };
}

export const item = (name, amount, rest = {}) => ({
  name,
  amount,
  serial: null,
  warrantyMonths: null,
  ...rest,
});

export const file = (id, rest = {}) => ({
  id,
  kind: 'image',
  mimeType: 'image/jpeg',
  localPath: `attachments/${id}.jpg`,
  pageCount: 1,
  bytes: 1,
  sha256: id,
  sourceSha256: id,
  ...rest,
});
