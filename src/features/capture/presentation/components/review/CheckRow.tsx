import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { space } from '@/src/infrastructure/theme/tokens';

type Props = { name: string; value: string; checked: boolean; onToggle: () => void };

/** Something that was read, which the user can take or leave out. */
export function CheckRow({ name, value, checked, onToggle }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={`${name}, ${value}`}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={20}
        color={checked ? 'primary' : 'muted'}
      />
      <View style={styles.texts}>
        <AppText variant="caption" color="muted" style={styles.text}>
          {name}
        </AppText>
        <AppText
          variant="label"
          color={checked ? 'text' : 'muted'}
          style={[styles.text, !checked && styles.leftOut]}
        >
          {value}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  text: { maxWidth: '100%' },
  leftOut: { textDecorationLine: 'line-through' },
});
