// What another app shares with the installed web app waits in the browser's cache, which both the service worker
// and the page can reach, and so never goes to the server. A share's own entry is written last, after its files.

export interface ParkedShare {
  text: string;
  /** For `parkedFile`. They outlast a reload, unlike object URLs. */
  uris: string[];
}

/** The service worker adds this to the app's address if it could not park a share. */
export const NOT_PARKED = 'notParked';

const SHARES = 'parked-shares';
const FILES = 'parked-files';

export async function parkShare(request: Request): Promise<void> {
  // React Native's types put their own FormData in the place of the browser's.
  const form = (await request.formData()) as unknown as FormData;
  const id = `${location.origin}/parked/${crypto.randomUUID()}`;
  const texts = ['title', 'text', 'url'].map((name) => String(form.get(name) ?? ''));
  const files = form.getAll('files').filter((file): file is File => file instanceof File && file.name !== '');
  const parked = files.map((file, index) => ({
    file,
    uri: `${id}/${index}/${encodeURIComponent(file.name)}`,
  }));
  const share: ParkedShare = {
    text: [...new Set(texts)].filter(Boolean).join('\n'),
    uris: parked.map(({ uri }) => uri),
  };
  try {
    const cache = await caches.open(FILES);
    for (const { file, uri } of parked) await cache.put(uri, new Response(file));
    await (await caches.open(SHARES)).put(id, new Response(JSON.stringify(share)));
  } catch (error) {
    await Promise.all(share.uris.map(dropParkedFile));
    throw error;
  }
}

/** Gives `keep` each share in the order of arrival, and forgets it. Its files stay until they are dropped. */
export async function takeParkedShares(keep: (share: ParkedShare) => Promise<void>): Promise<void> {
  const cache = await caches.open(SHARES);
  for (const entry of await cache.keys()) {
    const response = await cache.match(entry);
    if (response) await keep((await response.json()) as ParkedShare);
    await cache.delete(entry);
  }
}

export async function parkedFile(uri: string): Promise<Blob> {
  const response = await caches.match(uri, { cacheName: FILES });
  if (!response) throw new Error('The browser has dropped the shared file');
  return response.blob();
}

export async function dropParkedFile(uri: string): Promise<void> {
  await (await caches.open(FILES)).delete(uri);
}
