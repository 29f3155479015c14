import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { deleteReceipt } from '../../data/receiptChanges';
import type { ReceiptRow } from '../../domain/receipt';
import { archiveWithUndo, confirmDeletion, editReceipt, toastFailure } from '../receiptActions';

type Props = { receipt: ReceiptRow; onClose: () => void };

/** What a long press on a card offers. */
export function ReceiptMenu({ receipt, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const { id, archived, product, merchantName } = receipt;

  async function remove(): Promise<void> {
    if (await confirmDeletion()) await deleteReceipt(id);
  }

  return (
    <Sheet title={product || (merchantName ?? t('receipts.detail.title'))} onClose={onClose}>
      {(close) => (
        <>
          <Row
            look="sheet"
            icon="edit"
            title={t('common.edit')}
            onPress={() => close(() => editReceipt(id))}
          />
          <Row
            look="sheet"
            icon={archived ? 'unarchive' : 'archive'}
            title={t(archived ? 'receipts.detail.unarchive' : 'receipts.detail.archive')}
            onPress={() => close(() => archiveWithUndo(id, !archived).catch(toastFailure))}
          />
          <ActionButton
            kind="danger"
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => close(() => remove().catch(toastFailure))}
          />
        </>
      )}
    </Sheet>
  );
}
