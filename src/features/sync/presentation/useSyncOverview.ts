import { useSyncExternalStore } from 'react';

import { readSettings } from '@/src/features/settings/data/settingsStore';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import type { Tone } from '@/src/infrastructure/theme/tokens';

import { countQueued } from '../data/outbox';
import { syncStatus } from '../data/syncRunner';
import { readSyncState } from '../data/syncState';
import type { SyncStatus } from '../domain/status';

type Overview = { enabled: boolean; address: string | null; queued: number };

export const { useSyncOverviewQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    syncOverview: build.query<Overview, void>({
      query: () => () =>
        readDb(async (db) => ({
          enabled: (await readSettings(db)).syncEnabled,
          address: (await readSyncState(db)).address,
          queued: await countQueued(db),
        })),
      providesTags: ['settings', 'sync', 'receipts', 'merchants', 'categories'],
    }),
  }),
});

/** The status in the user's words. */
export function useStatusMessage(): { phase: SyncStatus['phase']; text: string; tone: Tone } {
  const { t, formatMoment } = useLocale();
  const status = useSyncExternalStore(syncStatus.subscribe, syncStatus.get, syncStatus.get);
  const { phase } = status;

  if (status.phase === 'done') {
    return status.leftOver > 0
      ? { phase, tone: 'warning', text: t('sync.leftOver', { count: status.leftOver }) }
      : { phase, tone: 'success', text: t('sync.done', { time: formatMoment(status.at) }) };
  }
  if (status.phase === 'storage-full' || status.phase === 'unexpected') {
    return { phase, tone: 'danger', text: t(`failures.${status.phase}`) };
  }
  const tone = phase === 'off' || phase === 'running' ? 'neutral' : 'warning';
  return { phase, tone, text: t(`sync.status.${status.phase}`) };
}
