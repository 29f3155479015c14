import type { OutgoingFile } from './shareFile';

// A browser that asks where to save reads the address only after the answer.
const KEEP_ADDRESS_MS = 5 * 60_000;

/** A download leaves no copy with the app. */
export function clearSharedFiles(): void {}

export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
