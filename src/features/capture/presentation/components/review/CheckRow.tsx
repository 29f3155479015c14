import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { space } from '@/src/infrastructure/theme/tokens';

type Props = {
  name: string;
  value: string;
  /** A line under the two. */
  note?: string;
  mark?: ReactNode;
  checked: boolean;
  /** Whether the value is struck out while it is unticked. */
  strikes?: boolean;
  onToggle: () => void;
};

/** Something that was read, which the user can take or leave out. */
export function CheckRow({
  name,
  value,
  note,
  mark,
  checked,
  strikes = true,
  onToggle,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={[name, value, note].filter(Boolean).join(', ')}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size={20}
        color={checked ? 'primary' : 'muted'}
      />
      <View style={styles.texts}>
        <View style={[styles.text, styles.name]}>
          <AppText variant="caption" color="muted" style={styles.text}>
            {name}
          </AppText>
          {mark}
        </View>
        <AppText
          variant="label"
          color={checked ? 'text' : 'muted'}
          style={[styles.text, strikes && !checked && styles.leftOut]}
        >
          {value}
        </AppText>
        {Boolean(note) && (
          <AppText variant="small" color="muted" style={styles.note}>
            {note}
          </AppText>
        )}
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
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  note: { width: '100%' },
  leftOut: { textDecorationLine: 'line-through' },
});
