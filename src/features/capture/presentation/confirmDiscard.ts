import { askUser } from '@/components/askUser';
import { currentLocale } from '@/src/infrastructure/localization/locale';

import type { Draft } from '../domain/draft';

/** Asks only where something would be lost. */
export async function confirmDiscard({ hasContent, savedHashes }: Draft): Promise<boolean> {
  if (!hasContent) return true;
  const { t } = currentLocale();
  const answer = await askUser({
    title: t(savedHashes ? 'review.discard.editTitle' : 'review.discard.title'),
    text: t(savedHashes ? 'review.discard.editText' : 'review.discard.text'),
    choices: [
      { answer: 'discard', label: t('common.discard'), kind: 'danger' },
      { answer: 'keep', label: t('review.discard.keep'), kind: 'tinted' },
    ],
  });
  return answer === 'discard';
}
