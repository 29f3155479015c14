export { fileNameOf } from './fileName';
export { nextDeadline, type NextDeadline } from './nextDeadline';
export { pagesOf, type ShownPage } from './pages';
export type { Attachment, Receipt, ReceiptContent, ReceiptRow, ReceiptSource, Transcript } from './receipt';
