import { createReadStream, existsSync, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { MediaStore } from './MediaStore';

export function folderStore(folder: string): MediaStore {
  const pathOf = (key: string): string => join(folder, key);
  return {
    async put(key, path) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await rename(path, pathOf(key));
    },
    has: async (key) => existsSync(pathOf(key)),
    async open(key) {
      const file = statSync(pathOf(key), { throwIfNoEntry: false });
      return file ? { stream: createReadStream(pathOf(key)), bytes: file.size } : null;
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
