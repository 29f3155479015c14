import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

/** A script or asset with a hash of its content in its name. Such a file never changes. */
export const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const SCRIPTS = 'dist/_expo/static/js/web';

/**
 * Expo hashes a script before it fills in the names of those that it loads. If only one of these changed, a
 * browser would keep the old script and ask for a file that is gone, so its name has to depend on theirs.
 */
export function rehashLoadingScripts() {
  const names = readdirSync(SCRIPTS).sort();
  const loaders = names
    .map((name) => ({ name, code: readFileSync(`${SCRIPTS}/${name}`, 'utf8') }))
    .filter(({ code }) => names.some((other) => code.includes(other)));
  const rehash = (hash) =>
    createHash('md5')
      .update([hash, ...names].join())
      .digest('hex');
  const renamed = new Map(loaders.map(({ name }) => [name, name.replace(/[0-9a-f]{32}/, rehash)]));
  const withNewNames = (text) =>
    [...renamed].reduce((result, [from, to]) => result.replaceAll(from, to), text);

  for (const { name, code } of loaders) {
    rmSync(`${SCRIPTS}/${name}`);
    writeFileSync(`${SCRIPTS}/${renamed.get(name)}`, withNewNames(code));
  }
  writeFileSync('dist/index.html', withNewNames(readFileSync('dist/index.html', 'utf8')));
}
