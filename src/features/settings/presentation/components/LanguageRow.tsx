import { useState, type ReactElement } from 'react';

import { ChoiceSheet } from '@/components/form/ChoiceField';
import { Row } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/src/utils/language';

export function LanguageRow({ onChange }: { onChange: (language: Language) => void }): ReactElement {
  const { t, language } = useLocale();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="language"
        title={t('settings.language')}
        description={LANGUAGE_NAMES[language]}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title={t('settings.language')}
          choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
