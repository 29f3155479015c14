import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { EmptyPlaceholder } from '@/components/Placeholder';
import { useLocale } from '@/src/infrastructure/localization/locale';

import type { ReceiptFilter } from '../../../domain/search';
import type { Choose } from '../../useReceiptFilter';

type Props = { filter: ReceiptFilter; hasArchive: boolean; choose: Choose };

/** Says why the list has no rows, and offers the next step. */
export function EmptyList({ filter, hasArchive, choose }: Props): ReactElement {
  const { t } = useLocale();

  if (filter.text !== '' || filter.categoryId !== null) {
    return (
      <EmptyPlaceholder
        icon="search-off"
        title={t('receipts.list.noResults')}
        text={t('receipts.list.noResultsText')}
      >
        <ActionButton
          kind="tinted"
          label={t('receipts.list.clearFilters')}
          onPress={() => choose({ typed: '', categoryId: null })}
        />
      </EmptyPlaceholder>
    );
  }
  if (filter.shelf === 'archived') {
    return (
      <EmptyPlaceholder
        icon="inventory-2"
        title={t('receipts.list.emptyArchive')}
        text={t('receipts.list.emptyArchiveText')}
      />
    );
  }
  if (hasArchive) {
    return (
      <EmptyPlaceholder icon="task-alt" title={t('receipts.list.allArchived')}>
        <ActionButton
          kind="tinted"
          label={t('receipts.list.showArchive')}
          onPress={() => choose({ archiveView: true })}
        />
      </EmptyPlaceholder>
    );
  }
  return (
    <EmptyPlaceholder
      icon="receipt-long"
      title={t('receipts.list.empty')}
      text={t('receipts.list.emptyText')}
    >
      <ActionButton
        icon="photo-camera"
        label={t('receipts.list.scanFirst')}
        onPress={() => router.navigate('/capture')}
      />
    </EmptyPlaceholder>
  );
}
