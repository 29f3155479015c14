import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FailureNotice, Notice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { RowGroup } from '@/components/Row';
import { ScreenScroll, StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { ValueRow } from '@/components/ValueRow';
import { changeSettings } from '@/src/features/settings/data';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { syncNow } from '../../data/syncRunner';
import { ConnectForm } from '../components/ConnectForm';
import { NextDeviceCode } from '../components/NextDeviceCode';
import { SyncSwitchRow } from '../components/SyncSwitchRow';
import { useLastGoodText, useStatusMessage, useSyncOverviewQuery } from '../useSyncOverview';

function SyncContent(): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const query = useSyncOverviewQuery();
  const status = useStatusMessage();
  const lastGood = useLastGoodText();
  const [reconnecting, setReconnecting] = useState(false);
  if (!query.data) return <QueryPlaceholder query={query} />;
  const { enabled, address, queued } = query.data;
  const isFailing = !['off', 'running', 'done'].includes(status.phase);
  const statusText = isFailing ? `${status.text}\n${lastGood}`.trim() : status.text;

  const top = (
    <>
      <RowGroup>
        <SyncSwitchRow enabled={enabled} onChange={(on) => run(() => changeSettings({ syncEnabled: on }))} />
      </RowGroup>
      <FailureNotice code={failure} />
      {enabled && status.phase !== 'off' && <Notice tone={status.tone} text={statusText} />}
      {enabled && status.phase === 'signed-out' && (
        <AppText variant="caption" color="muted">
          {t('sync.status.signed-out')}
        </AppText>
      )}
      {!(enabled && address) && <AppText color="muted">{t('sync.about')}</AppText>}
    </>
  );
  if (!enabled) return <ScreenScroll>{top}</ScreenScroll>;

  if (!address || status.phase === 'signed-out' || reconnecting) {
    return (
      <ConnectForm knownAddress={address} onConnected={() => setReconnecting(false)}>
        {top}
      </ConnectForm>
    );
  }
  return (
    <ScreenScroll>
      {top}
      <RowGroup>
        <ValueRow label={t('sync.address')} value={address} />
        <ValueRow label={t('sync.queued')} value={String(queued)} />
      </RowGroup>
      <ActionButton icon="sync" label={t('sync.now')} busy={status.phase === 'running'} onPress={syncNow} />
      <NextDeviceCode />
      <ActionButton kind="quiet" label={t('sync.reconnect')} onPress={() => setReconnecting(true)} />
    </ScreenScroll>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <StackScreen title={t('sync.title')}>
      <SyncContent />
    </StackScreen>
  );
}
