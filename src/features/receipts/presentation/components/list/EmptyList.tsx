import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ActionButton';
import { EmptyPlaceholder } from '@/components/Placeholder';
import { URGENT_WITHIN_DAYS } from '@/src/features/reminders/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';

import type { ReceiptFilter } from '../../../domain/receiptFilter';
import { useHasMatchQuery } from '../../listQueries';
import type { Choose } from '../../useReceiptFilter';

type Props = { filter: ReceiptFilter; hasArchive: boolean; choose: Choose };

/** Says why the list has no rows, and offers the next step. */
export function EmptyList({ filter, hasArchive, choose }: Props): ReactElement | null {
  const { t } = useLocale();
  const narrowed = filter.text !== '' || filter.categoryId !== null;
  const looksInArchive = narrowed && hasArchive && filter.shelf === 'active' && !filter.urgentOn;
  const inArchive = useHasMatchQuery(looksInArchive ? { ...filter, shelf: 'archived' } : skipToken);

  if (looksInArchive && inArchive.currentData === undefined && !inArchive.error) return null;
  if (looksInArchive && inArchive.currentData) {
    return (
      <EmptyPlaceholder icon="inventory-2" title={t('receipts.list.onlyArchived')}>
        <ActionButton
          kind="tinted"
          label={t('receipts.list.showArchived')}
          onPress={() => choose({ includeArchived: true })}
        />
      </EmptyPlaceholder>
    );
  }
  if (narrowed) {
    return (
      <EmptyPlaceholder
        icon="search-off"
        title={t('receipts.list.noResults')}
        text={t('receipts.list.noResultsText')}
      >
        <ActionButton
          kind="tinted"
          label={t('receipts.list.clearFilters')}
          onPress={() => choose({ typed: '', categoryId: null, endingSoon: false })}
        />
      </EmptyPlaceholder>
    );
  }
  if (filter.urgentOn) {
    return (
      <EmptyPlaceholder
        icon="event-available"
        title={t('receipts.list.nothingSoon')}
        text={t('receipts.list.nothingSoonText', URGENT_WITHIN_DAYS)}
      />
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
