import { router } from 'expo-router';

import { askUser } from '@/components/askUser';
import { showToast } from '@/components/showToast';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { failureCodeOf } from '@/src/utils/failure';

import { setArchived } from '../data/receiptChanges';

// What Detail and a card's menu both offer.

/** With `attach`, the editor starts by asking for pages. */
export function editReceipt(id: string, extra?: { attach: 1 }): void {
  router.navigate({ pathname: '/review', params: { receipt: id, ...extra } });
}

/** For an action whose control is gone by the time that it fails. */
export function toastFailure(error: unknown): void {
  showToast({ text: currentLocale().t(`failures.${failureCodeOf(error)}`) });
}

export async function archiveWithUndo(id: string, archived: boolean): Promise<void> {
  const { t } = currentLocale();
  await setArchived(id, archived);
  showToast({
    text: t(archived ? 'receipts.detail.wasArchived' : 'receipts.detail.wasUnarchived'),
    action: { label: t('common.undo'), run: () => setArchived(id, !archived).catch(toastFailure) },
  });
}

export async function confirmDeletion(): Promise<boolean> {
  const { t } = currentLocale();
  const answer = await askUser({
    title: t('receipts.detail.deleteTitle'),
    text: t('receipts.detail.deleteText'),
    choices: [
      { answer: 'delete', label: t('common.delete'), kind: 'danger' },
      { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
    ],
  });
  return answer === 'delete';
}
