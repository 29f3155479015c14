import type { IncomingFile } from '../domain/fileKind';

/** A browser has no scanner, so the app's camera takes over. */
export async function scanPages(): Promise<IncomingFile[] | null> {
  return null;
}

export function strandedScans(): IncomingFile[] {
  return [];
}
