import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { fixtureBytes, fixturePath } from '@/test/support/fixtures';

import {
  button,
  chooseFiles,
  field,
  importFile,
  saveReview,
  storedBytes,
  storedFiles,
  waitForReview,
} from './support/capture';
import { expect, test } from './support/test';

const MB = 1024 * 1024;
const named = (name, bytes) => ({ name, mimeType: '', buffer: Buffer.from(bytes) });
const plain = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' }, limitInputPixels: false });

/** The invoice, followed by pages of terms and by ballast that no reader looks at. */
async function invoiceWith({ pages = 1, ballast = 0 }) {
  const document = await PDFDocument.load(fixtureBytes('invoice.pdf'));
  const terms = 'These general terms and conditions apply to every sale that we make to our customers.\n';
  for (let page = 1; page < pages; page++)
    document.addPage().drawText(terms.repeat(8), { x: 50, y: 700, size: 10 });
  document.context.register(document.context.stream(new Uint8Array(ballast)));
  return named('invoice.pdf', await document.save());
}

async function handOver(page, type, name) {
  await page.evaluate(
    ([eventType, fileName, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], fileName));
      const options = { dataTransfer: data, clipboardData: data, bubbles: true, cancelable: true };
      document.body.dispatchEvent(
        new (eventType === 'drop' ? DragEvent : ClipboardEvent)(eventType, options),
      );
    },
    [type, name, [...fixtureBytes(name)]],
  );
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add receipt').waitFor();
});

test('each file that cannot be taken is refused with its cause, and leaves nothing', async ({ page }) => {
  const CANNOT_OPEN = "This PDF can't be opened";
  const UNSUPPORTED = /not a PDF, an image or an email/;
  const refusals = [
    ['Import PDF', await invoiceWith({ ballast: 31 * MB }), /larger than 30 MB/],
    ['Import PDF', named('empty.pdf', ''), CANNOT_OPEN],
    ['Import PDF', await invoiceWith({ pages: 201 }), /200 pages at most/],
    ['Import PDF', named('letter.pdf', 'Dear customer'), CANNOT_OPEN],
    ['Choose photo', named('empty.jpg', ''), UNSUPPORTED],
    ['Import PDF', fixturePath('locked.pdf'), CANNOT_OPEN],
    ['Choose photo', named('huge.png', await plain(12_000, 10_001).png().toBuffer()), /120 megapixels/],
    ['Choose photo', named('cut.png', fixtureBytes('screenshot.png').subarray(0, 40)), UNSUPPORTED],
  ];
  await button(page, 'Add receipt').click();
  for (const [route, file, message] of refusals) {
    await chooseFiles(page, route, file);
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  expect(await storedFiles(page)).toEqual([]);
});

for (const [name, content] of [
  ['29 MB', { ballast: 29 * MB }],
  ['200 pages', { pages: 200 }],
]) {
  test(`a PDF of ${name} is read and saved`, async ({ page }) => {
    await button(page, 'Add receipt').click();
    await chooseFiles(page, 'Import PDF', await invoiceWith(content));
    await waitForReview(page);
    await expect(field(page, 'Amount')).toHaveValue('138.00');
    await saveReview(page);
    expect(await storedFiles(page)).toHaveLength(1);
  });
}

test('a photo is stored upright, at full size and without its location, and can be turned', async ({
  page,
}) => {
  const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 20/1 0/1' } };
  const sideways = await plain(300, 200)
    .withMetadata({ orientation: 6 })
    .withExifMerge(location)
    .jpeg()
    .toBuffer();
  const stored = async () => {
    const { width, height, exif } = await sharp(
      await storedBytes(page, (await storedFiles(page))[0]),
    ).metadata();
    return [width, height, exif];
  };
  await button(page, 'Add receipt').click();
  await chooseFiles(page, 'Choose photo', named('photo.jpg', sideways));
  await expect(page.getByText("Couldn't read this, please fill in")).toBeVisible({ timeout: 120_000 });
  expect(await stored()).toEqual([200, 300, undefined]);

  await button(page, 'Edit pages').click();
  await button(page, 'Rotate: Page 1').click();
  await button(page, 'Done').click();
  expect(await stored()).toEqual([300, 200, undefined]);
});

test('WebP and GIF are taken whatever their names say, and one tap joins them', async ({ page }) => {
  await button(page, 'Add receipt').click();
  await chooseFiles(page, 'Choose photo', [
    named('no-extension', await sharp(fixturePath('screenshot.png')).webp().toBuffer()),
    named('blank.jpg', await plain(50, 50).gif().toBuffer()),
  ]);
  await button(page, 'Join receipts 1 and 2').click({ timeout: 120_000 });
  await expect(page.getByRole('heading', { name: '1 new receipt' })).toBeVisible();
  await button(page, 'Review each').click();
  await waitForReview(page);
  await expect(button(page, /^Page \d+ of/)).toHaveCount(2);
  await expect(field(page, 'Amount')).toHaveValue('1234.50');
});

test('a cancelled file dialog leaves the sheet as it was', async ({ page }) => {
  await button(page, 'Add receipt').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose photo/).click();
  await (await chooser).element().dispatchEvent('cancel');
  await chooseFiles(page, 'Import PDF', fixturePath('invoice.pdf'));
  await waitForReview(page);
  expect(await storedFiles(page)).toHaveLength(1);
});

test('a dropped file begins a receipt, and one pasted into Review joins it', async ({ page }) => {
  await handOver(page, 'drop', 'invoice.pdf');
  await waitForReview(page);
  await handOver(page, 'paste', 'two-invoices.pdf');
  await expect(button(page, /^Page \d+ of/)).toHaveCount(3);
});

test('the same file again is "Already saved", and Open leads to its receipt', async ({ page }) => {
  await importFile(page, fixturePath('invoice.pdf'));
  const id = await saveReview(page);
  await button(page, 'Back').click();
  await handOver(page, 'drop', 'invoice.pdf');
  await expect(page.getByRole('heading', { name: 'Already saved' })).toBeVisible();
  await button(page, 'Open').click();
  await expect(page).toHaveURL(new RegExp(id));
  expect(await storedFiles(page)).toHaveLength(1);
});
