// Serves the web build on this computer.
import { createServer } from 'node:http';

import sirv from 'sirv';

const port = Number(process.env.PORT ?? 8080);

createServer(sirv('dist', { dev: true })).listen(port, '127.0.0.1', () =>
  console.log(`http://localhost:${port}`),
);
