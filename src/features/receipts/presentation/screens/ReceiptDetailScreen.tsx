import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { IconButton } from '@/components/IconButton';
import { FailureNotice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { Row, RowGroup } from '@/components/Row';
import { goBack, ScreenScroll, StackScreen } from '@/components/Screen';
import { useAction, type Action } from '@/components/useAction';
import { useJustChanged } from '@/components/useJustChanged';
import { DeadlineCard } from '@/src/features/reminders/presentation';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import { space } from '@/src/infrastructure/theme/tokens';

import { deleteReceipt } from '../../data/receiptChanges';
import { findReceipt } from '../../data/receiptStore';
import type { Receipt } from '../../domain/receipt';
import { Headline } from '../components/detail/Headline';
import { InvoiceList } from '../components/detail/InvoiceList';
import { ItemTable } from '../components/detail/ItemTable';
import { LostFileNotice, type AttachLostFiles } from '../components/detail/LostFileNotice';
import { PageGallery } from '../components/detail/PageGallery';
import { PurchaseFacts } from '../components/detail/PurchaseFacts';
import { archiveWithUndo, confirmDeletion, editReceipt } from '../receiptActions';

const { useReceiptDetailQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    receiptDetail: build.query<Receipt | null, string>({
      query: (id) => () => readDb((db) => findReceipt(db, id)),
      providesTags: ['receipts', 'merchants'],
    }),
  }),
});

function ArchiveButton({
  receipt: { id, archived },
  run,
}: {
  receipt: Receipt;
  run: Action['run'];
}): ReactElement {
  const { t } = useLocale();
  return (
    <ActionButton
      kind="tinted"
      icon={archived ? 'unarchive' : 'archive'}
      label={t(archived ? 'receipts.detail.unarchive' : 'receipts.detail.archive')}
      disabled={useJustChanged(archived)}
      onPress={() => run(() => archiveWithUndo(id, !archived))}
      style={styles.button}
    />
  );
}

/** `renderActions` adds what later features do with a receipt. */
export function ReceiptDetailScreen({
  renderActions,
  attachLostFiles,
}: {
  renderActions: (receipt: Receipt) => ReactElement;
  attachLostFiles: AttachLostFiles;
}): ReactElement {
  const { t } = useLocale();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useReceiptDetailQuery(id);
  const { run, failure } = useAction();
  // Shown while the screen slides away, in place of "no longer exists".
  const [leaving, setLeaving] = useState<Receipt | null>(null);
  const receipt = leaving ?? query.currentData;

  async function remove(doomed: Receipt): Promise<void> {
    if (!(await confirmDeletion())) return;
    setLeaving(doomed);
    try {
      await deleteReceipt(doomed.id);
    } catch (error) {
      setLeaving(null);
      throw error;
    }
    goBack();
  }

  return (
    <StackScreen
      title={t('receipts.detail.title')}
      actions={receipt && <IconButton icon="edit" label={t('common.edit')} onPress={() => editReceipt(id)} />}
    >
      {receipt ? (
        <ScreenScroll>
          <LostFileNotice receipt={receipt} attachLostFiles={attachLostFiles} />
          <PageGallery
            files={receipt.pages}
            opensAt={receipt.subTotals.find(({ leftOut }) => !leftOut)?.firstPage}
          />
          <Headline receipt={receipt} />
          {receipt.pages.every(({ mimeType }) => mimeType === 'text/plain') && (
            <RowGroup>
              <Row
                icon="attach-file"
                title={t('receipts.detail.attach')}
                description={t('receipts.detail.attachText')}
                onPress={() => editReceipt(id, { attach: 1 })}
              />
            </RowGroup>
          )}
          <PurchaseFacts receipt={receipt} />
          <InvoiceList receipt={receipt} />
          <ItemTable receipt={receipt} />
          <DeadlineCard receipt={receipt} />
          {renderActions(receipt)}
          <FailureNotice code={failure} />
          <View style={styles.buttons}>
            <ArchiveButton receipt={receipt} run={run} />
            <ActionButton
              kind="danger"
              icon="delete-outline"
              label={t('common.delete')}
              onPress={() => run(() => remove(receipt))}
              style={styles.button}
            />
          </View>
        </ScreenScroll>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
