import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { FailureNotice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { Row, RowGroup } from '@/components/Row';
import { ScreenScroll, TabScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { changeSettings } from '../../data/settingsStore';
import { LanguageRow } from '../components/LanguageRow';
import { NumberSettingRow } from '../components/NumberSettingRow';
import { ReminderTimeRow } from '../components/ReminderTimeRow';
import { useSettingsQuery } from '../settingsQueries';

/** `children` are the groups of features that build on the settings, such as sync. */
export function PreferencesScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();
  const query = useSettingsQuery();
  const settings = query.data;

  return (
    <TabScreen title={t('tabs.settings')}>
      {settings ? (
        <ScreenScroll>
          <FailureNotice code={failure} />
          <RowGroup heading={t('settings.general')}>
            <LanguageRow onChange={(language) => run(() => changeSettings({ language }))} />
            <Row icon="sell" title={t('categories.title')} onPress={() => router.navigate('/categories')} />
          </RowGroup>
          <RowGroup heading={t('settings.newReceipts')}>
            <NumberSettingRow setting="defaultReturnDays" settings={settings} icon="keyboard-return" />
            <NumberSettingRow setting="statutoryMonths" settings={settings} icon="gavel" />
          </RowGroup>
          <RowGroup heading={t('settings.reminders')}>
            <NumberSettingRow setting="returnLeadDays" settings={settings} icon="notifications" />
            <NumberSettingRow setting="warrantyLeadDays" settings={settings} icon="verified-user" />
            <ReminderTimeRow
              time={settings.reminderTime}
              onChange={(reminderTime) => run(() => changeSettings({ reminderTime }))}
            />
          </RowGroup>
          {children}
          <AppText variant="caption" color="muted" centered>
            {t('settings.about', { version: Constants.expoConfig?.version ?? '' })}
          </AppText>
        </ScreenScroll>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </TabScreen>
  );
}
