export { applyLanguage, changeSettings, readSettings } from './settingsStore';
