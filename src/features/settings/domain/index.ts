export { DEFAULT_SETTINGS, MAX_RETURN_DAYS, MAX_WARRANTY_MONTHS, settingsSchema } from './settings';
