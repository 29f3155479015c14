import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Serves a web build behind a relay that sees every byte, also those of the service worker and its updates. */
export async function serveCounted(folder: string) {
  const server = spawn(process.execPath, ['scripts/serve.mjs', folder], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [address] = await once(server.stdout, 'data');
  const traffic = { requests: '', bytes: 0 };
  const sockets: Socket[] = [];
  const relay = createServer((browser) => {
    const files = connect(Number(new URL(String(address)).port), '127.0.0.1');
    browser
      .on('data', (chunk) => (traffic.requests += chunk))
      .pipe(files)
      .pipe(browser);
    for (const socket of [browser, files]) {
      socket.on('data', (chunk) => (traffic.bytes += chunk.length)).on('error', () => socket.destroy());
      sockets.push(socket);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  return {
    url: `http://localhost:${(relay.address() as AddressInfo).port}`,
    traffic,
    resetTraffic: () => Object.assign(traffic, { requests: '', bytes: 0 }),
    stop() {
      relay.close();
      for (const socket of sockets) socket.destroy();
      server.kill();
    },
  };
}
