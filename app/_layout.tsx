export { AppRoot as default } from '@/src/shell/AppRoot';
export { CrashScreen as ErrorBoundary } from '@/src/shell/CrashScreen';

// A screen opened by a link or a notification has the list behind it.
export const unstable_settings = { anchor: '(tabs)' };
