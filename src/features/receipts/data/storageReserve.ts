// SQLite needs room for its journal even to delete. This file holds some free for when the disk is full.
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

const RESERVE = 'reserve/room-to-delete';
const RESERVE_BYTES = 1024 * 1024;

/** Does nothing where there is no room for it. */
export async function keepReserve(): Promise<void> {
  if (await documentFiles.exists(RESERVE)) return;
  // Half a reserve would pass for a whole one from then on.
  await documentFiles.write(RESERVE, new Uint8Array(RESERVE_BYTES)).catch(releaseReserve);
}

export function releaseReserve(): Promise<void> {
  return documentFiles.remove(RESERVE);
}
