import { fileNameOf, type Attachment, type Receipt } from '@/src/features/receipts/domain';
import { extensionOf } from '@/src/infrastructure/files/attachmentFiles';
import { readCheckedFile } from '@/src/infrastructure/files/checkedFiles';
import type { OutgoingFile } from '@/src/infrastructure/files/shareFile';
import type { Translate } from '@/src/infrastructure/localization/texts';

export interface Original {
  file: Attachment;
  /** Such as "Page 2" or "Pages 3 to 5". */
  part: string;
  /** The name under which it leaves the app. */
  name: string;
}

export function originalsOf(receipt: Receipt, t: Translate): Original[] {
  let last = 0;
  return receipt.pages.map((file) => {
    const first = last + 1;
    last += file.pageCount;
    const part =
      first === last ? t('receipts.page', { page: first }) : t('receipts.share.pageRange', { first, last });
    const stem = fileNameOf(receipt, receipt.pages.length > 1 ? part : undefined);
    return { file, part, name: `${stem}.${extensionOf(file.mimeType)}` };
  });
}

/** Fails where the file is missing or no longer matches its hash. */
export async function readOriginal({ file, name }: Original): Promise<OutgoingFile> {
  return { name, mimeType: file.mimeType, content: await readCheckedFile(file) };
}
