import { getLocales } from 'expo-localization';
import { useSyncExternalStore } from 'react';

import type { CalendarDate } from '@/src/utils/calendar';
import { LANGUAGES, type Language } from '@/src/utils/language';
import type { Cents } from '@/src/utils/money';
import { createObservable } from '@/src/utils/observable';

import { translatorFor, type Translate } from './texts';

/** Texts and formats of one language. */
export interface Locale {
  language: Language;
  /** For native pickers and `Intl`, such as `en-GB`. */
  tag: string;
  t: Translate;
  formatMoney(cents: Cents, currency: string): string;
  formatDate(date: CalendarDate): string;
  /** Date and time of a moment, given in milliseconds. */
  formatMoment(time: number): string;
}

// Outfit has no narrow no-break space, which French puts between thousands.
const showable = (text: string): string => text.replace(/\u202f/g, '\u00a0');

export function localeFor(language: Language): Locale {
  // English is written differently on each side of the Atlantic, so the device's region decides.
  const tag = language === 'en' && getLocales()[0]?.regionCode !== 'US' ? 'en-GB' : language;
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  // A formatter keeps the time zone that it was made in; UTC keeps a day the same after a journey.
  const dateFormat = new Intl.DateTimeFormat(tag, { ...day, timeZone: 'UTC' });
  const moneyFormats = new Map<string, Intl.NumberFormat>();

  return {
    language,
    tag,
    t: translatorFor(language),
    formatMoney(cents, currency) {
      const format =
        moneyFormats.get(currency) ?? new Intl.NumberFormat(tag, { style: 'currency', currency });
      moneyFormats.set(currency, format);
      return showable(format.format(cents / 100));
    },
    formatDate: (date) => showable(dateFormat.format(new Date(`${date}T12:00:00Z`))),
    formatMoment: (time) =>
      showable(new Date(time).toLocaleString(tag, { ...day, hour: '2-digit', minute: '2-digit' })),
  };
}

/** The first of the device's languages that the app speaks. */
export function deviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const spoken = LANGUAGES.find((language) => language === languageCode);
    if (spoken) return spoken;
  }
  return 'en';
}

const current = createObservable(localeFor(deviceLanguage()));

export function currentLocale(): Locale {
  return current.get();
}

export function switchLanguage(language: Language): void {
  if (language !== current.get().language) current.set(localeFor(language));
}

export function useLocale(): Locale {
  return useSyncExternalStore(current.subscribe, current.get);
}
