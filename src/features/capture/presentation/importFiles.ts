import { randomUUID } from 'expo-crypto';

import { askUser } from '@/components/askUser';
import { hasFreeSlot } from '@/src/features/unlock/data';
import { readDb } from '@/src/infrastructure/database/database';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { failureCodeOf } from '@/src/utils/failure';

import {
  addFiles,
  findHolder,
  refuseTooMany,
  removeCopies,
  type Holder,
  type PageTarget,
  type RefusedFile,
} from '../data/draftPages';
import { changeDraft } from '../data/draftStore';
import { readPile } from '../data/pile/pileStore';
import { addToPile } from '../data/pile/pileWork';
import type { IncomingFile } from '../domain/fileKind';
import { draftIdsOf } from '../domain/pile';
import { keptHref, PILE_HREF, queueHref, receiptHref, reviewHref } from './captureLinks';

/** Where the user goes next. */
export interface Destination {
  href: string;
  /** The draft that it shows. */
  draftId?: string;
}

export type ImportOutcome = 'added' | 'dropped' | Destination;

const MAX_LISTED_REFUSALS = 5;

async function askAbout(holder: 'duplicate' | 'held'): Promise<'open' | 'keep' | null> {
  const { t } = currentLocale();
  const answer = await askUser({
    title: t(`capture.${holder}.title`),
    text: t(`capture.${holder}.text`),
    choices: [
      { answer: 'open', label: t('common.open') },
      { answer: 'keep', label: t(`capture.${holder}.keep`), kind: 'tinted' },
      { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
    ],
  });
  return answer === 'cancel' ? null : answer;
}

export function askAlreadySaved(): Promise<'open' | 'keep' | null> {
  return askAbout('duplicate');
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

/** At the free limit, what was begun is kept and waits behind Unlock. */
async function withinLimit(href: string): Promise<string> {
  return (await hasFreeSlot()) ? href : keptHref(href);
}

export async function toDraft(draftId: string): Promise<Destination> {
  const isInPile = draftIdsOf(await readDb(readPile)).includes(draftId);
  return { draftId, href: await withinLimit(isInPile ? queueHref(draftId) : reviewHref(draftId)) };
}

/** Asks what to do about something that the app has already. */
export async function settleCopy(holder: Holder): Promise<'keep' | Destination | null> {
  const answer = await askAbout('savedId' in holder ? 'duplicate' : 'held');
  if (answer !== 'open') return answer;
  return 'savedId' in holder ? { href: receiptHref(holder.savedId) } : toDraft(holder.draftId);
}

/** Adds files to one draft, and asks first if the app has one of them already. Throws why, if none could be added. */
export async function importFiles(
  target: PageTarget,
  files: readonly IncomingFile[],
): Promise<ImportOutcome> {
  if (files.length === 0) return 'dropped';
  refuseTooMany(files);

  // What the camera has just seen cannot be a copy.
  const holder = target.source ? null : await findHolder(files, target.draftId);
  const choice = holder && (await settleCopy(holder));
  if (holder && choice !== 'keep') {
    removeCopies(files);
    return choice ?? 'dropped';
  }

  const refused = await addFiles(target, files);
  // A scan exists nowhere else, and is taken up again at the next launch.
  if (!target.source) removeCopies(refused.map(({ file }) => file));
  if (refused.length === files.length) throw refused[0]?.error;
  if (holder && 'savedId' in holder)
    await changeDraft(target.draftId, (draft) => ({ ...draft, copyAccepted: true }));
  if (refused.length > 0) await tellRefused(refused, files);
  return 'added';
}

/** One file begins a draft, and several a pile. Null if the user backs out. */
export async function beginWithFiles(
  files: readonly IncomingFile[],
  draftId: string = randomUUID(),
): Promise<Destination | null> {
  if (files.length > 1) {
    await addToPile(files);
    return { href: await withinLimit(PILE_HREF) };
  }
  const outcome = await importFiles({ draftId }, files);
  if (outcome === 'dropped') return null;
  return outcome === 'added' ? toDraft(draftId) : outcome;
}
