import { randomUUID } from 'expo-crypto';

import { writeDb } from '@/src/infrastructure/database/database';
import { today } from '@/src/utils/calendar';

import { newDraft, withLink, withPage, type Draft, type SharedOrder } from '../domain/draft';
import { adoptOrRemove } from './draftPages';
import { putDraft } from './draftStore';
import { storeText } from './pageFiles';

export interface SharedText {
  text: string;
  link?: SharedOrder;
  /** A page's title is kept but not read: the reader would take the product's make for the shop. */
  isTitle: boolean;
  product?: string;
  copyAccepted: boolean;
}

/** Begins a draft whose original is the text. */
export async function startTextDraft({
  text,
  link,
  isTitle,
  product,
  copyAccepted,
}: SharedText): Promise<string> {
  const page = await storeText(text);
  const blank = newDraft(randomUUID(), 'link', { purchaseDate: today(), product });
  const due = withPage({ ...(link ? withLink(blank, link) : blank), copyAccepted }, page);
  const draft: Draft = isTitle
    ? { ...due, reading: 'settled', found: { invoices: [], unread: [], text, printed: [] } }
    : due;
  await adoptOrRemove(page, () => writeDb(['drafts'], (db) => putDraft(db, draft)));
  return draft.id;
}
