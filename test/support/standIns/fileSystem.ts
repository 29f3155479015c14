// The part of expo-file-system that the app uses, on a scratch folder.
import fs from 'node:fs';
import { basename, dirname, extname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { device } from './device';

class Entry {
  path: string;

  constructor(first, ...rest) {
    this.path = join(first.path ?? fileURLToPath(first), ...rest);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get extension() {
    return extname(this.path);
  }
  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content, { encoding = 'utf8' } = {}) {
    device.beforeFileWrite(this.path);
    fs.writeFileSync(this.path, content, typeof content === 'string' ? encoding : null);
  }
  open() {
    const { path } = this;
    const descriptor = fs.openSync(path, 'r+');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes) {
        device.beforeFileWrite(path);
        fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  copy(target) {
    const path = target instanceof Directory ? join(target.path, this.name) : target.path;
    device.beforeFileWrite(path);
    fs.copyFileSync(this.path, path, fs.constants.COPYFILE_EXCL);
    return path;
  }
  move(target) {
    const path = this.copy(target);
    this.delete();
    this.path = path;
  }
}

export class Directory extends Entry {
  create({ intermediates = false, idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  get document() {
    return new Directory({ path: device.root }, 'documents');
  },
  get cache() {
    return new Directory({ path: device.root }, 'cache');
  },
};
