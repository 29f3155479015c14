import { Failure } from '@/src/utils/failure';

// After a reload, the old page can hold the lock for a moment longer.
const LOCK_WAIT_MS = 2000;

let claimed = false;

/** The browser's SQLite breaks for good when a second tab opens it, so one tab holds a lock while it lives. */
export async function claimStorage(): Promise<void> {
  if (claimed) return;
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('receipt-storage', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch((cause: unknown) => reject(new Failure('open-elsewhere', { cause })));
  });
  claimed = true;
  // Asks the browser not to evict the receipts. Some browsers prompt, so nothing waits for the answer.
  void navigator.storage.persist();
}
