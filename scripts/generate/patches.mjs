// Applies patches/ to node_modules. Applying a patch twice does nothing.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

if (existsSync('patches')) execSync('npx patch-package --error-on-fail', { stdio: 'pipe' });
