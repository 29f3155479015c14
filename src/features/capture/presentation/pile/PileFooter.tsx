import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { FooterBar } from '@/components/FooterBar';
import { FailureNotice, Notice } from '@/components/Notice';
import { allowsNewReceipt } from '@/src/features/unlock/domain';
import { useQuota } from '@/src/features/unlock/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';
import type { FailureCode } from '@/src/utils/failure';

import { queueHref } from '../captureLinks';

type Props = {
  /** How many have nothing marked. */
  ready: number;
  isReading: boolean;
  saving: { done: number; total: number } | null;
  failure: FailureCode | null;
  onSaveAll: () => void;
};

export function PileFooter({ ready, isReading, saving, failure, onSaveAll }: Props): ReactElement {
  const { t } = useLocale();
  const quota = useQuota();
  const isFull = Boolean(quota && !allowsNewReceipt(quota)) && !saving;
  // While files are read the button keeps its place, so that it never appears under a finger.
  const offersSaving = !isFull && (ready > 0 || isReading || saving !== null);
  const saveLabel = ready > 0 ? t('capture.pile.saveReady', { count: ready }) : t('capture.pile.noneReady');
  return (
    <FooterBar>
      <FailureNotice code={failure === 'quota-reached' ? null : failure} />
      {isFull && <Notice icon="lock-outline" text={t('capture.pile.full')} />}
      <View style={styles.buttons}>
        <ActionButton
          kind={isFull || offersSaving ? 'tinted' : 'primary'}
          label={t('capture.pile.oneByOne')}
          disabled={saving !== null}
          onPress={() => router.push(queueHref())}
          style={styles.button}
        />
        {isFull && (
          <ActionButton
            icon="lock-open"
            label={t('review.unlock')}
            onPress={() => router.push('/unlock')}
            style={styles.button}
          />
        )}
        {offersSaving && (
          <ActionButton
            label={saving ? t('capture.pile.saving', saving) : saveLabel}
            disabled={ready === 0}
            busy={saving !== null}
            onPress={onSaveAll}
            style={styles.button}
          />
        )}
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
