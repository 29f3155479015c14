import type { PagePlace } from '@/src/features/reading/domain/TextReader';
import type { Attachment, Receipt, ReceiptSource } from '@/src/features/receipts/domain/receipt';
import { Failure } from '@/src/utils/failure';
import type { Language } from '@/src/utils/language';
import { MAX_PAGES } from '@/src/utils/limits';
import type { SellerDetails, SubTotal } from '@/src/utils/receiptParts';

import { FIELD_NAMES, textsOf, type FieldName, type FormTexts } from './receiptForm';

/** What is known about a field beside its text. */
export interface FieldEvidence {
  /** The text that the reader put into the field. */
  detected?: string;
  doubtful?: boolean;
  /** Texts to take with one tap. */
  offers: string[];
  place?: PagePlace;
}

export type DraftInvoice = SubTotal;

/** A capture or an edit that is not saved yet. It is stored after every change. */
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
  texts: FormTexts;
  /** What a field falls back to when the pages say nothing about it. */
  initialTexts: FormTexts;
  /** The fields that the user has decided. Neither reading nor a proposal changes them. */
  decided: FieldName[];
  evidence: Partial<Record<FieldName, FieldEvidence>>;
  invoices: DraftInvoice[];
  printedName?: string;
  seller: SellerDetails;
  sellerLeftOut: (keyof SellerDetails)[];
}

export function newDraft(id: string, source: ReceiptSource, texts: FormTexts): Draft {
  return {
    id,
    savedHashes: null,
    source,
    hasContent: false,
    pages: [],
    reading: 'settled',
    texts,
    initialTexts: texts,
    decided: [],
    evidence: {},
    invoices: [],
    seller: {},
    sellerLeftOut: [],
  };
}

/** Whatever a saved receipt holds counts as decided, so pages added later fill only its empty fields. */
export function editDraftOf(receipt: Receipt, language: Language): Draft {
  const texts = textsOf(receipt, language);
  return {
    ...newDraft(receipt.id, receipt.source, texts),
    savedHashes: receipt.pages.map((page) => page.sha256),
    pages: receipt.pages,
    decided: FIELD_NAMES.filter((name) => texts[name === 'currency' ? 'amount' : name] !== ''),
    invoices: receipt.subTotals,
  };
}

export function withInput(draft: Draft, input: Partial<FormTexts>): Draft {
  return {
    ...draft,
    hasContent: true,
    texts: { ...draft.texts, ...input },
    decided: FIELD_NAMES.filter((name) => name in input || draft.decided.includes(name)),
  };
}

export function withSellerDetailToggled(draft: Draft, detail: keyof SellerDetails): Draft {
  const others = draft.sellerLeftOut.filter((other) => other !== detail);
  return { ...draft, sellerLeftOut: draft.sellerLeftOut.includes(detail) ? others : [...others, detail] };
}

/** The seller's details without those that the user left out. */
export function acceptedSeller({ seller, sellerLeftOut }: Draft): SellerDetails {
  const accepted = { ...seller };
  for (const detail of sellerLeftOut) delete accepted[detail];
  return accepted;
}

export function countPages(pages: readonly Attachment[]): number {
  return pages.reduce((sum, page) => sum + page.pageCount, 0);
}

/** Equal for the same files in the same order. */
export function pagesKeyOf(pages: readonly Attachment[]): string {
  return pages.map((page) => page.id).join();
}

/** The draft with other pages, due to be read again. A saved receipt is read only for a new file. */
function withPages(draft: Draft, pages: Attachment[]): Draft {
  if (countPages(pages) > MAX_PAGES) throw new Failure('too-many-pages');
  const known = new Set(draft.pages.map((page) => page.sourceSha256));
  const worthReading = !draft.savedHashes || pages.some((page) => !known.has(page.sourceSha256));
  const reading = worthReading ? 'due' : draft.reading;
  return {
    ...draft,
    hasContent: true,
    pages,
    reading: pages.length === 0 ? 'settled' : reading,
    evidence: Object.fromEntries(
      Object.entries(draft.evidence).map(([name, evidence]) => [name, { ...evidence, place: undefined }]),
    ),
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

/** The draft's pages, and any that another device has added to the receipt since the edit began. */
export function pagesToSave({ pages, savedHashes }: Draft, saved: readonly Attachment[]): Attachment[] {
  const seen = new Set([...(savedHashes ?? []), ...pages.map((page) => page.sha256)]);
  return [...pages, ...saved.filter((page) => !seen.has(page.sha256))];
}
