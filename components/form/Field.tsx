import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/infrastructure/theme/tokens';

import { AppText } from '../AppText';

export type FieldProps = {
  label: string;
  /** A pill beside the label. */
  mark?: ReactNode;
  error?: string;
  hint?: string;
  /** Suggestions or other help under the control. */
  below?: ReactNode;
};

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  mark,
  error,
  hint,
  below,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {mark}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint && (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        )
      )}
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: 22,
  },
  label: { flexShrink: 1 },
});
