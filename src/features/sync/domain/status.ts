export type SyncProblem = 'unreachable' | 'signed-out' | 'server-error' | 'storage-full' | 'unexpected';

export type SyncStatus =
  | { phase: 'off' | 'running' | SyncProblem }
  /** `leftOver` counts the records and files that could not be exchanged. */
  | { phase: 'done'; at: number; leftOver: number };

const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 5 * 60_000;

export function retryDelay(failuresInARow: number): number {
  return Math.min(FIRST_RETRY_MS * 2 ** (failuresInARow - 1), LONGEST_RETRY_MS);
}
