export { AppRoot as default } from '@/src/shell/AppRoot';

// A screen opened by a link or a notification has the list behind it.
export const unstable_settings = { anchor: '(tabs)' };
