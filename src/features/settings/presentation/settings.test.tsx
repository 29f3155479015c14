import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { readDb } from '@/src/infrastructure/database/database';
import { launchApp, press } from '@/test/support/app';
import { pickMoment } from '@/test/support/systemPicker';

import { readSettings } from '../data/settingsStore';

test('the defaults are shown, and a number is saved only within its range', async () => {
  await launchApp('/settings');
  await press('Default return window, 14 days');
  for (const row of [
    'Statutory warranty, 24 months',
    'End of the return window, 3 days before',
    'End of the warranty, 30 days before',
  ]) {
    expect(screen.getByLabelText(row, { includeHiddenElements: true })).toBeOnTheScreen();
  }

  fireEvent.changeText(screen.getByLabelText('Days'), '366');
  await press('Save');
  expect(await screen.findByText('Enter a whole number from 0 to 365.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Days'), ' 30 ');
  await press('Save');
  await screen.findByLabelText('Default return window, 30 days');
  expect((await readDb(readSettings)).defaultReturnDays).toBe(30);
});

test('the reminder time is chosen with the system’s picker', async () => {
  await launchApp('/settings');
  await press('Reminder time, 09:00');
  await press('Time of day, 09:00');
  await pickMoment(new Date(2026, 0, 1, 18, 5));
  await press('Save');
  expect(await screen.findByLabelText('Reminder time, 18:05')).toBeOnTheScreen();
});

test('the language starts as the first of the device’s that the app speaks, and changes at once', async () => {
  const english = getLocales();
  getLocales.mockReturnValue([{ languageCode: 'it' }, { languageCode: 'de' }]);
  await launchApp('/settings');
  await press('Sprache, Deutsch');
  getLocales.mockReturnValue(english);
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
  expect(await screen.findByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
});

test('an open sheet waits behind a screen that comes over it, with what was typed', async () => {
  await launchApp('/settings');
  await press('Default return window, 14 days');
  fireEvent.changeText(screen.getByLabelText('Days'), '21');
  await act(async () => router.push('/unlock'));
  expect(screen.queryByLabelText('Days', { includeHiddenElements: true })).toBeNull();

  await press('Back');
  expect(await screen.findByLabelText('Days')).toHaveDisplayValue('21');
});
