import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { askUser } from '@/components/askUser';
import { FailureNotice, Notice } from '@/components/Notice';
import { useAction } from '@/components/useAction';
import { readCheckedFile } from '@/src/infrastructure/files/checkedFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';
import { space } from '@/src/infrastructure/theme/tokens';
import { failureCodeOf } from '@/src/utils/failure';
import { MAX_FILE_BYTES } from '@/src/utils/limits';

import type { Attachment, Receipt } from '../../../domain/receipt';
import { editReceipt } from '../../receiptActions';

/** Lets the user pick files, and tells for each whether it has taken the place of a lost one. */
export type AttachLostFiles = () => Promise<boolean[]>;

type Loss = 'missing' | 'damaged';

/** Where sync has a sound copy, this fetches it. */
async function findLoss(files: Attachment[]): Promise<Loss | null> {
  let loss: Loss | null = null;
  let bytesLeft = MAX_FILE_BYTES;
  for (const file of files) {
    // Hashing a long scan at each look would drain the battery. Sharing checks every file.
    bytesLeft -= file.bytes;
    if (bytesLeft < 0 && (await documentFiles.exists(file.localPath))) continue;
    const fault = await readCheckedFile(file).then(() => null, failureCodeOf);
    if (fault) loss ??= fault === 'page-damaged' ? 'damaged' : 'missing';
  }
  return loss;
}

const { useLostFilesQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    lostFiles: build.query<Loss | null, Attachment[]>({
      query: (files) => () => findLoss(files),
      providesTags: (loss) => (loss ? ['receipts'] : []),
      keepUnusedDataFor: 0,
    }),
  }),
});

type Props = { receipt: Receipt; attachLostFiles: AttachLostFiles };

/** Says that a file is gone or no longer matches its hash, and offers the ways to get it back. */
export function LostFileNotice({ receipt, attachLostFiles }: Props): ReactElement | null {
  const { t } = useLocale();
  const { run, busy, failure } = useAction();
  const { currentData: loss } = useLostFilesQuery(receipt.pages);
  if (!loss) return null;

  async function attachAgain(): Promise<void> {
    const fitting = await attachLostFiles();
    if (fitting.length === 0 || fitting.includes(true)) return;
    const answer = await askUser({
      title: t('receipts.lost.another'),
      text: t('receipts.lost.anotherText'),
      choices: [
        { answer: 'add', label: t('receipts.lost.addPages') },
        { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
      ],
    });
    if (answer === 'add') editReceipt(receipt.id, { attach: 1 });
  }

  return (
    <>
      <Notice tone="warning" icon="broken-image" text={t(`receipts.lost.${loss}`)}>
        <View style={styles.choices}>
          <ActionButton
            kind="quiet"
            label={t('receipts.lost.attach')}
            busy={busy}
            onPress={() => run(attachAgain)}
            style={styles.choice}
          />
          <ActionButton
            kind="quiet"
            label={t('receipts.lost.restore')}
            onPress={() => router.dismissTo('/export')}
            style={styles.choice}
          />
        </View>
      </Notice>
      <FailureNotice code={failure} />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm, paddingHorizontal: space.sm },
});
