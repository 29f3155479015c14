import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { FREE_RECEIPTS } from '../../domain/quota';
import { useQuota } from '../useQuota';

/** The purchase's row in Settings. */
export function UnlockGroup(): ReactElement | null {
  const { t } = useLocale();
  const quota = useQuota();
  if (!quota) return null;
  return (
    <RowGroup heading={t('unlock.purchase')}>
      <Row
        icon="workspace-premium"
        title={t('unlock.unlimited')}
        description={
          quota.unlocked ? t('unlock.unlocked') : t('unlock.used', { used: quota.used, limit: FREE_RECEIPTS })
        }
        onPress={() => router.navigate('/unlock')}
      />
    </RowGroup>
  );
}
