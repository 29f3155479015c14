export type Bytes = Uint8Array<ArrayBuffer>;

/** The app's own files. A path is `folder/name`, relative to the document directory, which moves on iOS. */
export interface FileStorage {
  write(path: string, bytes: Bytes): Promise<void>;
  read(path: string): Promise<Bytes>;
  exists(path: string): Promise<boolean>;
  /** Does nothing where the file is gone already. */
  remove(path: string): Promise<void>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** An address that image views and native libraries can open. */
  uriOf(path: string): Promise<string>;
}
