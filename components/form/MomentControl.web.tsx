import type { ReactElement } from 'react';

import { usePalette, useScheme } from '@/src/infrastructure/theme/theme';
import { radius, space, typeScale } from '@/src/infrastructure/theme/tokens';

import type { MomentControlProps } from './MomentControl';

export function MomentControl({
  mode,
  label,
  value,
  onChange,
  onFocus,
  invalid,
}: MomentControlProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      // Without a limit, browsers take years of six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={(event) => onChange(event.target.value)}
      onFocus={onFocus}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: 54,
        padding: `${space.md}px ${space.lg}px`,
        border: `1px solid ${invalid ? palette.danger : palette.inputBorder}`,
        borderRadius: radius.control,
        background: palette.input,
        color: palette.text,
        colorScheme: useScheme(),
        fontFamily: typeScale.body.fontFamily,
        fontSize: '1rem',
      }}
    />
  );
}
