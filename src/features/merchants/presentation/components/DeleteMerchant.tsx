import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { askUser } from '@/components/askUser';
import { Card } from '@/components/Card';
import { FailureNotice } from '@/components/Notice';
import { goBack } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { removeMerchant } from '../../data/merchantChanges';
import type { Merchant } from '../../domain/merchant';

/** Stands in for the receipts of a merchant that has none, the only kind that can be deleted. */
export function DeleteMerchant({ merchant }: { merchant: Merchant }): ReactElement {
  const { t } = useLocale();
  const { run, failure } = useAction();

  async function confirmAndDelete(): Promise<void> {
    const answer = await askUser({
      title: t('merchants.remove.question', { name: merchant.name }),
      text: t('merchants.remove.text'),
      choices: [
        { answer: 'delete', label: t('common.delete'), kind: 'danger' },
        { answer: 'cancel', label: t('common.cancel'), kind: 'quiet' },
      ],
    });
    if (answer !== 'delete') return;
    await removeMerchant(merchant.id);
    goBack();
  }

  return (
    <Card style={styles.card}>
      <AppText color="muted" centered>
        {t('merchants.noReceipts')}
      </AppText>
      <FailureNotice code={failure} />
      <ActionButton
        kind="danger"
        icon="delete-outline"
        label={t('merchants.remove.action')}
        onPress={() => run(confirmAndDelete)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.md, marginHorizontal: space.lg } });
