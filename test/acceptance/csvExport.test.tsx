import { parse } from 'csv-parse/sync';
import { screen, waitFor } from 'expo-router/testing-library';

import { DEFAULT_CATEGORIES } from '@/src/features/categories/domain/category';
import { deleteReceipt, setArchived } from '@/src/features/receipts/data/receiptChanges';
import { launchApp, press } from '@/test/support/app';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';
import { shareAsync, sharedFiles } from '@/test/support/standIns/sharing';
import { pickMoment } from '@/test/support/systemPicker';

async function createCsv() {
  await press('Create CSV');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const [file] = sharedFiles;
  return { ...file, rows: parse(file.content, { bom: true, columns: true }) };
}

async function chooseDate(field, day) {
  await press(new RegExp(`^${field},`));
  await pickMoment(new Date(`${day}T12:00`));
}

test('acceptance check 10: three receipts give a header and three rows, correctly quoted', async () => {
  const id = await seedReceipt({
    merchantId: await seedMerchant('Müller, Meier & Co.'),
    categoryId: Object.keys(DEFAULT_CATEGORIES)[0],
    orderNumber: 'A-1',
    mfrWarrantyMonths: 36,
  });
  await setArchived(await seedReceipt({ amount: 123450, purchaseDate: '2024-04-01' }), true);
  await seedReceipt({ amount: null, purchaseDate: '2024-05-01' });
  await deleteReceipt(await seedReceipt());
  await launchApp('/export');
  await screen.findByText('3 receipts');

  const { rows, content, mimeType } = await createCsv();
  expect(mimeType).toBe('text/csv');
  expect(String(content)).toContain(',"Müller, Meier & Co.","Toaster","49.90",');
  expect(rows).toEqual([
    {
      id,
      date: '2024-03-10',
      merchant: 'Müller, Meier & Co.',
      product: 'Toaster',
      amount: '49.90',
      currency: 'EUR',
      category: 'Electronics',
      orderNumber: 'A-1',
      returnEnd: '2024-03-24',
      warrantyEnd: '2027-03-10',
      archived: 'false',
    },
    expect.objectContaining({ amount: '1234.50', archived: 'true' }),
    expect.objectContaining({ amount: '', merchant: '', category: '' }),
  ]);
});

test('a date range includes both its days, and must not run backwards', async () => {
  for (const purchaseDate of ['2024-02-29', '2024-03-01', '2024-03-31', '2024-04-01']) {
    await seedReceipt({ purchaseDate });
  }
  await launchApp('/export');
  await chooseDate('From', '2024-03-01');
  await chooseDate('To', '2024-02-01');
  await screen.findByText('This date is before the first one.');
  expect(screen.getByRole('button', { name: 'Create CSV' })).toBeDisabled();

  await chooseDate('To', '2024-03-31');
  await screen.findByText('2 receipts');
  const { rows, name } = await createCsv();
  expect(rows.map((row) => row.date)).toEqual(['2024-03-01', '2024-03-31']);
  expect(name).toBe('Receipts 2024-03-01 - 2024-03-31.csv');
});

test('with no receipts the screen says that there is nothing to export', async () => {
  await launchApp('/export');
  await screen.findByText('No receipts to export yet');
  expect(screen.getByRole('button', { name: 'Create CSV' })).toBeDisabled();
});

test('a full disk is named', async () => {
  await seedReceipt();
  await launchApp('/export');
  device.beforeFileWrite = () => {
    throw new Error('ENOSPC');
  };
  await press('Create CSV');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
});

test('a share sheet that never answers does not block the next export', async () => {
  await seedReceipt();
  await launchApp('/export');
  shareAsync.mockImplementationOnce(() => new Promise(() => {}));
  await press('Create CSV');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create CSV' })).toBeEnabled(), {
    timeout: 5000,
  });
  expect((await createCsv()).rows).toHaveLength(1);
});
