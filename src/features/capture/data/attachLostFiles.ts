import { attachMissingFile } from '@/src/features/receipts/data';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { pickPdfs } from './documentPicker';
import { storeIncoming } from './pageFiles';

/** Lets the user pick files, and tells for each whether it was a page that is saved. Those take their place again. */
export async function attachLostFiles(): Promise<boolean[]> {
  const fitting: boolean[] = [];
  for (const file of await pickPdfs()) {
    // Taken in as it was the first time, a photo comes to the same bytes.
    const { localPath } = await storeIncoming(file);
    try {
      fitting.push(await attachMissingFile(await documentFiles.read(localPath)));
    } finally {
      await removeAttachmentFiles([localPath]);
    }
  }
  return fitting;
}
