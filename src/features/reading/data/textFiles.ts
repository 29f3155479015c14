import { LRUCache } from 'lru-cache';

import {
  extensionOf,
  removeAttachmentFiles,
  removedFiles,
  writeAttachmentFile,
} from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { countPdfPages } from '@/src/infrastructure/pdf/pdfDocuments';

import { openMail, openPlainText, type TextFile } from '../domain/mail/textFile';

async function open(localPath: string): Promise<TextFile> {
  const bytes = await documentFiles.read(localPath);
  if (!localPath.endsWith(`.${extensionOf('message/rfc822')}`)) return openPlainText(bytes);
  // No row names these copies, so the next launch removes those that are left.
  return openMail(bytes, { write: (file) => writeAttachmentFile(file.bytes, file.mimeType), countPdfPages });
}

const opened = new LRUCache<string, TextFile>({
  max: 200,
  fetchMethod: open,
  ignoreFetchAbort: true,
  dispose: ({ enclosed }) => void removeAttachmentFiles(enclosed.map(({ localPath }) => localPath)),
});

// The copies must not outlive their mail.
removedFiles.subscribe(() => removedFiles.get().forEach((path) => opened.delete(path)));

/** A stored attachment of kind `text`. Rejects with the failure `unsupported` for a mail that cannot be parsed. */
export function openTextFile(localPath: string): Promise<TextFile> {
  return opened.forceFetch(localPath);
}
