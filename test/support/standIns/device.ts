import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The phone under test: a scratch folder, and hooks that a test replaces to make a write fail. */
export const device = {
  root: '',
  /** Where the test began. Further phones lie inside it. */
  firstRoot: '',
  beforeStatement: (_sql: string) => {},
  beforeFileWrite: (_path: string) => {},
};

export function freshDevice() {
  device.root = device.firstRoot = mkdtempSync(join(tmpdir(), 'receipts-test-'));
  device.beforeStatement = () => {};
  device.beforeFileWrite = () => {};
  for (const folder of ['documents', 'cache']) mkdirSync(join(device.root, folder));
}

export function wipeDevice() {
  rmSync(device.firstRoot, { recursive: true, force: true });
}
