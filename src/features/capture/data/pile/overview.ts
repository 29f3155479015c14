import type { Attachment } from '@/src/features/receipts/domain';
import { onDbChange, type Db } from '@/src/infrastructure/database/database';
import type { CalendarDate } from '@/src/utils/calendar';
import type { Cents } from '@/src/utils/money';

import { pagesKeyOf, type Draft } from '../../domain/draft';
import { countWaiting, type Refusal } from '../../domain/pile';
import type { Queue } from '../../domain/queue';
import { valueOf, type FieldName } from '../../domain/receiptForm';
import { listDrafts } from '../draftStore';
import { isReady, openDraft } from '../openDraft';
import { findSavedOrder } from '../sameOrder';
import { findUnacceptedCopy } from '../savedCopies';
import { queueOf, readPile } from './pileStore';

export type Verdict =
  | { kind: 'reading' | 'ready' | 'unreadable' | 'same-order' | 'addition' }
  | { kind: 'check'; fields: FieldName[] }
  | { kind: 'copy'; savedId: string };

/** A draft of the pile at a glance. */
export interface PileItem {
  id: string;
  pages: Attachment[];
  verdict: Verdict;
  merchant?: string;
  product?: string;
  amount?: Cents | null;
  currency?: string;
  date?: CalendarDate;
}

export interface Overview {
  queue: Queue;
  items: PileItem[];
  /** Files that are not read yet, and all files that were picked. */
  waiting: number;
  files: number;
  refused: Refusal[];
}

export async function itemOf(db: Db, draft: Draft): Promise<PileItem> {
  const open = await openDraft(db, draft);
  const { texts, toCheck } = open.form;

  async function verdict(): Promise<Verdict> {
    const savedId = await findUnacceptedCopy(db, draft);
    if (savedId) return { kind: 'copy', savedId };
    if (draft.reading !== 'settled') return { kind: draft.reading === 'due' ? 'reading' : 'unreadable' };
    if (draft.savedHashes) return { kind: 'addition' };
    if (await findSavedOrder(db, open)) return { kind: 'same-order' };
    return isReady(open) ? { kind: 'ready' } : { kind: 'check', fields: toCheck };
  }

  return {
    id: draft.id,
    pages: draft.pages,
    verdict: await verdict(),
    merchant: texts.merchant,
    product: texts.product,
    amount: valueOf('amount', texts.amount),
    currency: valueOf('currency', texts.currency),
    date: valueOf('purchaseDate', texts.purchaseDate),
  };
}

// Every file that is read renews the overview. Deriving every form each time would cost the square of the pile.
let derived = new Map<string, PileItem>();
onDbChange((topics) => topics.some((topic) => topic !== 'drafts') && derived.clear());

export async function readOverview(db: Db): Promise<Overview> {
  const pile = await readPile(db);
  const queue = await queueOf(db, pile);
  const drafts = new Map((await listDrafts(db)).map((stored) => [stored.draft.id, stored]));
  const current = new Map<string, PileItem>();
  for (const { id, state } of queue.entries) {
    const { draft, updatedAt } = drafts.get(id) ?? {};
    if (!draft) continue;
    const key = [id, state, updatedAt, draft.reading, pagesKeyOf(draft.pages)].join();
    const unread: PileItem = { id, pages: draft.pages, verdict: { kind: 'reading' } };
    current.set(key, derived.get(key) ?? (state === 'unread' ? unread : await itemOf(db, draft)));
  }
  derived = current;

  const waiting = countWaiting(pile);
  const sorted = pile.purchases.reduce((count, { files }) => count + files.length, 0);
  return { queue, items: [...current.values()], waiting, files: sorted + waiting, refused: pile.refused };
}
