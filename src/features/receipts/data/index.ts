export { attachMissingFile, offerPagesAgain, showPages, swapFile } from './attachmentStore';
export { pageContentOf } from './pageImages';
export { deleteReceipt } from './receiptChanges';
export { listMerchantReceipts } from './receiptRows';
export { findReceipt, putReceipt } from './receiptStore';
export { putTranscript } from './transcriptStore';
