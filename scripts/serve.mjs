// Serves the web build on this computer, or the copy of it in the folder that is given.
import { createServer } from 'node:http';

import sirv from 'sirv';

import { HASHED_NAME } from './web/hashedNames.mjs';

const port = Number(process.env.PORT ?? 8080);
// As long as Chromium lets an address be. It is for the app to say that `/share?text=` holds too much.
const maxHeaderSize = 3 * 1024 * 1024;

const files = sirv(process.argv[2] ?? 'dist', {
  // Looks at the disk for each request, so that a new build needs no restart.
  dev: true,
  etag: true,
  brotli: true,
  gzip: true,
  setHeaders(response, path) {
    if (HASHED_NAME.test(path)) response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  },
});

const server = createServer({ maxHeaderSize }, files).listen(port, '127.0.0.1', () =>
  console.log(`http://localhost:${server.address().port}`),
);
