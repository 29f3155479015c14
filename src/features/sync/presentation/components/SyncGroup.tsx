import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureNotice } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { useAction } from '@/components/useAction';
import { changeSettings } from '@/src/features/settings/data';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { useStatusMessage, useSyncOverviewQuery } from '../useSyncOverview';
import { SyncSwitchRow } from './SyncSwitchRow';

/** The switch and the status in Settings. */
export function SyncGroup(): ReactElement | null {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const { data: overview } = useSyncOverviewQuery();
  const status = useStatusMessage();
  if (!overview) return null;

  const flip = (syncEnabled: boolean): Promise<void> =>
    run(async () => {
      await changeSettings({ syncEnabled });
      if (syncEnabled && !overview.address) router.navigate('/sync');
    });

  return (
    <>
      <RowGroup heading={t('sync.title')}>
        <SyncSwitchRow enabled={overview.enabled} onChange={flip} />
        {overview.enabled && (
          <Row
            icon="dns"
            title={t('sync.serverAndStatus')}
            description={
              status.phase === 'signed-out'
                ? `${t('sync.notice.enterCode')} · ${t('sync.status.signed-out')}`
                : status.text
            }
            onPress={() => router.navigate('/sync')}
          />
        )}
      </RowGroup>
      <FailureNotice code={failure} />
    </>
  );
}
