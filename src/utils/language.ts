export const LANGUAGES = ['de', 'en', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
