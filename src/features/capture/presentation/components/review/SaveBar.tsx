import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FailureNotice } from '@/components/Notice';
import { goBack } from '@/components/Screen';
import { useQuota } from '@/src/features/unlock/presentation';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { FIELD_NAMES } from '../../../domain/receiptForm';
import { listFields } from './fieldLabels';
import type { ReviewQueue } from './ReviewQueue';
import type { Review } from './useReviewForm';
import type { Saving } from './useSaving';

type Props = {
  review: Review;
  saving: Saving;
  queue?: ReviewQueue;
  /** Shown above the buttons, unless an error needs the room. */
  children: ReactNode;
};

export function SaveBar({ review, saving, queue, children }: Props): ReactElement {
  const { t } = useLocale();
  const quota = useQuota();
  const unlockedSince = saving.failure === 'quota-reached' && quota?.unlocked;
  const failure = unlockedSince || saving.busy ? null : (saving.failure ?? review.failure);
  // A field with an error may be out of sight, so they are named here too.
  const { errors } = useFormState({ control: review.validation.control });
  const faulty = FIELD_NAMES.filter((name) => errors[name]);
  return (
    <>
      {!failure && faulty.length === 0 && children}
      <FailureNotice code={failure} />
      {failure === 'quota-reached' && (
        <ActionButton
          kind="tinted"
          icon="lock-open"
          label={t('review.unlock')}
          onPress={() => router.push('/unlock')}
        />
      )}
      {faulty.length > 0 && (
        <AppText variant="caption" color="danger" centered numberOfLines={2}>
          {t('review.checkFields', { fields: listFields(t, faulty) })}
        </AppText>
      )}
      <View style={styles.buttons}>
        <ActionButton
          kind="tinted"
          label={queue?.skipLabel ?? t('common.cancel')}
          disabled={saving.busy || queue?.resting}
          onPress={() => (queue?.onSkip ?? goBack)()}
          style={styles.cancel}
        />
        <ActionButton
          label={queue?.saveLabel ?? t('common.save')}
          busy={saving.busy}
          disabled={queue?.resting}
          onPress={saving.save}
          style={styles.save}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cancel: { flexGrow: 1 },
  save: { flexGrow: 4 },
});
