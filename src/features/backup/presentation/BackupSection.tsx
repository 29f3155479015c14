import { useEffect, useSyncExternalStore, type ReactElement } from 'react';

import { FailureNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { useAction } from '@/components/useAction';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';

import { backUpEverything, jobState, readLastBackup, restoreFromFile } from '../data/backupJobs';
import { JobStatus } from './JobStatus';

const { useLastBackupQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    lastBackup: build.query<number | null, void>({
      query: () => () => readDb(readLastBackup),
      providesTags: ['settings'],
    }),
  }),
});

function forgetOutcome(): void {
  if (!('cancel' in jobState.get())) jobState.set({ phase: 'idle' });
}

/** Back up everything and Restore, on the Export screen. */
export function BackupSection(): ReactElement {
  const { t, formatMoment } = useLocale();
  const { run, failure } = useAction();
  const { data: lastBackup } = useLastBackupQuery();
  const job = useSyncExternalStore(jobState.subscribe, jobState.get, jobState.get);
  useEffect(() => forgetOutcome, []);
  if ('cancel' in job) return <JobStatus job={job} />;

  const last = lastBackup ? t('backup.last', { time: formatMoment(lastBackup) }) : t('backup.never');
  return (
    <>
      <FailureNotice code={failure} />
      <JobStatus job={job} />
      <RowGroup heading={t('backup.title')}>
        <Row
          icon="folder-zip"
          title={t('backup.backUp')}
          description={`${t('backup.contents')}\n${last}`}
          onPress={() => run(() => backUpEverything(t))}
        />
        <Row
          icon="settings-backup-restore"
          title={t('backup.restore')}
          description={t('backup.merges')}
          onPress={() => run(restoreFromFile)}
        />
      </RowGroup>
    </>
  );
}
