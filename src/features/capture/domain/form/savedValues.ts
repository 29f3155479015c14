import type { Receipt } from '@/src/features/receipts/domain';
import { toCalendarDate } from '@/src/utils/calendar';
import type { Origin } from '@/src/utils/receiptParts';

import type { Draft } from '../draft';
import { byField, textsOf, type FieldName } from '../receiptForm';
import type { Candidates, FormContext } from './FormState';
import { sumOfCounted, type Tally } from './tally';

type Defaults = FormContext['defaults'];

/** Format 1 kept no origins. What is not plainly a placeholder may have been typed, and so stays. */
function presumedOrigin(name: FieldName, text: string, saved: Receipt, defaults: Defaults): Origin {
  const isBareLink = saved.source === 'link' && saved.pages.length === 0;
  const placeholders: Partial<Record<FieldName, boolean>> = {
    purchaseDate: isBareLink && text === toCalendarDate(new Date(saved.createdAt)),
    returnDays: isBareLink && saved.returnDays === defaults.returnDays,
    currency: saved.amount === null,
    statutoryMonths: true,
  };
  // On a receipt with pages, an empty field may have been cleared.
  return placeholders[name] || (text === '' && saved.pages.length === 0) ? 'default' : 'typed';
}

/** Whether the edit took away a file or an invoice that the saved receipt's values were read from. */
export function withdrawsEvidence(draft: Draft, tally: Tally, saved: Receipt): boolean {
  const kept = new Set(draft.pages.map((page) => page.sourceSha256));
  const lacksFile = saved.pages.some(
    (page) => draft.savedHashes?.includes(page.sha256) && !kept.has(page.sourceSha256),
  );
  return tally.replacesSaved && (lacksFile || draft.input.leftOut !== undefined);
}

export function savedCandidates(saved: Receipt, { defaults, language }: FormContext): Candidates {
  const texts = textsOf(saved, language);
  const isSum = saved.subTotals.length > 1 && sumOfCounted(saved.subTotals) === saved.amount;
  return byField((name) => ({
    text: texts[name],
    origin:
      name === 'amount' && isSum
        ? 'read'
        : (saved.origins[name] ?? presumedOrigin(name, texts[name], saved, defaults)),
  }));
}
