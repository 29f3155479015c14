// Runs the Expo CLI without its telemetry and its calls to Expo's servers, on any shell.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const env = { EXPO_OFFLINE: '1', ...process.env, EXPO_NO_TELEMETRY: '1' };

process.exitCode =
  spawnSync(process.execPath, [cli, ...process.argv.slice(2)], { stdio: 'inherit', env }).status ?? 1;
