import { useState, type ReactElement } from 'react';

import { ChoiceSheet } from '@/components/form/ChoiceField';
import { Row } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { LANGUAGES, type Language } from '@/src/utils/language';

// Each in its own language, so that anyone can find the way back.
const NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English', fr: 'Français' };

export function LanguageRow({ onChange }: { onChange: (language: Language) => void }): ReactElement {
  const { t, language } = useLocale();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="language"
        title={t('settings.language')}
        description={NAMES[language]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={LANGUAGES.map((value) => ({ value, label: NAMES[value] }))}
          value={language}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
