import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readSettings } from '@/src/features/settings/data/settingsStore';
import { onDbChange, readDb, type Topic } from '@/src/infrastructure/database/database';
import { createObservable } from '@/src/utils/observable';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { retryDelay, type SyncStatus } from '../domain/status';
import { adoptConnection, currentApi, exchangeChanges } from './connection';
import { problemOf, syncApiAt } from './syncApi';

const PAUSE_AFTER_CHANGE_MS = 1_000;
const SYNCED_TOPICS: readonly Topic[] = ['receipts', 'merchants', 'categories'];

export const syncStatus = createObservable<SyncStatus>({ phase: 'off' });

const enqueue = createSerialQueue();
let cancellation = new AbortController();
let waitingRun: Promise<void> | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let failuresInARow = 0;

function syncAfter(delay: number): void {
  clearTimeout(timer);
  timer = setTimeout(syncNow, delay);
}

/** Ends the run in flight and drops those that are planned. */
function cancelRuns(): void {
  clearTimeout(timer);
  cancellation.abort();
  cancellation = new AbortController();
  waitingRun = null;
  failuresInARow = 0;
}

async function run(signal: AbortSignal): Promise<SyncStatus> {
  try {
    const api = await currentApi(signal);
    if (typeof api === 'string') return { phase: api };
    if (!signal.aborted) syncStatus.set({ phase: 'running' });
    const leftOver = await exchangeChanges(api);
    return { phase: 'done', at: Date.now(), leftOver };
  } catch (error) {
    const phase = problemOf(error);
    if (phase === 'unexpected') console.warn(error);
    return { phase };
  }
}

/** Runs never overlap: calls during one are all served by the next. Never rejects. */
export function syncNow(): Promise<void> {
  const { signal } = cancellation;
  return (waitingRun ??= enqueue(async () => {
    if (signal.aborted) return;
    waitingRun = null;
    clearTimeout(timer);
    const status = await run(signal);
    if (signal.aborted) return;
    syncStatus.set(status);
    if (['done', 'off', 'signed-out'].includes(status.phase)) failuresInARow = 0;
    else syncAfter(retryDelay(++failuresInARow));
  }));
}

/** Exchanges the code for a token. If that fails, the connection that the device had stays as it is. */
export async function connectDevice(address: string, code: string): Promise<void> {
  const deviceName = (Constants.deviceName ?? Platform.OS).slice(0, 100);
  const token = await syncApiAt({ address }).join(code, deviceName);
  cancelRuns();
  const adopted = enqueue(() => adoptConnection(address, token));
  void syncNow();
  await adopted;
}

async function followSwitch(): Promise<void> {
  const { syncEnabled } = await readDb(readSettings);
  if (!syncEnabled) {
    cancelRuns();
    syncStatus.set({ phase: 'off' });
  } else if (syncStatus.get().phase === 'off') await syncNow();
}

/** Syncs now and after every change, until the returned function is called. */
export function startSyncing(): () => void {
  const stopListening = onDbChange((topics) => {
    if (topics.includes('settings')) followSwitch().catch(console.warn);
    // Sync's own writes carry its topic, and must not start it again.
    const isEdit = !topics.includes('sync') && topics.some((topic) => SYNCED_TOPICS.includes(topic));
    if (isEdit && syncStatus.get().phase !== 'off') syncAfter(PAUSE_AFTER_CHANGE_MS);
  });
  void syncNow();
  return () => {
    stopListening();
    cancelRuns();
    syncStatus.set({ phase: 'off' });
  };
}
