export { areMixed, combineInvoices } from './combineInvoices';
export { placeFile } from './grouping/purchases';
export { traitsOf, type FileTraits } from './grouping/traits';
export { pageCountOf } from './mail/textFile';
export { GRID, sheetOf } from './mail/textSheet';
export type {
  Finding,
  FoundFields,
  FoundInvoice,
  Frame,
  OCRResult,
  PagePlace,
  Purchase,
  ReadOptions,
} from './TextReader';
