// Applies patches/ to node_modules. Applying a patch twice does nothing.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { whenStale } from '../lib/whenStale.mjs';

await whenStale('generated/patches.json', () => {
  execSync('npx patch-package --error-on-fail', { stdio: 'pipe' });
  const patches = readdirSync('patches').map((name) => `patches/${name}`);
  const patched = patches.flatMap((path) => readFileSync(path, 'utf8').match(/(?<=^\+\+\+ b\/).+/gm));
  return ['patches', ...patches, ...patched];
});
