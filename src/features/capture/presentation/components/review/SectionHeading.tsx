import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { space } from '@/src/infrastructure/theme/tokens';

export function SectionHeading({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} variant="overline" color="muted" style={styles.heading}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.md, marginBottom: -space.xs } });
