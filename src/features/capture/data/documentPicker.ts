import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from '../domain/fileKind';

/** iOS hands over a copy in the app's temporary folder, and a browser an object URL. Android's is the original. */
export const OWN_COPY = /^blob:|^file:.*\/tmp\/[^/]+-Inbox\//;

/** Empty if the user cancels. */
export async function pickDocuments(type: string[]): Promise<IncomingFile[]> {
  // Nothing is copied before its size has been checked.
  const { assets } = await getDocumentAsync({
    type,
    multiple: true,
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size, temporary: OWN_COPY.test(uri) }));
}

/** Also takes images and saved mails, since a shop's invoice is sometimes one of those. */
export function pickPdfs(): Promise<IncomingFile[]> {
  return pickDocuments(['application/pdf', 'image/*', 'message/rfc822']);
}
