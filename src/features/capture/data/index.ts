export { attachLostFiles } from './attachLostFiles';
export { OWN_COPY } from './documentPicker';
export { startLinkDraft } from './draftBeginning';
export { findHolderOf, type Holder } from './draftPages';
export { listDrafts } from './draftStore';
export { copyIncoming, isContentUri, removeTemporaryFile, sizeAt } from './incomingFiles';
export { draftFilePaths } from './storageTidying';
export { startTextDraft } from './textDraft';
