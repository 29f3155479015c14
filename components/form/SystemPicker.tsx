import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/src/infrastructure/localization/locale';
import { usePalette } from '@/src/infrastructure/theme/theme';

import { ActionButton } from '../ActionButton';
import { Sheet } from '../Sheet';

export type SystemPickerProps = {
  mode: 'date' | 'time';
  title: string;
  initial: Date;
  /** Without a moment when the user cancels. */
  onClose: (picked?: Date) => void;
};

/** On iOS the picker is a view, so it gets a sheet and a Done button. */
export function SystemPicker({ mode, title, initial, onClose }: SystemPickerProps): ReactElement {
  const { t, tag } = useLocale();
  const [moment, setMoment] = useState(initial);
  return (
    <Sheet title={title} onClose={() => onClose()}>
      <DateTimePicker
        testID="system-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={tag}
        accentColor={usePalette().primary}
        value={moment}
        onChange={(_event, picked) => picked && setMoment(picked)}
        style={styles.picker}
      />
      <ActionButton label={t('common.done')} onPress={() => onClose(moment)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
