import { useEffect } from 'react';

import { useLocale } from '@/src/infrastructure/localization/locale';

/** Tells screen readers which language the page speaks, and names the tab in it. */
export function useDocumentLanguage(): void {
  const { language, t } = useLocale();
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = t('common.appName');
  }, [language, t]);
}
