import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { launchApp, press } from '@/test/support/app';
import { capture, holdings, inReview, save, textIn } from '@/test/support/review';
import { seedReceipt } from '@/test/support/seed';
import * as phone from '@/test/support/standIns/capture';
import { device } from '@/test/support/standIns/device';

import { pdf, photo, readerFinds } from '../testing/samples';

const NOTHING = { receipts: 0, drafts: 0, files: 0 };
const UNEXPECTED = 'Something went wrong. Please try again.';
const pageButtons = () => screen.getAllByRole('button', { name: /^Page \d+ of/ });

let first, second, invoice, read;
beforeAll(async () => {
  jest.useRealTimers();
  [first, second, invoice] = [await photo(1), await photo(2), pdf(3)];
});
beforeEach(() => {
  read = readerFinds();
});
afterEach(() => jest.restoreAllMocks());

describe('Camera photo', () => {
  test('a receipt is saved in four taps, with a haptic shutter', async () => {
    await launchApp();
    phone.willShoot(first);
    await capture('Camera photo');
    await press('Take photo');
    await inReview();
    await save();

    expect(screen.getByText('€49.90')).toBeOnTheScreen();
    expect(phone.haptics.impactAsync).toHaveBeenCalledTimes(1);
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
  });

  test('the torch switches, and closing leaves no trace', async () => {
    const app = await launchApp();
    await capture('Camera photo');
    const torch = await screen.findByRole('switch', { name: 'Torch' });
    await act(async () => fireEvent.press(torch));
    expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);

    await press('Close');
    expect(app.getPathname()).toBe('/');
    expect(await holdings()).toEqual(NOTHING);
  });

  test('a failed shot says so, and the next one counts', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp();
    phone.camera.takePictureAsync.mockRejectedValueOnce(new Error('Image could not be captured'));
    phone.willShoot(first);
    await capture('Camera photo');
    await press('Take photo');
    await screen.findByText(UNEXPECTED);
    await press('Take photo');
    await inReview();
    expect(screen.getByRole('button', { name: 'Enlarge page 1' })).toBeOnTheScreen();
  });

  test('a camera that does not start is explained', async () => {
    phone.camera.broken = true;
    await launchApp();
    await capture('Camera photo');
    expect(await screen.findByText("The camera can't be started")).toBeOnTheScreen();
  });
});

test.each([
  ['Camera photo', 'Choose photo', () => phone.willPickPhotos(first)],
  ['Scan document', 'Import PDF', () => phone.willPickDocuments(invoice)],
])('%s without permission offers the settings, and %s still works', async (route, other, prepare) => {
  phone.camera.granted = false;
  jest.spyOn(Linking, 'openSettings').mockClear();
  await launchApp();
  await capture(route);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(phone.scanner.scanDocument).not.toHaveBeenCalled();

  prepare();
  await press(new RegExp(`^${other}`));
  await inReview();
  expect(textIn('Merchant')).toBe('Elektro Lindner');
});

describe('Scan document', () => {
  test("the scanner's pages are read as one receipt, and its own copies go", async () => {
    await launchApp();
    phone.willScan(first, second);
    await capture('Scan document');
    await inReview();
    expect(read.mock.calls.map(([pages]) => pages.length)).toEqual([2]);
    expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 2 });
  });

  test('without the scanner, the camera takes several shots and counts them', async () => {
    await launchApp();
    phone.scanner.scanDocument.mockRejectedValueOnce(new Error('Google Play services is missing'));
    await capture('Scan document');
    for (const count of ['1 page', '2 pages']) {
      phone.willShoot(first);
      await press('Take photo');
      await screen.findByRole('heading', { name: count });
    }
    await press('Done');
    await inReview();
    expect(pageButtons()).toHaveLength(2);
  });

  test('pages that met a full disk are offered at the next start', async () => {
    const app = await launchApp();
    phone.willScan(first, second);
    device.beforeFileWrite = () => {
      throw new Error('ENOSPC');
    };
    await capture('Scan document');
    await screen.findByText(/out of storage/);

    device.beforeFileWrite = () => {};
    app.unmount();
    await launchApp();
    await waitFor(async () => expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 2 }));
    await press('Continue New receipt');
    await inReview();
    expect(pageButtons()).toHaveLength(2);
  });
});

describe('Choose photo', () => {
  test('of several photos added to a receipt, a bad one costs no other', async () => {
    await launchApp();
    phone.willPickPhotos(first);
    await capture('Choose photo');
    phone.willPickPhotos({ name: 'notes.jpg', bytes: 'no image' }, second);
    await press(/^Add page/);
    await press(/^Choose photo/);
    await screen.findByText(/notes.jpg\s+This file is not a PDF, an image or an email/);
    await press('OK');
    await inReview();
    expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 2 });
  });

  test('photos picked while Android had closed the app are offered at the next start', async () => {
    phone.imagePicker.getPendingResultAsync.mockResolvedValueOnce(phone.pickedPhotos(first));
    await launchApp();
    await press('Continue New receipt');
    await inReview();
    expect(textIn('Amount')).toBe('49.90');
  });
});

describe('Import PDF', () => {
  test('all pages are attached', async () => {
    await launchApp();
    phone.willPickDocuments(invoice);
    await capture('Import PDF');
    await inReview();
    expect(pageButtons()).toHaveLength(3);
  });

  test('a broken one is refused and leaves no trace', async () => {
    await launchApp();
    phone.willPickDocuments({ name: 'cut.pdf', bytes: '%PDF-1.7\n1 0 obj' });
    await capture('Import PDF');
    await screen.findByText("This PDF can't be opened");
    expect(await holdings()).toEqual(NOTHING);
  });

  test('the same file again can be opened or saved anyway', async () => {
    const app = await launchApp();
    const importAgain = async () => {
      await press('Back');
      phone.willPickDocuments(invoice);
      await capture('Import PDF');
      await screen.findByText('Already saved');
    };
    phone.willPickDocuments(invoice);
    await capture('Import PDF');
    await save();
    const { id } = app.getSearchParams();

    await importAgain();
    await press('Open');
    await waitFor(() => expect(app.getSearchParams()).toEqual({ id }));
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });

    await importAgain();
    await press('Save anyway');
    await save();
    expect(await holdings()).toEqual({ receipts: 2, drafts: 0, files: 2 });
  });
});

const SYSTEM_SCREENS = [
  ['Scan document', phone.scanner.scanDocument],
  ['Choose photo', phone.imagePicker.launchImageLibraryAsync],
  ['Import PDF', phone.documentPicker.getDocumentAsync],
];

test.each(SYSTEM_SCREENS)('cancelling %s leaves no trace', async (route, systemScreen) => {
  const app = await launchApp();
  await capture(route);
  expect(systemScreen).toHaveBeenCalledTimes(1);
  expect(await holdings()).toEqual(NOTHING);
  expect(app.getPathname()).toBe('/capture');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each(SYSTEM_SCREENS)(
  '%s says when the system fails for lack of storage',
  async (route, systemScreen) => {
    await launchApp();
    systemScreen.mockRejectedValueOnce(new Error('No space left on device'));
    await capture(route);
    await screen.findByText(/out of storage/);
    expect(await holdings()).toEqual(NOTHING);
  },
);

test('at the free limit, + opens Unlock', async () => {
  for (let count = 0; count < 20; count++) await seedReceipt();
  const app = await launchApp();
  await press('Add receipt');
  await waitFor(() => expect(app.getPathname()).toBe('/unlock'));
});
