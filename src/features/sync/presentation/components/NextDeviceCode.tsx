import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import { CODE_MINUTES } from '@/protocol/calls';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { currentApi } from '../../data/connection';
import { syncNow } from '../../data/syncRunner';

export function NextDeviceCode(): ReactElement {
  const { t } = useLocale();
  const { run, busy } = useAction();
  const [code, setCode] = useState<string | null>();

  const ask = (): Promise<void> =>
    run(async () => {
      const api = await currentApi();
      const issued = typeof api === 'string' ? null : await api.issueCode().catch(() => null);
      setCode(issued);
      // The status then says why.
      if (!issued) void syncNow();
    });

  return (
    <>
      <ActionButton kind="tinted" icon="devices" label={t('sync.showCode')} busy={busy} onPress={ask} />
      {code === null && <Notice tone="danger" text={t('sync.errors.no-new-code')} />}
      {code && (
        <Card style={styles.card}>
          <AppText aria-live="polite" variant="amount" color="primary" centered selectable>
            {code}
          </AppText>
          <AppText variant="caption" color="muted" centered>
            {t('sync.codeUse', { minutes: CODE_MINUTES })}
          </AppText>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
