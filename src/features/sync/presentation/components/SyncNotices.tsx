import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/src/infrastructure/localization/locale';
import type { TextKey } from '@/src/infrastructure/localization/texts';
import { space } from '@/src/infrastructure/theme/tokens';

import { alarmOf, type SyncAlarm } from '../../domain/status';
import { useLastGoodText, useSyncOverviewQuery, useSyncStatus } from '../useSyncOverview';
import { CopiesNotice } from './CopiesNotice';

const ALARM_TEXTS: Record<SyncAlarm, TextKey> = {
  'signed-out': 'sync.notice.signedOut',
  'app-outdated': 'sync.status.app-outdated',
  'server-outdated': 'sync.status.server-outdated',
  stalled: 'sync.notice.stalled',
};

/** While a sync runs, the last one's alarm stands, so the list does not jump with each retry. */
function useAlarm(): SyncAlarm | null {
  const { data: overview } = useSyncOverviewQuery();
  const status = useSyncStatus();
  const [settled, setSettled] = useState(status);
  if (status.phase !== 'running' && status !== settled) setSettled(status);
  return overview?.address ? alarmOf(settled, overview.failingSince) : null;
}

/** What the list of receipts says about sync: only what needs the user. */
export function SyncNotices(): ReactElement | null {
  const { t } = useLocale();
  const alarm = useAlarm();
  const lastGood = useLastGoodText();
  const copies = useSyncOverviewQuery().data?.copies ?? [];
  if (!alarm && copies.length === 0) return null;

  return (
    <View style={styles.notices}>
      {alarm && (
        <Notice tone="warning" icon="sync-problem" text={`${t(ALARM_TEXTS[alarm])}\n${lastGood}`.trim()}>
          <ActionButton
            kind="quiet"
            label={t(alarm === 'signed-out' ? 'sync.notice.enterCode' : 'sync.notice.check')}
            onPress={() => router.navigate('/sync')}
          />
        </Notice>
      )}
      {copies.length > 0 && <CopiesNotice pairs={copies} />}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.sm } });
