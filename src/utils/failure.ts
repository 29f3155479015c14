/** Each code has a sentence under `failures` in the locales. */
export type FailureCode =
  | 'pdf-cannot-open'
  | 'too-large'
  | 'too-many-pages'
  | 'too-many-pixels'
  | 'unsupported'
  | 'unreadable'
  | 'reader-unavailable'
  | 'storage-full'
  | 'quota-reached'
  | 'too-many-files'
  | 'already-waiting'
  | 'already-added'
  | 'name-taken'
  | 'merchant-in-use'
  | 'not-found'
  | 'page-missing'
  | 'page-damaged'
  | 'open-elsewhere'
  | 'newer-data'
  | 'backup-damaged'
  | 'backup-foreign'
  | 'backup-newer'
  | 'backup-unsafe'
  | 'backup-too-large'
  | 'unexpected';

/** A failure that the user is told about, in their language. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    options?: ErrorOptions,
  ) {
    super(code, options);
    this.name = 'Failure';
  }
}

// How SQLite, Android, iOS and browsers each say that the disk is full.
const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|out of space|QuotaExceeded/i;

export function failureCodeOf(error: unknown): FailureCode {
  if (error instanceof Failure) return error.code;
  if (DISK_FULL.test(String(error))) return 'storage-full';
  const cause = (error as { cause?: unknown } | null | undefined)?.cause;
  return cause ? failureCodeOf(cause) : 'unexpected';
}
