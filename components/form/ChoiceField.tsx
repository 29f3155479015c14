import { useState, type ReactElement } from 'react';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Sheet, type CloseSheet } from '../Sheet';
import { Touchable } from '../Touchable';
import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';
import { PickerOpener } from './PickerOpener';

export type Choice<Value> = { value: Value; label: string };

type Choosing<Value> = { choices: readonly Choice<Value>[]; value: Value; onChange: (value: Value) => void };

export function ChoiceRow({
  label,
  chosen,
  onPress,
}: {
  label: string;
  chosen: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useControlStyles();
  return (
    <Touchable role="radio" label={label} aria-checked={chosen} onPress={onPress} style={styles.opener}>
      <Icon
        name={chosen ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={chosen ? 'primary' : 'muted'}
      />
      <AppText variant={chosen ? 'strong' : 'body'} style={styles.value}>
        {label}
      </AppText>
    </Touchable>
  );
}

type SheetProps<Value> = Choosing<Value> & { title: string; onClose: () => void };

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onChange,
  onClose,
}: SheetProps<Value>): ReactElement {
  const choose = (chosen: Value, close: CloseSheet): void => {
    onChange(chosen);
    close();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {(close) =>
        choices.map((choice) => (
          <ChoiceRow
            key={String(choice.value)}
            label={choice.label}
            chosen={choice.value === value}
            onPress={() => choose(choice.value, close)}
          />
        ))
      }
    </Sheet>
  );
}

export function ChoiceField<Value>({
  choices,
  value,
  onChange,
  ...field
}: FieldProps & Choosing<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <PickerOpener
        label={field.label}
        shown={choices.find((choice) => choice.value === value)?.label ?? ''}
        icon="expand-more"
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={field.label}
          choices={choices}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
