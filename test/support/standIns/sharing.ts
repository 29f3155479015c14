import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

/** What the share sheet was given, as the receiving app would see it. */
export const sharedFiles = [];

export const shareAsync = jest.fn(async (uri, { mimeType }) => {
  const path = fileURLToPath(uri);
  sharedFiles.push({ path, name: basename(path), mimeType, content: readFileSync(path) });
});

export function resetSharing() {
  sharedFiles.length = 0;
}
