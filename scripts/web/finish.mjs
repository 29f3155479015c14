// Turns Expo's export in dist/ into an app that installs, starts offline and is served compressed.
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

import { HASHED_NAME, rehashLoadingScripts } from './hashedNames.mjs';
import { writeManifest } from './manifest.mjs';
import { writeRoutePages } from './routePages.mjs';

// Higher levels take many times as long for a few per cent.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 24 } };

async function listBuiltFiles() {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // In place of the default, which would leave out the fonts and SQLite under assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 2 ** 30,
    dontCacheBustURLsMatching: HASHED_NAME,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return manifestEntries;
}

async function precompress(path) {
  const content = await readFile(path);
  await Promise.all([
    promisify(brotliCompress)(content, BROTLI).then((packed) => writeFile(`${path}.br`, packed)),
    promisify(gzip)(content).then((packed) => writeFile(`${path}.gz`, packed)),
  ]);
}

rehashLoadingScripts();
await writeManifest();
const files = await listBuiltFiles();
await build({
  entryPoints: ['src/infrastructure/webApp/serviceWorker.ts'],
  outfile: 'dist/service-worker.js',
  bundle: true,
  minify: true,
  target: 'safari15',
  define: { BUILT_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
});
writeRoutePages();

const paths = [...files.map(({ url }) => url), 'service-worker.js'].filter((path) => !path.endsWith('.png'));
await Promise.all(paths.map((path) => precompress(`dist/${path}`)));
