import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';

type Props = { label: string; value: string; children?: ReactNode };

/** A label and its value, for a RowGroup. A long value moves under its label; `children` go below both. */
export function ValueRow({ label, value, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.pair}>
        <AppText color="muted" style={styles.text}>
          {label}
        </AppText>
        <AppText variant="strong" selectable style={styles.text}>
          {value}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  text: { maxWidth: '100%' },
});
