import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFieldAnchors, type FieldAnchors } from '@/components/form/useFieldAnchors';

import {
  FIELD_NAMES,
  receiptFormSchema,
  type FieldName,
  type FormTexts,
  type FormValues,
} from '../../../domain/receiptForm';
import type { DraftEditor } from '../../useDraftEditor';

/** The editor on the screen: its errors, and the field that the user is at. */
export interface Review extends DraftEditor {
  validation: UseFormReturn<FormTexts, unknown, FormValues>;
  anchors: FieldAnchors<FieldName>;
  focused: FieldName | null;
  setFocused: (name: FieldName | null) => void;
  /** Brings a field into view and shows where it was read, without opening the keyboard. */
  jumpTo: (name: FieldName) => void;
}

export function useReviewForm(editor: DraftEditor): Review {
  const { texts } = editor.form;
  const validation = useForm({
    defaultValues: texts,
    resolver: zodResolver(receiptFormSchema),
    shouldFocusError: false,
  });
  const { getValues, setValue, trigger } = validation;
  const { isSubmitted } = validation.formState;
  const anchors = useFieldAnchors<FieldName>();
  const [focused, setFocused] = useState<FieldName | null>(null);

  useEffect(() => {
    const changed = FIELD_NAMES.filter((name) => getValues(name) !== texts[name]);
    for (const name of changed) setValue(name, texts[name]);
    // All errors are looked at again, since a product also settles the merchant's.
    if (isSubmitted && changed.length > 0) void trigger();
  }, [texts, isSubmitted, getValues, setValue, trigger]);

  function jumpTo(name: FieldName): void {
    setFocused(name);
    anchors.scrollTo(name);
  }

  return { ...editor, validation, anchors, focused, setFocused, jumpTo };
}
