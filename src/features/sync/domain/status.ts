export type SyncProblem =
  | 'unreachable'
  | 'signed-out'
  | 'server-error'
  | 'app-outdated'
  | 'server-outdated'
  | 'storage-full'
  | 'unexpected';

export type SyncStatus =
  | { phase: 'off' | 'running' }
  | { phase: SyncProblem; at: number }
  /** `leftOver` counts the records and files that could not be exchanged. */
  | { phase: 'done'; at: number; leftOver: number };

export type SyncAlarm = 'signed-out' | 'app-outdated' | 'server-outdated' | 'stalled';

const PATIENCE_MS = 24 * 60 * 60_000;

/** What only the user can mend is raised at once, and what may pass by itself after a day. */
export function alarmOf(status: SyncStatus, failingSince: number | null): SyncAlarm | null {
  const { phase } = status;
  if (!('at' in status) || phase === 'done') return null;
  if (phase === 'signed-out' || phase === 'app-outdated' || phase === 'server-outdated') return phase;
  return status.at - (failingSince ?? status.at) >= PATIENCE_MS ? 'stalled' : null;
}

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export function retryDelay(failuresInARow: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), LONGEST_RETRY_MS);
}
