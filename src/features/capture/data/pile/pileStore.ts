import { and, eq, inArray } from 'drizzle-orm';

import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';
import { drafts, receipts } from '@/src/infrastructure/database/schema';

import { awaitsNextFile, NO_PILE, type Pile } from '../../domain/pile';
import type { EntryState, Queue } from '../../domain/queue';

// The pile only orders drafts. They own the files, so nothing is lost with it.

const KEY = 'pile';

export async function readPile(db: Db): Promise<Pile> {
  return ((await readLocalValue(db, KEY)) ?? NO_PILE) as Pile;
}

/** Changes the pile, and whatever drafts `change` writes, in one transaction. */
export function changePile(change: (pile: Pile, db: Db) => Pile | Promise<Pile>): Promise<void> {
  return writeDb(['drafts'], async (db) => writeLocalValue(db, KEY, await change(await readPile(db), db)));
}

export async function queueOf(db: Db, pile: Pile): Promise<Queue> {
  const ids = pile.purchases.map(({ id }) => id);
  const idsOf = (rows: { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));
  const open = idsOf(await db.select({ id: drafts.id }).from(drafts));
  const saved = idsOf(
    await db
      .select({ id: receipts.id })
      .from(receipts)
      .where(and(inArray(receipts.id, ids), eq(receipts.deleted, false))),
  );
  const stateOf = (id: string, isUnread: boolean): EntryState => {
    if (open.has(id)) return isUnread ? 'unread' : 'open';
    return saved.has(id) ? 'saved' : 'gone';
  };
  return {
    entries: [
      ...pile.purchases.map((purchase) => ({
        id: purchase.id,
        state: stateOf(purchase.id, awaitsNextFile(pile, purchase)),
      })),
      ...pile.unread.map((id) => ({ id, state: stateOf(id, true) })),
    ],
    incoming: pile.incoming.length,
  };
}
