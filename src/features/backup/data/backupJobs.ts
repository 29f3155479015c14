import { z } from 'zod';

import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';
import type { Translate } from '@/src/infrastructure/localization/texts';
import { today } from '@/src/utils/calendar';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';
import { createObservable } from '@/src/utils/observable';

import { Cancelled, type BackupSummary, type Report, type RestoreSummary } from '../domain/job';
import { KEEP_FILE_MS } from './archiveIo';
import { createOutgoingArchive, pickArchive, removeWorkFiles } from './backupFiles';
import { openBackup, type OpenBackup } from './openBackup';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

export type RunningJob = {
  phase: 'backing-up' | 'restoring';
  done: number;
  total: number;
  cancel: () => void;
};

export type JobState =
  | RunningJob
  | { phase: 'idle' | 'cancelled' }
  | { phase: 'failed'; failure: FailureCode }
  | ({ phase: 'backed-up' } & BackupSummary)
  | ({ phase: 'restored'; undelete: () => Promise<void> } & RestoreSummary);

/** One job at a time. It goes on while the user is on other screens. */
export const jobState = createObservable<JobState>({ phase: 'idle' });

const SHOW_PROGRESS_EVERY_MS = 100;

async function runJob(
  phase: RunningJob['phase'],
  work: (report: Report) => Promise<JobState>,
): Promise<void> {
  if ('cancel' in jobState.get()) return;
  let [isCancelled, shownAt] = [false, 0];
  const cancel = (): void => void (isCancelled = true);
  const report: Report = (done, total) => {
    if (isCancelled) throw new Cancelled();
    if (Date.now() - shownAt < SHOW_PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    jobState.set({ phase, done, total, cancel });
  };
  report(0, 0);
  try {
    jobState.set(await work(report));
  } catch (error) {
    const failure = failureCodeOf(error);
    if (error instanceof Cancelled) return jobState.set({ phase: 'cancelled' });
    if (failure === 'unexpected') console.error(error);
    jobState.set({ phase: 'failed', failure });
  }
}

export async function readLastBackup(db: Db): Promise<number | null> {
  return z
    .int()
    .nullable()
    .default(null)
    .parse(await readLocalValue(db, 'lastBackupAt'));
}

/** Frees the room of archives that nobody reads any more. */
export const tidyWorkFiles = (): Promise<void> =>
  removeWorkFiles(Date.now() - KEEP_FILE_MS).catch(console.warn);

export function backUpEverything(t: Translate): Promise<void> {
  return runJob('backing-up', async (report) => {
    await removeWorkFiles(Date.now());
    const sink = await createOutgoingArchive(`${t('backup.fileName')} ${today()}.zip`);
    const summary = await writeBackup(sink, t, report);
    await writeDb(['settings'], (db) => writeLocalValue(db, 'lastBackupAt', Date.now()));
    return { phase: 'backed-up', ...summary };
  });
}

function restore(open: () => Promise<OpenBackup>, undelete: boolean): Promise<void> {
  return runJob('restoring', async (report) => {
    let isStillNeeded = false;
    try {
      const backup = await open();
      const summary = await restoreBackup(backup, { report, undelete });
      isStillNeeded = summary.deletedSince > 0;
      return { phase: 'restored', ...summary, undelete: () => restore(async () => backup, true) };
    } finally {
      if (!isStillNeeded) await tidyWorkFiles();
    }
  });
}

export async function restoreFromFile(): Promise<void> {
  const openPicked = await pickArchive();
  if (openPicked) await restore(async () => openBackup(await openPicked()), false);
}
