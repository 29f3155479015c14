import { fireEvent, screen } from 'expo-router/testing-library';

import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { switchLanguage } from '@/src/infrastructure/localization/locale';
import { launchApp } from '@/test/support/app';

test('the app starts in the stored language, and its tabs lead to their screens', async () => {
  await changeSettings({ language: 'de' });
  switchLanguage('en');
  const app = await launchApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Einstellungen' }));
  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/settings');
});
