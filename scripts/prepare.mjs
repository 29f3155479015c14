// Runs before each npm command: installs what is missing, then builds what the app takes from packages.
import { readdirSync } from 'node:fs';

import { installIfMissing, readManifest } from './lib/install.mjs';

const [app, server] = [readManifest('.'), readManifest('server')];
installIfMissing({ ...server.dependencies, ...app.dependencies, ...app.devDependencies }, '--include=dev');

const steps = new URL('./generate/', import.meta.url);
for (const step of readdirSync(steps).sort()) await import(new URL(step, steps));
