import { readDb } from '@/src/infrastructure/database/database';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';
import { createObservable } from '@/src/utils/observable';
import { createSerialQueue } from '@/src/utils/serialQueue';

import type { IncomingFile } from '../../domain/fileKind';
import { countWaiting, draftIdsOf, NO_PILE } from '../../domain/pile';
import { refuseTooMany } from '../draftPages';
import { readDraft, readPages } from '../draftReading';
import { findDraft } from '../draftStore';
import { holdPicks, releasePicks } from './heldPicks';
import { changePile, queueOf, readPile } from './pileStore';
import { sortFile } from './sorting';
import { refuseFile, storeFile } from './storing';

// Storing and reading each take one file at a time, so memory does not grow with the pile. Every step ends in
// a transaction, and a launch goes on from the last.

/** A file that brings the app down must not do so at every launch. */
const MOST_STALLED_LAUNCHES = 3;

/** Why the work has stopped, as on a full disk. `workOnPile` tries again. */
export const pileFailure = createObservable<FailureCode | null>(null);

const [inStoringTurn, inReadingTurn] = [createSerialQueue(), createSerialQueue()];
const pickedSinceLaunch = new Set<string>();
const notHeld: IncomingFile[] = [];

const stop = (error: unknown): void => pileFailure.set(failureCodeOf(error));

/** Reads a purchase whose pages have changed. Their text is remembered, so this is quick. */
async function readAgain(id?: string): Promise<void> {
  const draft = id ? await readDb((db) => findDraft(db, id)) : null;
  if (draft?.reading === 'due') await readDraft(draft, {});
}

async function readUnread(): Promise<void> {
  for (let pile = await readDb(readPile); pile.unread[0];) {
    const {
      unread: [id],
      latestId,
    } = pile;
    const draft = await readDb((db) => findDraft(db, id));
    await sortFile(id, draft && (await readPages(draft.pages)));
    pile = await readDb(readPile);
    // Not after each page, which would make a long invoice cost the square of its length.
    if (pile.latestId !== latestId) await readAgain(latestId);
  }
}

async function storeAll(): Promise<void> {
  for (let pile = await readDb(readPile); pile.incoming[0]; pile = await readDb(readPile)) {
    const [file] = pile.incoming;
    await storeFile(file, !pickedSinceLaunch.has(file.uri));
    const reading = inReadingTurn(readUnread).catch(stop);
    // Without room for the copies, the files are still there for as long as the app stays open.
    await holdPicks(notHeld.splice(0).filter(({ uri }) => uri !== file.uri)).catch(console.warn);
    // The user is waiting for the first receipt, so nothing else takes the processor until it is read.
    if (draftIdsOf(pile).length === 0) await reading;
  }
  await releasePicks();
}

/** Resolves once every file is stored, read and sorted, or the work has stopped. */
export async function workOnPile(): Promise<void> {
  pileFailure.set(null);
  await inStoringTurn(storeAll).catch(stop);
  await inReadingTurn(async () => {
    await readUnread();
    for (const { id } of (await readDb(readPile)).purchases) await readAgain(id);
  }).catch(stop);
}

/** Resolves as soon as the files are noted. They go behind whatever is left of an earlier pile. */
export async function addToPile(files: readonly IncomingFile[]): Promise<void> {
  refuseTooMany(files);
  for (const { uri } of files) pickedSinceLaunch.add(uri);
  await changePile(async (pile, db) => {
    const queue = await queueOf(db, pile);
    const open = new Set(queue.entries.filter(({ state }) => state === 'open').map(({ id }) => id));
    const leftOver = { ...NO_PILE, purchases: pile.purchases.filter(({ id }) => open.has(id)) };
    const earlier = countWaiting(pile) > 0 ? pile : leftOver;
    const incoming = new Map([...earlier.incoming, ...files].map((file) => [file.uri, file]));
    return { ...earlier, incoming: [...incoming.values()] };
  });
  notHeld.push(...files);
  void workOnPile();
}

/** Goes on with the pile that the last run left. */
export async function resumePile(): Promise<void> {
  const pile = await readDb(readPile);
  if (pile.stalledLaunches >= MOST_STALLED_LAUNCHES) {
    if (pile.unread[0]) await sortFile(pile.unread[0], null);
    else if (pile.incoming[0]) await refuseFile(pile.incoming[0], 'interrupted');
  } else if (countWaiting(pile) > 0) {
    await changePile((current) => ({ ...current, stalledLaunches: current.stalledLaunches + 1 }));
  }
  await workOnPile();
}
