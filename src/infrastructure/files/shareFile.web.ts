import { downloadBlob } from './downloadBlob';
import type { OutgoingFile } from './shareFile';

/** A download leaves no copy with the app. */
export function clearSharedFiles(): void {}

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  downloadBlob(new Blob([content], { type: mimeType }), name);
}
