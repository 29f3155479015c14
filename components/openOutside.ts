import { setStringAsync } from 'expo-clipboard';

import { handOver } from '@/src/infrastructure/links/handOver';
import { currentLocale } from '@/src/infrastructure/localization/locale';

import { askUser } from './askUser';

// A link can arrive through sync, so its scheme is checked here as well as where it was saved.
const OPENABLE = /^(?:https?:\/\/|tel:|mailto:|geo:|maps:)/i;

async function tryToOpen(url: string): Promise<boolean> {
  if (!OPENABLE.test(url)) return false;
  return handOver(url).then(
    () => true,
    () => false,
  );
}

/** Opens a link in another app. If none takes it, says so and offers to copy `plainText`. */
export async function openOutside(url: string, plainText = url): Promise<void> {
  if (await tryToOpen(url)) return;
  const { t } = currentLocale();
  const answer = await askUser({
    title: t('merchants.outside.noApp'),
    text: plainText,
    choices: [
      { answer: 'copy', label: t('merchants.outside.copy') },
      { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
    ],
  });
  if (answer === 'copy') await setStringAsync(plainText);
}
