import type { ComponentProps, ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';

import { scaledType } from '@/src/infrastructure/theme/scaledType';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { useControlStyles } from './controlStyles';
import { Field, type FieldProps } from './Field';

export type TextFieldProps = FieldProps &
  Omit<ComponentProps<typeof TextInput>, 'style'> & { ref?: Ref<TextInput> };

export function TextField({ label, mark, error, hint, below, ...input }: TextFieldProps): ReactElement {
  const styles = useControlStyles();
  return (
    <Field label={label} mark={mark} error={error} hint={hint} below={below}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={usePalette().muted}
        style={[
          scaledType.body,
          styles.control,
          styles.text,
          input.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
        ]}
        {...input}
      />
    </Field>
  );
}
