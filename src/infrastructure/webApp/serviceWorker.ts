// Bundled by scripts/web/finish.mjs. A version's files are fetched as a whole, and served only by its own worker.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { NOT_PARKED, parkShare } from './parkedShares';

declare const BUILT_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

async function receiveShare({ request }: { request: Request }): Promise<Response> {
  const home = new URL('/', location.origin);
  try {
    await parkShare(request);
  } catch (error) {
    home.searchParams.set(NOT_PARKED, String(error));
  }
  return Response.redirect(home, 303);
}

registerRoute(({ sameOrigin, url }) => sameOrigin && url.pathname === '/share', receiveShare, 'POST');
precacheAndRoute(BUILT_FILES);
// Also keeps the text in `/share?text=` from the server.
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));

clientsClaim();
// The only message that it gets is the page's word to take over.
addEventListener('message', () => void skipWaiting());
