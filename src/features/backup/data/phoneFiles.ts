import type { File, FileHandle } from 'expo-file-system';

import type { ArchiveSink, ArchiveSource } from './archiveIo';

// Opened for each call, so that no failure leaves a handle behind.
function at<Result>(file: File, offset: number, work: (handle: FileHandle) => Result): Result {
  const handle = file.open();
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export function sinkInto(file: File, finish: () => Promise<void>): ArchiveSink {
  file.create({ intermediates: true, overwrite: true });
  let size = 0;
  return {
    async write(bytes) {
      at(file, size, (handle) => handle.writeBytes(bytes));
      size += bytes.length;
    },
    finish,
    async discard() {
      if (file.exists) file.delete();
    },
  };
}

export function sourceAt(file: File): ArchiveSource {
  return {
    size: file.size,
    read: async (offset, length) => at(file, offset, (handle) => handle.readBytes(length)),
  };
}
