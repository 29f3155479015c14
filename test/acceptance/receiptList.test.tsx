import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { DEFAULT_CATEGORIES } from '@/src/features/categories/domain/category';
import { setArchived } from '@/src/features/receipts/data/receiptChanges';
import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { plusDays, today } from '@/src/utils/calendar';
import { launchApp, press } from '@/test/support/app';
import { itemNamed, seedMerchant, seedReceipt, seedTranscript } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

const search = async (text) => fireEvent.changeText(await screen.findByRole('searchbox'), text);
const toggle = async (name) => fireEvent.press(await screen.findByRole('checkbox', { name }));
const gone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

test('acceptance check 8: "49,90" finds an archived receipt with "Include archived" checked', async () => {
  await setArchived(await seedReceipt({ product: 'Kettle', amount: 4990 }), true);
  await seedReceipt({ product: 'Lamp', amount: 14990 });
  await launchApp();

  await search('49,90');
  await screen.findByText('Only archived receipts match');
  await toggle('Include archived');
  expect(
    await screen.findByRole('button', { name: 'Kettle, €49.90, 10 Mar 2024, Archived' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Lamp')).toBeNull();
});

test('acceptance check 11: in French the list and Detail show "1 234,50 €" and "12 mars 2024"', async () => {
  await seedReceipt({ amount: 123450, purchaseDate: '2024-03-12' });
  await changeSettings({ language: 'fr' });
  await launchApp();

  await press(/^Toaster, 1\s234,50\s€, 12 mars 2024/);
  await screen.findByText('Date d’achat');
  expect(screen.getByText('1 234,50 €')).toBeOnTheScreen();
  expect(screen.getByText('12 mars 2024')).toBeOnTheScreen();
});

test('the empty list leads to Capture', async () => {
  const app = await launchApp();
  await screen.findByText('No receipts yet');
  await press('Scan your first receipt');
  expect(app.getPathname()).toBe('/capture');
});

test('a list whose receipts are all archived says so and leads to the archive', async () => {
  await setArchived(await seedReceipt(), true);
  await launchApp();

  await screen.findByText('All your receipts are archived');
  await press('Show the archive');
  expect(await screen.findByText('Toaster')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Archived' })).toBeChecked();
});

test('a category and a search narrow the list together, and one button clears both', async () => {
  const [electronics] = Object.keys(DEFAULT_CATEGORIES);
  await seedReceipt({ product: 'Radio', categoryId: electronics });
  await seedReceipt({ product: 'Sofa', merchantId: await seedMerchant('Möbelhaus'), amount: null });
  await launchApp();
  await screen.findByRole('button', { name: /^Möbelhaus, Sofa, 10 Mar 2024/ });

  await toggle('Electronics');
  await gone('Sofa');
  expect(screen.getByText('Radio')).toBeOnTheScreen();

  await search('mobel');
  await press('Clear search and filters');
  expect(await screen.findByText('Sofa')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});

test('typing a word searches once', async () => {
  await seedReceipt();
  await launchApp();
  const field = await screen.findByRole('searchbox');
  const searches = [];
  device.beforeStatement = (statement) =>
    statement.includes('GLOB') && !statement.includes('search_grams') && searches.push(statement);

  for (const text of ['l', 'la', 'lam', 'lamp']) {
    fireEvent.changeText(field, text);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  await screen.findByText('No matching receipts');
  expect(searches).toHaveLength(1);
});

test('a badge moves on at midnight', async () => {
  await seedReceipt({ purchaseDate: '2024-03-10' });
  await launchApp('/settings');
  jest.setSystemTime(new Date(2024, 2, 23, 23, 59));
  fireEvent.press(screen.getByRole('tab', { name: 'Receipts' }));
  await screen.findByText('Return ends in 1 d');

  await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));
  expect(screen.getByText('Return ends today')).toBeOnTheScreen();
});

test('a list that cannot be read says so and can be tried again', async () => {
  await seedReceipt();
  device.beforeStatement = (statement) => {
    if (statement.includes('SELECT name FROM merchants')) throw new Error('disk I/O error');
  };
  await launchApp();

  await screen.findByText('Something went wrong. Please try again.');
  device.beforeStatement = () => {};
  await press('Try again');
  expect(await screen.findByText('Toaster')).toBeOnTheScreen();
});

test('an empty list has no search field or chips', async () => {
  await launchApp();
  await screen.findByText('No receipts yet');
  expect(screen.queryByRole('searchbox')).toBeNull();
  expect(screen.queryAllByRole('checkbox')).toEqual([]);
});

test('a search shows the line that matched, and offers what is archived', async () => {
  const id = await seedReceipt({ product: 'Washer' });
  await seedTranscript(id, 'Elektro Nord\nModell WM814');
  await setArchived(id, true);
  await seedReceipt({ product: 'Lamp' });
  await launchApp();

  await search('wm 814');
  await press('Show them');
  expect(await screen.findByText('Modell WM814')).toBeOnTheScreen();
});

test('Ending soon keeps urgent deadlines, also those of items, and far ones are told in years', async () => {
  const daysAgo = (days) => plusDays(today(), -days);
  await seedReceipt({ product: 'New', purchaseDate: today(), returnDays: 0 });
  await seedReceipt({ product: 'Shoes', purchaseDate: daysAgo(12) });
  await seedReceipt({
    product: 'Washer',
    purchaseDate: daysAgo(1085),
    items: [itemNamed('Dryer', { warrantyMonths: 36 })],
  });
  await launchApp();
  await screen.findByText('Warranty ends in 2 years');

  await toggle('Ending soon');
  await gone('New');
  expect(screen.getByRole('button', { name: /^Shoes.*Return ends in 2 d/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Washer.*Warranty ends in 1[01] d/ })).toBeOnTheScreen();
});

test('a receipt that is added while the archive shows is in view afterwards', async () => {
  await seedReceipt();
  await launchApp();
  await toggle('Archived');
  await screen.findByText('Nothing archived');
  await act(() => seedReceipt({ product: 'Kettle' }));
  expect(await screen.findByText('Kettle')).toBeOnTheScreen();
});

test('a long press offers to archive and to delete', async () => {
  await seedReceipt();
  await seedReceipt({ product: 'Kettle' });
  await launchApp();
  fireEvent(await screen.findByRole('button', { name: /^Toaster/ }), 'longPress');
  await press('Archive');
  await screen.findByText('Receipt archived');
  await gone('Toaster');

  fireEvent(screen.getByRole('button', { name: /^Kettle/ }), 'longPress');
  await press('Delete');
  await screen.findByText('Delete this receipt?');
  await press('Delete');
  await screen.findByText('All your receipts are archived');
});
