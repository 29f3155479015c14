import { MAX_SHARED_CHARACTERS } from '@/src/utils/limits';

import { queryValues } from './queryValues';

/** What another app handed over: files, or else a text. */
export type Share = { uris: string[] } | { text: string };

const FILE_URI = /^(?:file|content):\/\//i;

/** A mail app can send its subject along with the attachment. The files are what was meant. */
export function shareOf(payloads: readonly { value: string; shareType: string }[]): Share {
  const isFile = ({ value, shareType }: (typeof payloads)[number]): boolean =>
    !['text', 'url'].includes(shareType) && FILE_URI.test(value);
  const uris = payloads.filter(isFile).map(({ value }) => value);
  const text = payloads.map(({ value }) => value).join('\n');
  // One character past the limit is enough to be refused.
  return uris.length > 0 ? { uris } : { text: text.slice(0, MAX_SHARED_CHARACTERS + 1) };
}

/** What an address that the system opens the app with means. Null for a route of the app. */
export function arrivalAt(address: string): Share | 'share-sheet' | null {
  if (FILE_URI.test(address)) return { uris: [address] };
  if (/^[\w+.-]+:\/\/expo-sharing\b/.test(address)) return 'share-sheet';
  // The router would decode the text twice, which breaks a link that holds escapes.
  const text = /^receiptkeeper:\/{2,3}share\?/.test(address) && new Map(queryValues(address)).get('text');
  return text ? { text } : null;
}

/** A shared or opened file that iOS, the Android app or the service worker has copied for the app to clear. */
export function isOwnCopy(uri: string): boolean {
  if (/^https?:\/\/[^/]+\/parked\//.test(uri)) return true;
  return (
    /^file:.*\/(?:Documents\/Inbox|(?:tmp|cache)\/[^/]+-Inbox|AppGroup\/[^/]+)\/[^/]+$/.test(uri) &&
    !/\/\.\.\/|%2[ef]/i.test(uri)
  );
}
