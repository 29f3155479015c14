import { randomUUID } from 'expo-crypto';

import { removeTemporaryFile } from '@/src/features/capture/data';
import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';

import { isOwnCopy, type Share } from '../domain/share';

// Shares wait here from their arrival until they are a draft, so that the app's end in between loses none.

export interface WaitingShare {
  /** Also the id of the draft that its files go into, so a second attempt adds to the first. */
  id: string;
  share: Share;
  attempts: number;
}

const KEY = 'waitingShares';

const readInbox = async (db: Db): Promise<WaitingShare[]> =>
  ((await readLocalValue(db, KEY)) ?? []) as WaitingShare[];

function changeInbox(change: (inbox: WaitingShare[]) => WaitingShare[]): Promise<void> {
  return writeDb([], async (db) => writeLocalValue(db, KEY, change(await readInbox(db))));
}

/** Does nothing if the same share is waiting already. */
export function addToInbox(share: Share): Promise<void> {
  const isSame = (waiting: WaitingShare): boolean => JSON.stringify(waiting.share) === JSON.stringify(share);
  return changeInbox((inbox) =>
    inbox.some(isSame) ? inbox : [...inbox, { id: randomUUID(), share, attempts: 0 }],
  );
}

/** The oldest share, with this attempt counted. */
export async function beginNextShare(): Promise<WaitingShare | null> {
  const [first] = await readDb(readInbox);
  if (!first) return null;
  const begun = { ...first, attempts: first.attempts + 1 };
  await changeInbox((inbox) => inbox.map((waiting) => (waiting.id === begun.id ? begun : waiting)));
  return begun;
}

/** Several files that were taken in belong to the pile, which removes each once it is stored. */
export async function finishShare({ id, share }: WaitingShare, wasTakenIn: boolean): Promise<void> {
  await changeInbox((inbox) => inbox.filter((waiting) => waiting.id !== id));
  if (!('uris' in share) || (wasTakenIn && share.uris.length > 1)) return;
  share.uris.filter(isOwnCopy).forEach(removeTemporaryFile);
}
