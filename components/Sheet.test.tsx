import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { modals } from '@/test/support/standIns/modal';

import { Row } from './Row';
import { Sheet } from './Sheet';

function openSheet(then = () => {}) {
  function Page() {
    const [open, setOpen] = useState(true);
    return (
      open && (
        <Sheet title="Add pages" onClose={() => setOpen(false)}>
          {(close) => <Row title="Choose photo" onPress={() => close(then)} />}
        </Sheet>
      )
    );
  }
  renderRouter({ index: Page });
}

test('what follows a sheet runs once, and only when the sheet has fully closed', async () => {
  const seen = [];
  openSheet(() => seen.push({ closing: modals.closing, shown: screen.queryAllByText('Add pages').length }));
  const row = screen.getByRole('button', { name: 'Choose photo' });
  fireEvent.press(row);
  fireEvent.press(row);
  expect(seen).toEqual([]);
  await waitFor(() => expect(seen).toEqual([{ closing: 0, shown: 0 }]));
});

test.each([
  [{ translationY: 30, velocityY: 100 }, 1],
  [{ translationY: 200, velocityY: 0 }, 0],
  [{ translationY: 30, velocityY: 1500 }, 0],
])('a drag of %j leaves %i sheet', async (drag, left) => {
  openSheet();
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), [drag]));
  await act(async () => jest.advanceTimersByTime(500));
  await act(async () => jest.advanceTimersByTime(500));
  expect(screen.queryAllByText('Add pages')).toHaveLength(left);
});
