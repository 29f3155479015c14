import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { MomentControl, type MomentControlProps } from './MomentControl';

type Props = FieldProps & Omit<MomentControlProps, 'invalid'>;

/** A date or a time of day, chosen with the platform's own picker. */
export function MomentField({ mark, error, hint, below, ...control }: Props): ReactElement {
  return (
    <Field label={control.label} mark={mark} error={error} hint={hint} below={below}>
      <MomentControl invalid={Boolean(error)} {...control} />
    </Field>
  );
}
