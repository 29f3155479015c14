import { randomUUID } from 'expo-crypto';

import { readDb } from '@/src/infrastructure/database/database';

import { strandedScans } from './documentScanner';
import { addFiles } from './draftPages';
import { listDrafts } from './draftStore';
import { tidyStorage } from './storageTidying';
import { strandedPhotos } from './photoPicker';
import { addToPile, resumePile } from './pile/pileWork';

/** Picks up what the last run left behind. Returns the ids of the drafts that come from it. */
export async function recoverCaptures(): Promise<string[]> {
  const ids = (await readDb(listDrafts)).map(({ draft }) => draft.id);
  // First, since it may free the room that the rest needs.
  await tidyStorage();
  resumePile().catch(console.warn);
  const [scans, photos] = [strandedScans(), await strandedPhotos()];
  if (photos.length > 1) await addToPile(photos);
  const stranded = [
    { source: 'scan' as const, files: scans },
    { source: undefined, files: photos.length > 1 ? [] : photos },
  ];
  for (const { source, files } of stranded.filter(({ files }) => files.length > 0)) {
    const draftId = randomUUID();
    await addFiles({ draftId, source }, files);
    ids.push(draftId);
  }
  return ids;
}
