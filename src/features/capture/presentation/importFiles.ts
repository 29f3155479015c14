import { randomUUID } from 'expo-crypto';

import { askUser } from '@/components/askUser';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { failureCodeOf } from '@/src/utils/failure';

import {
  addFiles,
  findSavedCopy,
  refuseTooMany,
  type PageTarget,
  type RefusedFile,
} from '../data/draftPages';
import { changeDraft } from '../data/draftStore';
import type { IncomingFile } from '../domain/fileKind';
import { receiptHref, reviewHref } from './captureLinks';

export type ImportOutcome = 'added' | 'dropped' | { savedId: string };

const MAX_LISTED_REFUSALS = 5;

export function askAlreadySaved(): Promise<'open' | 'keep' | null> {
  const { t } = currentLocale();
  return askUser({
    title: t('capture.duplicate.title'),
    text: t('capture.duplicate.text'),
    choices: [
      { answer: 'open', label: t('common.open') },
      { answer: 'keep', label: t('capture.duplicate.keep'), kind: 'tinted' },
    ],
  });
}

export async function tellUser(title: string, text?: string): Promise<void> {
  await askUser({ title, text, choices: [{ answer: 'ok', label: currentLocale().t('common.ok') }] });
}

function tellRefused(refused: RefusedFile[], files: readonly IncomingFile[]): Promise<void> {
  const { t } = currentLocale();
  const lines = refused.slice(0, MAX_LISTED_REFUSALS).map(({ file, error }) => {
    const name = file.name ?? t('receipts.page', { page: files.indexOf(file) + 1 });
    return `${name}\n${t(`failures.${failureCodeOf(error)}`)}`;
  });
  return tellUser(t('capture.refused', { count: refused.length }), lines.join('\n\n'));
}

/** Adds files to a draft, and asks first if one is saved already. Throws why, if none could be added. */
export async function importFiles(
  target: PageTarget,
  files: readonly IncomingFile[],
): Promise<ImportOutcome> {
  if (files.length === 0) return 'dropped';
  refuseTooMany(files);

  // What the camera has just seen cannot be a copy.
  const savedId = target.source ? null : await findSavedCopy(files, target.draftId);
  if (savedId) {
    const answer = await askAlreadySaved();
    if (answer !== 'keep') return answer ? { savedId } : 'dropped';
  }

  const refused = await addFiles(target, files);
  if (refused.length === files.length) throw refused[0]?.error;
  if (savedId) await changeDraft(target.draftId, (draft) => ({ ...draft, copyAccepted: true }));
  if (refused.length > 0) await tellRefused(refused, files);
  return 'added';
}

/** Resolves to the address to open: Review, or the saved copy. Null if the user backs out. */
export async function startDraftFromFiles(files: readonly IncomingFile[]): Promise<string | null> {
  const draftId = randomUUID();
  const outcome = await importFiles({ draftId }, files);
  if (outcome === 'dropped') return null;
  return outcome === 'added' ? reviewHref(draftId) : receiptHref(outcome.savedId);
}
