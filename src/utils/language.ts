export const LANGUAGES = ['de', 'en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English', fr: 'Français' };
