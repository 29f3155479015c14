import { useSyncExternalStore } from 'react';

import { readSettings } from '@/src/features/settings/data';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import type { Tone } from '@/src/infrastructure/theme/tokens';

import { listCopies } from '../data/copies';
import { countQueued } from '../data/outbox';
import { syncNow, syncStatus } from '../data/syncRunner';
import { readSyncState, type SyncState } from '../data/syncState';
import type { CopyPair } from '../domain/copies';
import type { SyncStatus } from '../domain/status';

type Overview = SyncState & { enabled: boolean; queued: number; copies: CopyPair[] };

export const { useSyncOverviewQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    syncOverview: build.query<Overview, void>({
      query: () => () =>
        readDb(async (db) => {
          const enabled = (await readSettings(db)).syncEnabled;
          const queued = enabled ? await countQueued(db) : 0;
          return { ...(await readSyncState(db)), enabled, queued, copies: await listCopies(db) };
        }),
      providesTags: ['settings', 'sync', 'receipts', 'merchants', 'categories'],
    }),
  }),
});

export function useSyncStatus(): SyncStatus {
  return useSyncExternalStore(syncStatus.subscribe, syncStatus.get, syncStatus.get);
}

/** What pulling the list down does. Nothing while sync is off. */
export function usePullToSync(): (() => Promise<void>) | undefined {
  const isOn = useSyncExternalStore(syncStatus.subscribe, () => syncStatus.get().phase !== 'off');
  return isOn ? syncNow : undefined;
}

/** When sync last ended well. Empty where that is not known. */
export function useLastGoodText(): string {
  const { t, formatMoment } = useLocale();
  const time = useSyncOverviewQuery().data?.lastGoodAt;
  return time ? t('sync.lastGood', { time: formatMoment(time) }) : '';
}

/** The status in the user's words. */
export function useStatusMessage(): { phase: SyncStatus['phase']; text: string; tone: Tone } {
  const { t, formatMoment } = useLocale();
  const status = useSyncStatus();
  const { phase } = status;

  if (status.phase === 'done') {
    return status.leftOver > 0
      ? { phase, tone: 'warning', text: t('sync.leftOver', { count: status.leftOver }) }
      : { phase, tone: 'success', text: t('sync.done', { time: formatMoment(status.at) }) };
  }
  if (status.phase === 'storage-full' || status.phase === 'unexpected') {
    return { phase, tone: 'danger', text: t(`failures.${status.phase}`) };
  }
  if (phase === 'signed-out') return { phase, tone: 'warning', text: t('sync.needsCode') };
  const tone = phase === 'off' || phase === 'running' ? 'neutral' : 'warning';
  return { phase, tone, text: t(`sync.status.${status.phase}`) };
}
