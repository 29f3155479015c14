import { request } from 'node:http';

/** Real HTTP for axios under the phone presets, whose build of it has no adapter for Node. */
export const loopbackAdapter = (config) =>
  new Promise((resolve, reject) => {
    const url = new URL(config.baseURL + config.url);
    const path = `${url.pathname}?${new URLSearchParams(config.params)}`;
    const options = { host: '127.0.0.1', port: url.port, path, method: config.method, agent: false };
    const call = request({ ...options, headers: config.headers.toJSON() }, async (reply) => {
      const body = Buffer.concat(await reply.toArray());
      const data = config.responseType === 'arraybuffer' ? new Uint8Array(body).buffer : String(body);
      resolve({ status: reply.statusCode, statusText: '', data, headers: {}, config });
    });
    call.on('error', reject).end(config.data && Buffer.from(config.data));
  });
