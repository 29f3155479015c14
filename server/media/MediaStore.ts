import type { Readable } from 'node:stream';

export interface StoredFile {
  stream: Readable;
  bytes: number;
}

/** Where the files are. A key is `account/sha256`. */
export interface MediaStore {
  /** Takes a checked upload from a local file, which it may move. Resolves once the copy is durable. */
  put(key: string, path: string): Promise<void>;
  has(key: string): Promise<boolean>;
  open(key: string): Promise<StoredFile | null>;
  remove(key: string): Promise<void>;
}
