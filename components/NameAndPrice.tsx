import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/infrastructure/theme/tokens';

import { AppText } from './AppText';

/** The first line of a receipt's card. With large text, the price moves to a line of its own. */
export function NameAndPrice({ name, price }: { name: string; price: string | null }): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="strong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      {price && (
        <AppText variant="strong" color="primary">
          {price}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});
