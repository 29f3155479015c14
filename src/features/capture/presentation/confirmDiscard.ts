import { askUser } from '@/components/askUser';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import type { TextKey } from '@/src/infrastructure/localization/texts';

import type { Draft } from '../domain/draft';

async function confirm(title: TextKey, text?: TextKey): Promise<boolean> {
  const { t } = currentLocale();
  const answer = await askUser({
    title: t(title),
    text: text && t(text),
    choices: [
      { answer: 'discard', label: t('common.discard'), kind: 'danger' },
      { answer: 'keep', label: t('review.discard.keep'), kind: 'tinted' },
    ],
  });
  return answer === 'discard';
}

export function confirmDiscardingChanges(): Promise<boolean> {
  return confirm('review.discard.editTitle');
}

/** Asks only where something would be lost. */
export async function confirmDiscard({ hasContent, savedHashes }: Draft): Promise<boolean> {
  if (!hasContent) return true;
  return savedHashes
    ? confirm('review.discard.editTitle', 'review.discard.editText')
    : confirm('review.discard.title', 'review.discard.text');
}
