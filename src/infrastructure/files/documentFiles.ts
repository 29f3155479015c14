import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './FileStorage';

const fileAt = (path: string): File => new File(Paths.document, path);

export const documentFiles: FileStorage = {
  async write(path, bytes) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  read: (path) => fileAt(path).bytes(),
  exists: async (path) => fileAt(path).exists,
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => `${folder}/${entry.name}`) : [];
  },
  uriOf: async (path) => fileAt(path).uri,
};
