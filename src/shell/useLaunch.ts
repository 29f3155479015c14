import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useCallback, useEffect, useState } from 'react';

import { applyLanguage, readSettings } from '@/src/features/settings/data';
import { readDb } from '@/src/infrastructure/database/database';
import { fontFiles } from '@/src/infrastructure/theme/fonts';
import { keepForOffline, startNewestVersion } from '@/src/infrastructure/webApp/appVersion';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

void SplashScreen.preventAutoHideAsync();

type Outcome = 'ready' | FailureCode;

async function launch(): Promise<Outcome> {
  // The system's font will do if ours fails to load.
  const fonts = loadAsync(fontFiles).catch(console.warn);
  try {
    await startNewestVersion();
    applyLanguage(await readDb(readSettings));
    return 'ready';
  } catch (error) {
    return failureCodeOf(error);
  } finally {
    await fonts;
    SplashScreen.hide();
    keepForOffline();
  }
}

/** Opens the database and loads the fonts behind the splash screen. */
export function useLaunch(): { ready: boolean; failure: FailureCode | null; retry: () => void } {
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const retry = useCallback(() => void launch().then(setOutcome), []);
  useEffect(retry, [retry]);
  return { ready: outcome === 'ready', failure: outcome === 'ready' ? null : outcome, retry };
}
