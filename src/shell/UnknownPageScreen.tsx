import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { EmptyPlaceholder } from '@/components/Placeholder';
import { useLocale } from '@/src/infrastructure/localization/locale';

export function UnknownPageScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyPlaceholder icon="search-off" title={t('common.noSuchPage')}>
      <ActionButton label={t('common.toReceipts')} onPress={() => router.replace('/')} />
    </EmptyPlaceholder>
  );
}
