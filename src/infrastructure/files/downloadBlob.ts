// A browser that asks where to save reads the address only after the answer.
const KEEP_ADDRESS_MS = 5 * 60_000;

/** For the browser only. */
export function downloadBlob(blob: Blob, name: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
