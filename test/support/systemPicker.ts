import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `moment` in the date or time picker that has just been opened. */
export async function pickMoment(moment: Date) {
  if (Platform.OS === 'android') {
    const [{ onChange }] = DateTimePickerAndroid.open.mock.lastCall;
    return act(async () => onChange({ type: 'set' }, moment));
  }
  fireEvent(screen.getByTestId('system-picker'), 'change', { type: 'set' }, moment);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
