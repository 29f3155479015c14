import type { FileStorage } from './FileStorage';

// These point at files on disk, so holding them costs no memory to speak of.
const objectUrls = new Map<string, string>();

async function folderNamed(name: string): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}

async function locate(path: string): Promise<[FileSystemDirectoryHandle, string]> {
  const [folder = '', name = ''] = path.split('/');
  return [await folderNamed(folder), name];
}

async function fileAt(path: string): Promise<File> {
  const [folder, name] = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

function falseIfMissing(error: unknown): false {
  if (error instanceof DOMException && error.name === 'NotFoundError') return false;
  throw error;
}

function forgetUrl(path: string): void {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

export const documentFiles: FileStorage = {
  async write(path, bytes) {
    const [folder, name] = await locate(path);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(bytes);
    await stream.close();
    forgetUrl(path);
  },
  read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  exists: (path) => fileAt(path).then(() => true, falseIfMissing),
  async remove(path) {
    const [folder, name] = await locate(path);
    await folder.removeEntry(name).catch(falseIfMissing);
    forgetUrl(path);
  },
  async list(folder) {
    const paths: string[] = [];
    for await (const name of (await folderNamed(folder)).keys()) paths.push(`${folder}/${name}`);
    return paths;
  },
  async uriOf(path) {
    const url = objectUrls.get(path) ?? URL.createObjectURL(await fileAt(path));
    objectUrls.set(path, url);
    return url;
  },
};
