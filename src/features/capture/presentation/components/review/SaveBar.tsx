import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FailureNotice } from '@/components/Notice';
import { goBack } from '@/components/Screen';
import { useAction } from '@/components/useAction';
import { allowsNewReceipt } from '@/src/features/unlock/domain/quota';
import { useQuota } from '@/src/features/unlock/presentation/useQuota';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { saveDraft } from '../../../data/saveDraft';
import { FIELD_NAMES, type FormValues } from '../../../domain/receiptForm';
import { receiptHref } from '../../captureLinks';
import { useIsBehind } from '../../stackNavigation';
import type { DraftForm } from '../../useDraftForm';
import { FIELD_LABELS } from './useDraftField';

export function SaveBar({
  editor: { draft, form, failure: inputFailure },
}: {
  editor: DraftForm;
}): ReactElement {
  const { t } = useLocale();
  const saving = useAction();
  const [saved, setSaved] = useState(false);
  const quota = useQuota();
  const detailIsBehind = useIsBehind('receipt', draft.id);

  async function save(values: FormValues): Promise<void> {
    await saveDraft(draft.id, values);
    setSaved(true);
    Keyboard.dismiss();
    if (detailIsBehind) router.back();
    else router.replace(receiptHref(draft.id));
  }

  const unlockedSince = saving.failure === 'quota-reached' && quota && allowsNewReceipt(quota);
  const failure = unlockedSince ? null : (saving.failure ?? inputFailure);
  // A field with an error may be out of sight, so they are named here too.
  const { errors } = useFormState({ control: form.control });
  const faulty = FIELD_NAMES.filter((name) => errors[name]).map((name) => t(FIELD_LABELS[name]));
  return (
    <>
      <FailureNotice code={saved ? null : failure} />
      {failure === 'quota-reached' && (
        <ActionButton
          kind="tinted"
          icon="lock-open"
          label={t('review.unlock')}
          onPress={() => router.push('/unlock')}
        />
      )}
      {faulty.length > 0 && (
        <AppText variant="caption" color="danger" centered>
          {t('review.checkFields', { fields: faulty.join(', ') })}
        </AppText>
      )}
      <View style={styles.buttons}>
        <ActionButton
          kind="tinted"
          label={t('common.cancel')}
          disabled={saving.busy || saved}
          onPress={goBack}
          style={styles.cancel}
        />
        <ActionButton
          label={t('common.save')}
          busy={saving.busy || saved}
          onPress={() => saving.run(form.handleSubmit(save))}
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
