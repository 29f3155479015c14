/** `unread` has not found its purchase yet, or waits for its next page. `gone` was discarded. */
export type EntryState = 'unread' | 'open' | 'saved' | 'gone';

/** A pile as the user sees it. */
export interface Queue {
  entries: { id: string; state: EntryState }[];
  /** Files that are not stored yet, and so have no entry. */
  incoming: number;
}

export type QueueStep =
  | { kind: 'end' }
  /** `position` counts from 1. Without an id, the file is still being stored. */
  | { kind: 'review' | 'wait'; id?: string; position: number; total: number; isLast: boolean };

const isLeft = ({ state }: { state: EntryState }): boolean => state === 'open' || state === 'unread';

export function countLeft({ entries, incoming }: Queue): number {
  return entries.filter(isLeft).length + incoming;
}

export function countSaved({ entries }: Queue): number {
  return entries.filter(({ state }) => state === 'saved').length;
}

/** The entry `at` if it is still to be done, or else the first such one behind it or behind `after`. */
export function stepOf(
  { entries, incoming }: Queue,
  { at, after }: { at?: string; after?: string },
): QueueStep {
  const indexOf = (wanted?: string): number => entries.findIndex(({ id }) => id === wanted);
  const from = after ? indexOf(after) + 1 : indexOf(at);
  const [entry, ...behind] = entries.filter((other, index) => index >= from && isLeft(other));
  if (!entry && incoming === 0) return { kind: 'end' };
  const counted = entries.filter(({ state }) => state !== 'gone');
  return {
    kind: entry?.state === 'open' ? 'review' : 'wait',
    id: entry?.id,
    position: (entry ? counted.indexOf(entry) : counted.length) + 1,
    total: counted.length + incoming,
    isLast: behind.length + incoming === 0,
  };
}
