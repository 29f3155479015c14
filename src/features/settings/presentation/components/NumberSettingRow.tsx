import { useState, type ReactElement } from 'react';

import { PromptSheet } from '@/components/form/PromptSheet';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { changeSettings } from '../../data/settingsStore';
import { NUMBER_SETTING_LIMITS, type NumberSetting, type Settings } from '../../domain/settings';

type Props = { setting: NumberSetting; settings: Settings; icon: IconName };

export function NumberSettingRow({ setting, settings, icon }: Props): ReactElement {
  const { t } = useLocale();
  const [editing, setEditing] = useState(false);
  const title = t(`settings.${setting}.title`);
  const max = NUMBER_SETTING_LIMITS[setting];

  return (
    <>
      <Row
        icon={icon}
        title={title}
        description={t(`settings.${setting}.value`, { count: settings[setting] })}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <PromptSheet
          title={title}
          label={t(`settings.${setting}.label`)}
          hint={t(`settings.${setting}.hint`)}
          inputMode="numeric"
          initial={String(settings[setting])}
          problemWith={(text) =>
            /^\d+$/.test(text) && Number(text) <= max ? undefined : t('settings.wholeNumber', { max })
          }
          onSave={(text) => changeSettings({ [setting]: Number(text) })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
