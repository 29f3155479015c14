import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { askUser } from '@/components/askUser';
import { IconButton } from '@/components/IconButton';
import { FailureNotice } from '@/components/Notice';
import { QueryPlaceholder } from '@/components/Placeholder';
import { Row, RowGroup } from '@/components/Row';
import { goBack, ScreenScroll, StackScreen } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { DeadlineCard } from '@/src/features/reminders/presentation/components/DeadlineCard';
import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import { space } from '@/src/infrastructure/theme/tokens';

import { deleteReceipt, setArchived } from '../../data/receiptChanges';
import { findReceipt } from '../../data/receiptStore';
import type { Receipt } from '../../domain/receipt';
import { Headline } from '../components/detail/Headline';
import { PageGallery } from '../components/detail/PageGallery';
import { PurchaseFacts } from '../components/detail/PurchaseFacts';

const { useReceiptDetailQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    receiptDetail: build.query<Receipt | null, string>({
      query: (id) => () => readDb((db) => findReceipt(db, id)),
      providesTags: ['receipts', 'merchants'],
    }),
  }),
});

/** `renderActions` adds what later features do with a receipt. */
export function ReceiptDetailScreen({
  renderActions,
}: {
  renderActions: (receipt: Receipt) => ReactElement;
}): ReactElement {
  const { t } = useLocale();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const query = useReceiptDetailQuery(id);
  const { run, failure } = useAction();
  // Shown while the screen slides away, in place of "no longer exists".
  const [leaving, setLeaving] = useState<Receipt | null>(null);
  const receipt = leaving ?? query.currentData;

  async function confirmDeletion(doomed: Receipt): Promise<void> {
    const answer = await askUser({
      title: t('receipts.detail.deleteTitle'),
      text: t('receipts.detail.deleteText'),
      choices: [
        { answer: 'delete', label: t('common.delete'), kind: 'danger' },
        { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
      ],
    });
    if (answer !== 'delete') return;
    setLeaving(doomed);
    try {
      await deleteReceipt(doomed.id);
    } catch (error) {
      setLeaving(null);
      throw error;
    }
    goBack();
  }

  const edit = (extra?: { attach: 1 }): void =>
    router.navigate({ pathname: '/review', params: { receipt: id, ...extra } });

  return (
    <StackScreen
      title={t('receipts.detail.title')}
      actions={receipt && <IconButton icon="edit" label={t('common.edit')} onPress={() => edit()} />}
    >
      {receipt ? (
        <ScreenScroll>
          <PageGallery files={receipt.pages} />
          <Headline receipt={receipt} />
          {receipt.pages.length === 0 && (
            <RowGroup>
              <Row
                icon="attach-file"
                title={t('receipts.detail.attach')}
                description={t('receipts.detail.attachText')}
                onPress={() => edit({ attach: 1 })}
              />
            </RowGroup>
          )}
          <PurchaseFacts receipt={receipt} />
          <DeadlineCard receipt={receipt} />
          {renderActions(receipt)}
          <FailureNotice code={failure} />
          <View style={styles.buttons}>
            <ActionButton
              kind="tinted"
              icon={receipt.archived ? 'unarchive' : 'archive'}
              label={t(receipt.archived ? 'receipts.detail.unarchive' : 'receipts.detail.archive')}
              onPress={() => run(() => setArchived(id, !receipt.archived))}
              style={styles.button}
            />
            <ActionButton
              kind="danger"
              icon="delete-outline"
              label={t('common.delete')}
              onPress={() => run(() => confirmDeletion(receipt))}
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
