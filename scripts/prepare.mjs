// Runs before each npm command: installs what is missing, then builds what the app takes from packages.
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function isInstalled([name, version]) {
  const manifest = `node_modules/${name}/package.json`;
  return existsSync(manifest) && readJson(manifest).version === version;
}

const { dependencies, devDependencies } = readJson('package.json');
if (!Object.entries({ ...dependencies, ...devDependencies }).every(isInstalled)) {
  // An npm tarball has no lock file. Output goes to stderr, since `npm run read` prints JSON on stdout.
  const command = existsSync('package-lock.json') ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev`, { stdio: ['ignore', process.stderr, process.stderr] });
}

const steps = new URL('./generate/', import.meta.url);
for (const step of readdirSync(steps).sort()) await import(new URL(step, steps));
