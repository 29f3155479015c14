import type { SQLiteDatabase } from 'expo-sqlite';

import type { Step } from '../Step';

// Format 1 stored each field's text. Format 2 stores what was read and what was typed, and derives the texts.

type Texts = Record<string, string>;

interface FormerDraft {
  id: string;
  savedHashes: string[] | null;
  source: string;
  hasContent: boolean;
  pages: { sha256: string; pageCount: number }[];
  reading: string;
  texts: Texts;
  initialTexts: Texts;
  decided: string[];
  evidence: Record<string, { detected?: string; doubtful?: boolean; offers: string[]; place?: object }>;
  invoices: { amount: number; currency?: string; number?: string; leftOut: boolean }[];
  printedName?: string;
  seller: object;
  sellerLeftOut: string[];
}

const cents = (text: string): number => Math.round(Number(text.replace(',', '.')) * 100);

/** For each field that the reader filled, its name in a reading and how its text becomes a value. */
const READ_FIELDS: Record<string, [string, (text: string) => unknown]> = {
  merchant: ['merchant', String],
  product: ['product', String],
  amount: ['amount', cents],
  currency: ['currency', String],
  purchaseDate: ['date', String],
  orderNumber: ['orderNumber', String],
  mfrWarrantyMonths: ['warrantyMonths', Number],
  returnDays: ['returnDays', Number],
};

function foundIn({
  evidence,
  invoices,
  printedName,
  seller,
  savedHashes,
  pages,
}: FormerDraft): object | null {
  const fields: Record<string, object> = {};
  for (const [name, [readAs, valueOf]] of Object.entries(READ_FIELDS)) {
    const { detected, doubtful = false, offers = [], place } = evidence[name] ?? {};
    const text = (name === 'merchant' && printedName) || detected;
    if (text === undefined) continue;
    const runnersUp = offers.filter((offer) => offer !== text).map(valueOf);
    fields[readAs] = { value: valueOf(text), doubtful, runnersUp, place };
  }
  const isRead = Object.keys(fields).length + Object.keys(seller).length + invoices.length > 0;
  if (savedHashes || pages.length === 0 || !isRead) return null;

  const whole = {
    fields,
    seller,
    doubtfulDetails: [],
    items: [],
    consumable: false,
    // Where each invoice lay was not kept.
    firstPage: 0,
    lastPage: pages.reduce((last, { pageCount }) => last + pageCount, -1),
  };
  const sure = (value: unknown): object => ({ value, doubtful: false, runnersUp: [] });
  const parts = invoices.map(({ amount, currency, number }) => ({
    ...whole,
    number,
    fields: {
      ...fields,
      amount: { ...sure(amount), ...fields.amount, value: amount },
      currency: currency && sure(currency),
    },
  }));
  return { invoices: parts.length > 0 ? parts : [whole], unread: [], printed: [], text: null };
}

function converted(former: FormerDraft, receiptIsGone: boolean): object {
  const { texts, initialTexts, decided, evidence } = former;
  const isEdit = former.savedHashes !== null && !receiptIsGone;
  const draft = receiptIsGone ? { ...former, savedHashes: null } : former;
  const textsWhere = (holds: (name: string) => boolean): Texts =>
    Object.fromEntries(Object.entries(texts).filter(([name]) => holds(name)));
  const found = foundIn(draft);
  const isLinkGuess = (name: string): boolean =>
    name === 'merchant' && former.source === 'link' && texts.merchant === initialTexts.merchant;
  // An edit counted all that the receipt held as decided, so only a difference shows what was changed.
  const typed = textsWhere((name) =>
    isEdit
      ? texts[name] !== initialTexts[name]
      : name === 'orderUrl' || (decided.includes(name) && !isLinkGuess(name)),
  );
  const leftOut = former.invoices.filter((invoice) => invoice.leftOut);
  return {
    id: former.id,
    savedHashes: draft.savedHashes,
    source: former.source,
    hasContent: former.hasContent,
    pages: former.pages.filter(({ sha256 }) => !receiptIsGone || !former.savedHashes?.includes(sha256)),
    reading: former.reading,
    found,
    presets: isEdit
      ? {}
      : textsWhere((name) => !(name in typed) && (!found || evidence[name]?.detected === undefined)),
    orderNumberGuess: former.source === 'link' ? evidence.orderNumber?.offers[0] : undefined,
    input: {
      typed,
      confirmed: {},
      details: Object.fromEntries(former.sellerLeftOut.map((detail) => [detail, false])),
      leftOut: leftOut.length > 0 ? leftOut : undefined,
    },
  };
}

async function convertDrafts(connection: SQLiteDatabase): Promise<void> {
  const rows = await connection.getAllAsync<{ content: string; live: number }>(
    'SELECT content, EXISTS (SELECT 1 FROM receipts WHERE receipts.id = drafts.id AND NOT deleted) AS live FROM drafts',
  );
  for (const { content, live } of rows) {
    const former = JSON.parse(content) as FormerDraft;
    const receiptIsGone = former.savedHashes !== null && !live;
    // The edit of a deleted receipt lives on as a new one only for pages that exist nowhere else.
    if (receiptIsGone && former.pages.every(({ sha256 }) => former.savedHashes?.includes(sha256))) {
      await connection.runAsync('DELETE FROM drafts WHERE id = ?', [former.id]);
    } else {
      const draft = JSON.stringify(converted(former, receiptIsGone));
      await connection.runAsync('UPDATE drafts SET content = ? WHERE id = ?', [draft, former.id]);
    }
  }
}

export const DRAFT_STEPS: Step[] = [
  convertDrafts,
  // Wherever a receipt is deleted, its unfinished edit goes with it. The next launch removes the files that it added.
  `CREATE TRIGGER edit_goes_with_receipt AFTER UPDATE OF deleted ON receipts WHEN new.deleted AND NOT old.deleted
   BEGIN DELETE FROM drafts WHERE id = new.id; END;`,
];
