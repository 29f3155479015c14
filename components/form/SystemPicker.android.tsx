import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';

import type { SystemPickerProps } from './SystemPicker';

/** On Android the picker is a system dialog. It opens once: opening it again would reset the user's choice. */
export function SystemPicker(props: SystemPickerProps): null {
  const [{ mode, initial, onClose }] = useState(props);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initial,
      is24Hour: true,
      onChange: (event, picked) => onClose(event.type === 'set' ? picked : undefined),
    });
  }, [mode, initial, onClose]);
  return null;
}
