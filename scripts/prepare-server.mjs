// Runs before `npm run server`: installs what the server needs, and nothing of the app.
import { installIfMissing, readManifest } from './lib/install.mjs';

installIfMissing(readManifest('server').dependencies, '--workspace server --omit=dev');
