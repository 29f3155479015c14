import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useControlStyles } from './controlStyles';

type Props = {
  label: string;
  shown: string;
  icon: IconName;
  empty?: boolean;
  invalid?: boolean;
  onPress: () => void;
};

/** Looks like an input, shows a value, and opens the picker that changes it. */
export function PickerOpener({ label, shown, icon, empty, invalid, onPress }: Props): ReactElement {
  const styles = useControlStyles();
  return (
    <Touchable
      label={`${label}, ${shown}`}
      onPress={onPress}
      style={[styles.control, styles.opener, invalid && styles.invalid]}
    >
      <AppText color={empty ? 'muted' : 'text'} numberOfLines={1} style={styles.value}>
        {shown}
      </AppText>
      <Icon name={icon} size={20} color="muted" />
    </Touchable>
  );
}
