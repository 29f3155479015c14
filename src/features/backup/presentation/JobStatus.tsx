import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FailureNotice, Notice } from '@/components/Notice';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles, usePalette } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

import type { JobState, RunningJob } from '../data/backupJobs';

function Progress({ phase, done, total, cancel }: RunningJob): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const { primary } = usePalette();
  const title = t(`backup.${phase}`);
  const percent = total > 0 ? Math.floor((100 * done) / total) : undefined;
  return (
    <Card style={styles.progress}>
      <View style={styles.heading}>
        <ActivityIndicator aria-hidden color={primary} />
        <AppText variant="strong" aria-live="polite" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View
        role="progressbar"
        accessible
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent ?? 0}%` }]} />
      </View>
      <AppText variant="caption" color="muted">
        {total > 0 ? t('backup.files', { done, total }) : t('backup.data')}
      </AppText>
      <ActionButton kind="quiet" label={t('common.cancel')} onPress={cancel} />
    </Card>
  );
}

/** The job that runs, or how the last one ended. */
export function JobStatus({ job }: { job: JobState }): ReactElement | null {
  const { t } = useLocale();
  switch (job.phase) {
    case 'idle':
      return null;
    case 'cancelled':
      return <Notice tone="neutral" text={t('backup.cancelled')} />;
    case 'failed':
      return <FailureNotice code={job.failure} />;
    case 'backed-up':
      return (
        <>
          <Notice tone="success" text={t('backup.made', { count: job.receipts })} />
          {job.leftOut > 0 && <Notice tone="warning" text={t('backup.leftOut', { count: job.leftOut })} />}
        </>
      );
    case 'restored': {
      const restored = [
        ...(job.receipts > 0 ? [t('backup.restoredReceipts', { count: job.receipts })] : []),
        ...(job.files > 0 ? [t('backup.restoredFiles', { count: job.files })] : []),
      ];
      const isAllHere = job.damaged + job.deletedSince === 0;
      const text = restored.join(' ') || (isAllHere && t('backup.nothingNew'));
      return (
        <>
          {text && <Notice tone="success" text={text} />}
          {job.damaged > 0 && <Notice tone="warning" text={t('backup.damaged', { count: job.damaged })} />}
          {job.deletedSince > 0 && (
            <Notice text={t('backup.deletedSince', { count: job.deletedSince })}>
              <ActionButton kind="quiet" label={t('backup.undelete')} onPress={job.undelete} />
            </Notice>
          )}
        </>
      );
    }
    default:
      return <Progress {...job} />;
  }
}

const useStyles = themedStyles((palette) => ({
  progress: { gap: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: palette.divider },
  bar: { height: 8, backgroundColor: palette.primary },
}));
