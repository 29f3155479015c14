import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Account } from '@/protocol/calls';
import { readSettings } from '@/src/features/settings/data';
import { onDbChange, readDb, writeDb, type Topic } from '@/src/infrastructure/database/database';
import { setFileRescue, type FileRescue } from '@/src/infrastructure/files/checkedFiles';
import { createObservable } from '@/src/utils/observable';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { retryDelay, type SyncStatus } from '../domain/status';
import { adoptConnection, currentApi, exchangeChanges } from './connection';
import { fetchAgain } from './pageTransfer';
import { problemOf, syncApiAt } from './syncApi';
import { changeSyncState, readSyncState } from './syncState';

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

async function noteFailure(): Promise<void> {
  if ((await readDb(readSyncState)).failingSince !== null) return;
  await writeDb(['sync'], (db) => changeSyncState(db, { failingSince: Date.now() }));
}

async function run(signal: AbortSignal): Promise<SyncStatus> {
  try {
    const api = await currentApi(signal);
    if (api === 'off') return { phase: api };
    if (api === 'signed-out') return { phase: api, at: Date.now() };
    if (!signal.aborted) syncStatus.set({ phase: 'running' });
    const leftOver = await exchangeChanges(api);
    return { phase: 'done', at: Date.now(), leftOver };
  } catch (error) {
    const phase = problemOf(error);
    if (phase === 'unexpected') console.warn(error);
    // With the storage full, this fails too.
    if (!signal.aborted) await noteFailure().catch(() => undefined);
    return { phase, at: Date.now() };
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

/** The account that a code would connect this device to. */
export async function lookUpCode(address: string, code: string): Promise<Account> {
  const api = syncApiAt({ address });
  await api.checkFormat();
  return api.accountOf(code);
}

/** Exchanges the code for a token. If that fails, the connection that the device had stays as it is. */
export async function connectDevice(address: string, code: string, accountId: string): Promise<void> {
  const deviceName = (Constants.deviceName ?? Platform.OS).slice(0, 100);
  const token = await syncApiAt({ address }).join(code, deviceName);
  cancelRuns();
  const adopted = enqueue(() => adoptConnection(address, token, accountId));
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

const rescueFromServer: FileRescue = async (file) => {
  const api = await currentApi();
  return typeof api === 'string' ? null : fetchAgain(api, file).catch(() => null);
};

/** Syncs now and after every change, until the returned function is called. */
export function startSyncing(): () => void {
  const stopListening = onDbChange((topics) => {
    if (topics.includes('settings')) followSwitch().catch(console.warn);
    // Sync's own writes carry its topic, and must not start it again.
    const isEdit = !topics.includes('sync') && topics.some((topic) => SYNCED_TOPICS.includes(topic));
    if (isEdit && syncStatus.get().phase !== 'off') syncAfter(PAUSE_AFTER_CHANGE_MS);
  });
  setFileRescue(rescueFromServer);
  void syncNow();
  return () => {
    setFileRescue(null);
    stopListening();
    cancelRuns();
    syncStatus.set({ phase: 'off' });
  };
}
