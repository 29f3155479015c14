import type { IncomingFile } from '../../domain/fileKind';

// On a phone a picked file outlasts the app's end where it lies, so there is nothing to hold.

export async function holdPicks(_files: readonly IncomingFile[]): Promise<void> {}

export async function recallPick(file: IncomingFile): Promise<IncomingFile> {
  return file;
}

export async function releasePicks(): Promise<void> {}
