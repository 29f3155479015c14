// Serves the web build on this computer.
import { createServer } from 'node:http';

import sirv from 'sirv';

import isolationHeaders from './isolation-headers.js';

const port = Number(process.env.PORT ?? 8080);
const files = sirv('dist', {
  dev: true,
  setHeaders(response) {
    for (const [name, value] of Object.entries(isolationHeaders)) response.setHeader(name, value);
  },
});

createServer(files).listen(port, '127.0.0.1', () => console.log(`http://localhost:${port}`));
