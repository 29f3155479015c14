import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** Launch options for the computer's own Chromium, found in CHROME_PATH or on PATH. */
export function chromiumOptions(...args: string[]): { executablePath: string; args: string[] } {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROME_PATH ??
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH or set CHROME_PATH.');
  return {
    executablePath,
    args: ['--disable-quic', '--disable-background-networking', '--disable-component-update', ...args],
  };
}
