import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const versionOf = (path) => (existsSync(path) ? statSync(path).mtimeMs : null);

/** Runs `build`, which returns the files that it read and wrote, unless none has changed since last time. */
export async function whenStale(stampPath, build) {
  const stamp = existsSync(stampPath) ? Object.entries(JSON.parse(readFileSync(stampPath, 'utf8'))) : [];
  if (stamp.length > 0 && stamp.every(([path, version]) => versionOf(path) === version)) return;
  mkdirSync(dirname(stampPath), { recursive: true });
  const files = await build();
  writeFileSync(stampPath, JSON.stringify(Object.fromEntries(files.map((path) => [path, versionOf(path)]))));
}
