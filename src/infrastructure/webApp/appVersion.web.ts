import { claimStorage } from '../database/claimStorage';

// The development server has no service worker, and some private windows allow none.
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

// A tab that waits for the storage must not go on with the old version's code and the new one's files.
if (workers?.controller) workers.addEventListener('controllerchange', () => location.reload());

/**
 * Call it before the database is opened. If an earlier visit has fetched a new version, the page reloads into that
 * and this never resolves. It is the one safe moment: nothing is typed yet, and no other tab is at work.
 */
export async function startNewestVersion(): Promise<void> {
  if (!workers?.controller) return;
  await claimStorage();
  const waiting = (await workers.getRegistration())?.waiting;
  if (!waiting) return;
  await new Promise<void>((resolve) => {
    // A still newer version has just taken its place, and waits for the next start.
    waiting.addEventListener('statechange', () => waiting.state === 'redundant' && resolve());
    waiting.postMessage('take over');
  });
}

/** Has the browser store the whole app, or fetch its next version. */
export function keepForOffline(): void {
  // Without a network this fails, and the stored version goes on.
  workers?.register('/service-worker.js').catch(console.warn);
}
