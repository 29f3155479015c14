import { useState, type ReactElement } from 'react';

import { useLocale } from '@/src/infrastructure/localization/locale';

import { ActionButton } from '../ActionButton';
import { Sheet } from '../Sheet';
import { useAction } from '../useAction';
import { TextField, type TextFieldProps } from './TextField';

type Props = Pick<TextFieldProps, 'label' | 'hint' | 'inputMode' | 'maxLength'> & {
  title: string;
  initial: string;
  /** The sentence that says what is wrong with `text`, if anything is. */
  problemWith: (text: string) => string | undefined;
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
};

/** Asks for one value in a sheet, and stays open with the reason if it cannot be saved. */
export function PromptSheet({ title, initial, problemWith, onSave, onClose, ...field }: Props): ReactElement {
  const { t } = useLocale();
  const { run, busy, failure } = useAction();
  const [text, setText] = useState(initial);
  const [problem, setProblem] = useState<string>();

  const save = (): Promise<void> =>
    run(async () => {
      const found = problemWith(text.trim());
      setProblem(found);
      if (found) return;
      await onSave(text.trim());
      onClose();
    });

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        error={problem ?? (failure ? t(`failures.${failure}`) : undefined)}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <ActionButton label={t('common.save')} busy={busy} onPress={save} />
    </Sheet>
  );
}
