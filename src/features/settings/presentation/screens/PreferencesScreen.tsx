import type { ReactElement } from 'react';

import { ScreenScroll, TabScreen } from '@/components/Screen';
import { useLocale } from '@/src/infrastructure/localization/locale';

export function PreferencesScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <TabScreen title={t('tabs.settings')}>
      <ScreenScroll>{null}</ScreenScroll>
    </TabScreen>
  );
}
