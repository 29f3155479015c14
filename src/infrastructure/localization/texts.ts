import { I18n } from 'i18n-js';

import type { Language } from '@/src/utils/language';

import { german } from './locales/de';
import { english } from './locales/en';
import { french } from './locales/fr';

type Plural = { one: string; other: string };

type KeysOf<Tree> = {
  [Name in keyof Tree & string]: Tree[Name] extends string | Plural ? Name : `${Name}.${KeysOf<Tree[Name]>}`;
}[keyof Tree & string];

export type TextKey = KeysOf<typeof english>;

/** Fills `%{name}` from `values`. A `count` also chooses between `one` and `other`. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

// The annotation makes a missing translation fail the type check.
export const TEXTS: Record<Language, typeof english> = { de: german, en: english, fr: french };

const catalogue = new I18n(TEXTS, { enableFallback: false });
catalogue.pluralization.register('fr', (_catalogue, count) => [count < 2 ? 'one' : 'other']);
// In one pass. The library's goes over the text once for each placeholder, and so expands those in users' text.
catalogue.interpolate = (_catalogue, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder));

export function translatorFor(language: Language): Translate {
  return (key, values) => catalogue.t(key, { ...values, locale: language });
}
