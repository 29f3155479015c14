import type { OCRResult } from '@/src/features/reading/domain';
import type { Attachment, Receipt, ReceiptSource } from '@/src/features/receipts/domain';
import { Failure } from '@/src/utils/failure';
import { MAX_PAGES } from '@/src/utils/limits';
import type { ReceiptItem, SellerDetails, SubTotal } from '@/src/utils/receiptParts';

import type { FormTexts } from './receiptForm';

/** What a draft keeps of a reading. */
export interface Findings extends Pick<OCRResult, 'invoices' | 'unread' | 'printed'> {
  /** Null where a draft of format 1 did not keep it. */
  text: string | null;
}

/** All that the user has decided. Nothing but the user changes it. */
export interface DraftInput {
  /** An empty text counts: the field was cleared. */
  typed: Partial<FormTexts>;
  /** Doubtful texts that the user found right. */
  confirmed: Partial<FormTexts>;
  /** Seller's details that were ticked or unticked. */
  details: Partial<Record<keyof SellerDetails, boolean>>;
  /** The invoices that were unticked, once the user has touched one. */
  leftOut?: SubTotal[];
  /** The item table, once the user has touched it. */
  items?: ReceiptItem[];
  /** The return window counts from the delivery. */
  fromDelivery?: boolean;
  /** A corrected name also goes to the shop's other receipts. */
  correctsOthers?: boolean;
}

/** A capture or an edit that is not saved yet. It holds no field's text: `deriveForm` works those out. */
export interface Draft {
  /** The id of the receipt that it edits or will become. */
  id: string;
  /** Null for a new receipt. For an edit, the hashes of the files that the receipt had when it began. */
  savedHashes: string[] | null;
  source: ReceiptSource;
  /** False while discarding it would lose nothing. */
  hasContent: boolean;
  pages: Attachment[];
  reading: 'due' | 'settled' | 'failed';
  found: Findings | null;
  /** Placeholders, such as a link's day. They rank as defaults. */
  presets: Partial<FormTexts>;
  /** Only offered, as it comes from a link's address. */
  orderNumberGuess?: string;
  input: DraftInput;
  /** The user knows that a saved receipt has one of its files. */
  copyAccepted?: boolean;
}

export function newDraft(id: string, source: ReceiptSource, presets: Partial<FormTexts> = {}): Draft {
  return {
    id,
    savedHashes: null,
    source,
    hasContent: false,
    pages: [],
    reading: 'settled',
    found: null,
    presets,
    input: { typed: {}, confirmed: {}, details: {} },
  };
}

export function editDraftOf({ id, source, pages }: Pick<Receipt, 'id' | 'source' | 'pages'>): Draft {
  return { ...newDraft(id, source), savedHashes: pages.map((page) => page.sha256), pages };
}

export type SharedOrder = { url: string; merchant: string; orderNumber?: string | null };

export function withLink(draft: Draft, { url, merchant, orderNumber }: SharedOrder): Draft {
  return {
    ...draft,
    hasContent: true,
    presets: { ...draft.presets, merchant },
    orderNumberGuess: orderNumber ?? undefined,
    input: { ...draft.input, typed: { ...draft.input.typed, orderUrl: url } },
  };
}

export function withInput(draft: Draft, input: DraftInput): Draft {
  // A saved receipt keeps only its invoices' totals, so other ticks need its pages read again.
  const needsReading =
    !draft.found && draft.pages.length > 0 && input.leftOut?.length !== draft.input.leftOut?.length;
  return { ...draft, hasContent: true, input, reading: needsReading ? 'due' : draft.reading };
}

export function withReading(draft: Draft, { invoices, unread, printed, text }: OCRResult): Draft {
  const foundNothing = invoices.every(({ fields }) => Object.keys(fields).length === 0);
  return {
    ...draft,
    reading: foundNothing ? 'failed' : 'settled',
    found: { invoices, unread, printed, text },
  };
}

export function countPages(pages: readonly Attachment[]): number {
  return pages.reduce((sum, page) => sum + page.pageCount, 0);
}

/** Equal for the same files in the same order. */
export function pagesKeyOf(pages: readonly Attachment[]): string {
  return pages.map((page) => page.id).join();
}

/** The draft with other pages, due to be read. What was found holds meanwhile if pages were only appended. */
export function withPages(draft: Draft, pages: Attachment[]): Draft {
  if (countPages(pages) > MAX_PAGES) throw new Failure('too-many-pages');
  const appended = draft.pages.every((page, index) => page.id === pages[index]?.id);
  return {
    ...draft,
    hasContent: true,
    pages,
    reading: pages.length === 0 ? 'settled' : 'due',
    found: appended ? draft.found : null,
  };
}

/** Puts `page` in place of the one with the id `replacing`, or else at the end. */
export function withPage(draft: Draft, page: Attachment, replacing?: string): Draft {
  const replaced = draft.pages.map((other) => (other.id === replacing ? page : other));
  return withPages(draft, replaced.includes(page) ? replaced : [...replaced, page]);
}

export function withoutPage(draft: Draft, pageId: string): Draft {
  return withPages(
    draft,
    draft.pages.filter((page) => page.id !== pageId),
  );
}

export function withPageMoved(draft: Draft, pageId: string, step: -1 | 1): Draft {
  const pages = [...draft.pages];
  const from = pages.findIndex((page) => page.id === pageId);
  if (!pages[from] || !pages[from + step]) return draft;
  pages.splice(from + step, 0, ...pages.splice(from, 1));
  return withPages(draft, pages);
}

/** The files that the draft adds to its receipt. */
export function addedPages({ pages, savedHashes }: Draft): Attachment[] {
  return pages.filter((page) => !savedHashes?.includes(page.sha256));
}

/** The receipt's pages as they are now, with those changes that the draft has made to them. */
export function pagesToSave({ pages, savedHashes }: Draft, saved: readonly Attachment[]): Attachment[] {
  const hashes = pages.map((page) => page.sha256);
  if (hashes.join() === savedHashes?.join()) return [...saved];
  const removedElsewhere = (hash: string): boolean =>
    Boolean(savedHashes?.includes(hash)) && !saved.some((page) => page.sha256 === hash);
  const seen = new Set([...(savedHashes ?? []), ...hashes]);
  return [
    ...pages.filter((page) => !removedElsewhere(page.sha256)),
    ...saved.filter((page) => !seen.has(page.sha256)),
  ];
}
