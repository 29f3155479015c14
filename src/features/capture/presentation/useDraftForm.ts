import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Db } from '@/src/infrastructure/database/database';
import { failureCodeOf, type FailureCode } from '@/src/utils/failure';

import { changeDraft } from '../data/draftStore';
import { withInput, type Draft } from '../domain/draft';
import {
  FIELD_NAMES,
  receiptFormSchema,
  type FieldName,
  type FormTexts,
  type FormValues,
} from '../domain/receiptForm';

/** The form over a draft. Whatever is entered is stored at once. */
export interface DraftForm {
  draft: Draft;
  form: UseFormReturn<FormTexts, unknown, FormValues>;
  /** Takes what the user typed or chose. */
  enter: (name: FieldName, text: string) => void;
  /** Changes the draft, and shows the texts that this changed. */
  revise: (change: (draft: Draft, db: Db) => Draft | Promise<Draft>) => void;
  focused: FieldName | null;
  setFocused: (name: FieldName | null) => void;
  /** Why the latest input could not be stored. */
  failure: FailureCode | null;
}

export function useDraftForm(draft: Draft): DraftForm {
  const form = useForm({ defaultValues: draft.texts, resolver: zodResolver(receiptFormSchema) });
  const { isSubmitted } = form.formState;
  const [focused, setFocused] = useState<FieldName | null>(null);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  // All that was entered goes into every write, so that a failed one loses nothing.
  const entered = useRef<Partial<FormTexts>>({});
  const writeWaiting = useRef(false);

  function show(name: FieldName, text: string): void {
    form.setValue(name, text);
    // All errors are looked at again, since a product also settles the merchant's.
    if (isSubmitted) void form.trigger();
  }

  // Fast typing joins the write that is still waiting for its turn.
  async function storeInput(): Promise<void> {
    if (writeWaiting.current) return;
    writeWaiting.current = true;
    try {
      await changeDraft(draft.id, (stored) => {
        writeWaiting.current = false;
        return withInput(stored, entered.current);
      });
      setFailure(null);
    } catch (error) {
      writeWaiting.current = false;
      setFailure(failureCodeOf(error));
    }
  }

  function enter(name: FieldName, text: string): void {
    show(name, text);
    entered.current[name] = text;
    void storeInput();
  }

  function revise(change: Parameters<DraftForm['revise']>[0]): void {
    let before = draft.texts;
    changeDraft(draft.id, (stored, db) => {
      before = stored.texts;
      return change(stored, db);
    }).then(
      ({ texts }) => {
        for (const name of FIELD_NAMES.filter((field) => texts[field] !== before[field])) {
          delete entered.current[name];
          show(name, texts[name]);
        }
      },
      (error: unknown) => setFailure(failureCodeOf(error)),
    );
  }

  return { draft, form, enter, revise, focused, setFocused, failure };
}
