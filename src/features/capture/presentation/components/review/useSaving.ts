import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAction } from '@/components/useAction';
import type { FailureCode } from '@/src/utils/failure';

import { saveDraft, saveSeparately } from '../../../data/saveDraft';
import { FIELD_NAMES } from '../../../domain/receiptForm';
import { receiptHref, reviewHref } from '../../captureLinks';
import { askAlreadySaved } from '../../importFiles';
import { useIsBehind } from '../../stackNavigation';
import type { Review } from './useReviewForm';

export interface Saving {
  save: () => void;
  saveSeparately: () => void;
  busy: boolean;
  failure: FailureCode | null;
}

/** Saves, asks about a copy, and leads on. `onSaved` takes the place of leading on. */
export function useSaving(
  { draft, validation, choose, jumpTo }: Review,
  onSaved?: (unsavedIds: string[]) => void,
): Saving {
  const action = useAction();
  const [saved, setSaved] = useState(false);
  const detailIsBehind = useIsBehind('receipt', draft.id);

  async function finish(store: typeof saveDraft, leadOn: () => void, allowCopy = false): Promise<void> {
    const result = await store(draft.id, { input: draft.input, allowCopy });
    if (result.outcome === 'copy') {
      const answer = await askAlreadySaved();
      if (answer === 'keep') await finish(store, leadOn, true);
      if (answer === 'open') router.push(receiptHref(result.savedId));
      return;
    }
    // An invoice that lacks something, such as its date, is reviewed next.
    const unsaved = result.outcome === 'incomplete' ? result.drafts : [];
    const [left] = unsaved;
    if (left?.id === draft.id) return choose(() => left.input);
    setSaved(true);
    Keyboard.dismiss();
    if (onSaved) onSaved(unsaved.map(({ id }) => id));
    else if (left) router.replace(reviewHref(left.id));
    else leadOn();
  }

  const toDetail = (): void => (detailIsBehind ? router.back() : router.replace(receiptHref(draft.id)));
  const save = (): Promise<void> =>
    validation.handleSubmit(
      () => finish(saveDraft, toDetail),
      (errors) => jumpTo(FIELD_NAMES.find((name) => errors[name]) ?? 'merchant'),
    )();

  return {
    save: () => void action.run(save),
    saveSeparately: () => void action.run(() => finish(saveSeparately, () => router.dismissTo('/'))),
    busy: action.busy || saved,
    failure: action.failure,
  };
}
