import { placeFile, type FileTraits } from '@/src/features/reading/domain';
import type { FailureCode } from '@/src/utils/failure';

import type { IncomingFile } from './fileKind';

/** A file that was read. Without traits where reading failed. */
export interface SortedFile {
  pageId: string;
  traits?: FileTraits;
}

/** Files that are taken for one receipt. It stays in the pile once saved, so that "2 of 15" holds still. */
export interface PilePurchase {
  /** Of its draft, and later of its receipt. */
  id: string;
  files: SortedFile[];
}

export interface Refusal {
  name: string | null;
  /** `interrupted`: the app was closed before the file was copied, and can no longer reach it. */
  reason: FailureCode | 'interrupted';
}

/** Files that were picked together. Each goes from `incoming` through `unread` into a purchase. */
export interface Pile {
  incoming: IncomingFile[];
  /** Drafts of one file each. */
  unread: string[];
  purchases: PilePurchase[];
  /** The purchase that took the last file, which the next may continue. */
  latestId?: string;
  refused: Refusal[];
  /** How often the app was launched since a file last moved on. */
  stalledLaunches: number;
}

export const NO_PILE: Pile = { incoming: [], unread: [], purchases: [], refused: [], stalledLaunches: 0 };

export const countWaiting = ({ incoming, unread }: Pile): number => incoming.length + unread.length;

export const draftIdsOf = ({ purchases, unread }: Pile): string[] => [
  ...purchases.map(({ id }) => id),
  ...unread,
];

/** Where a file goes: into a purchase, before one of its pages or else at the end. */
export type Destination = { id: string; beforePageId?: string };

/** `isThere` leaves out the purchases that the user has discarded. */
export function destinationOf(
  pile: Pile,
  traits: FileTraits,
  isThere: (id: string) => boolean,
): Destination | undefined {
  const candidates = pile.purchases
    .filter(({ id }) => isThere(id))
    .map(({ id, files }) => ({ id, files: files.filter((file) => file.traits) }));
  const place = placeFile(
    candidates.map(({ files }) => files.map((file) => file.traits!)),
    traits,
    candidates.findIndex(({ id }) => id === pile.latestId),
  );
  const purchase = place && candidates[place.purchase];
  return purchase && { id: purchase.id, beforePageId: purchase.files[place.position]?.pageId };
}

export function insertedBefore<Item>(
  items: readonly Item[],
  item: Item,
  isNext: (other: Item) => boolean,
): Item[] {
  const next = items.findIndex(isNext);
  return next < 0 ? [...items, item] : [...items.slice(0, next), item, ...items.slice(next)];
}

/** Only the latest purchase can be overlapped, so the others need not keep their text. */
function withoutRows({ id, files }: PilePurchase): PilePurchase {
  return {
    id,
    files: files.map(({ pageId, traits }) => ({ pageId, traits: traits && { ...traits, rows: undefined } })),
  };
}

/** The pile once the unread draft `draftId` is read, and has joined a purchase or begun one. */
export function withFileSorted(
  pile: Pile,
  draftId: string,
  file: SortedFile,
  destination?: Destination,
): Pile {
  const purchases = pile.purchases.map((purchase) =>
    purchase.id === destination?.id
      ? {
          ...purchase,
          files: insertedBefore(purchase.files, file, ({ pageId }) => pageId === destination.beforePageId),
        }
      : withoutRows(purchase),
  );
  return {
    ...pile,
    unread: pile.unread.filter((id) => id !== draftId),
    purchases: destination ? purchases : [...purchases, { id: draftId, files: [file] }],
    latestId: destination?.id ?? draftId,
    stalledLaunches: 0,
  };
}

/** The purchase `fromId` becomes part of `intoId`, which takes its place if it is not in the pile. */
export function withPurchasesJoined(pile: Pile, intoId: string, fromId: string): Pile {
  const from = pile.purchases.find(({ id }) => id === fromId);
  if (!from) return pile;
  const isInPile = pile.purchases.some(({ id }) => id === intoId);
  const purchases = pile.purchases.flatMap((purchase) => {
    if (purchase === from) return isInPile ? [] : [{ ...from, id: intoId }];
    return [purchase.id === intoId ? { id: intoId, files: [...purchase.files, ...from.files] } : purchase];
  });
  return { ...pile, purchases, latestId: pile.latestId === fromId ? intoId : pile.latestId };
}

/** The pages become the purchase `newId`, right after the one that they leave. */
export function withPurchaseSplit(pile: Pile, id: string, pageIds: readonly string[], newId: string): Pile {
  const leaves = ({ pageId }: SortedFile): boolean => pageIds.includes(pageId);
  const purchases = pile.purchases.flatMap((purchase) =>
    purchase.id === id
      ? [
          { id, files: purchase.files.filter((file) => !leaves(file)) },
          { id: newId, files: purchase.files.filter(leaves) },
        ]
      : [purchase],
  );
  return { ...pile, purchases, latestId: pile.latestId === id ? newId : pile.latestId };
}

/** Whether the purchase is plainly cut short, and the file that may complete it has not been read yet. */
export function awaitsNextFile(pile: Pile, { id, files }: PilePurchase): boolean {
  const traits = files.flatMap((file) => file.traits ?? []);
  const isCutShort =
    traits.at(-1)?.announcesMore ||
    traits[0]?.continues ||
    traits.every(({ amount }) => amount === undefined);
  return id === pile.latestId && countWaiting(pile) > 0 && traits.length > 0 && Boolean(isCutShort);
}
