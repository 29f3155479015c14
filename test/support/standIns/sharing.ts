import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

/** What the share sheet was given, as the receiving app would see it. */
export const sharedFiles = [];

export const shareAsync = jest.fn(async (uri, { mimeType }) => {
  const path = fileURLToPath(uri);
  sharedFiles.push({ path, name: basename(path), mimeType, content: readFileSync(path) });
});

/** What the share sheet has left for the app. As on iOS, it stays until it is cleared. */
export const incoming = { payloads: [] };

export const getSharedPayloads = () => incoming.payloads;

export function clearSharedPayloads() {
  incoming.payloads = [];
}

export function resetSharing() {
  clearSharedPayloads();
  sharedFiles.length = 0;
}
