import { cleanupAsync } from '@testing-library/react-native/pure';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { readDb } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { launchApp, press } from '@/test/support/app';
import { mailOf } from '@/test/support/mails';
import { capture, holdings, inReview, save, textIn, type } from '@/test/support/review';
import { seedReceipt } from '@/test/support/seed';
import { slipLines } from '@/test/support/slips';
import { willPickDocuments } from '@/test/support/standIns/capture';
import { device } from '@/test/support/standIns/device';
import { engine, pdfShowing } from '@/test/support/standIns/reading';

const file = (name: string, text: string) => ({ name, bytes: pdfShowing(text) });
const slip = (number: number) => file(`slip-${number}.pdf`, slipLines(number).join('\n'));
const slips = (count: number) => Array.from({ length: count }, (_, index) => slip(index));
const undated = () =>
  file(
    'undated.pdf',
    slipLines(9)
      .filter((line) => !line.startsWith('Datum'))
      .join('\n'),
  );
const page1 = () =>
  file(
    '1.pdf',
    'Werkstatt Lind GmbH\nHafenweg 2, 24103 Kiel\nRechnung Nr. R-20417\nDatum 14.03.2025\nReifen  80,00\nÜbertrag  80,00\nSeite 1 von 2',
  );
const page2 = () => file('2.pdf', 'Übertrag  80,00\nMontage  20,00\nGesamtbetrag EUR  100,00\nSeite 2 von 2');

const LONG = { timeout: 20_000 };
const heading = (name: string) => screen.findByRole('heading', { name }, LONG);
const onList = () => heading('Receipts');
const savedAmounts = async () =>
  (await readDb((db) => db.select().from(receipts))).map(({ amount }) => amount).sort((a, b) => a - b);

async function pick(...files) {
  willPickDocuments(...files);
  await capture('Import PDF');
}

async function pressOnceRested(name: string | RegExp) {
  await screen.findByRole('button', { name, disabled: false });
  await press(name);
}

async function saveAndNext(position: string) {
  await heading(position);
  await pressOnceRested(/^Save( and next)?$/);
}

/** Lets the first files be read, and holds up the next until the returned function is called. */
function holdReadingAfter(count: number) {
  const seen = new Set();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  engine.beforePage = async (path) => (seen.add(path).size > count ? held : undefined);
  return () => act(async () => release());
}

test('15 receipts take 18 taps one by one', async () => {
  await launchApp();
  await pick(...slips(15));
  await press('Review each');
  for (let position = 1; position <= 15; position++) await saveAndNext(`${position} of 15`);
  await onList();
  expect(await holdings()).toEqual({ receipts: 15, drafts: 0, files: 15 });
  expect(await savedAmounts()).toEqual(slips(15).map((_, index) => 2400 + 110 * index));
}, 120_000);

test('one tap saves those with nothing marked, and a skipped one waits in the list', async () => {
  const body = [{ type: 'text/plain; charset=utf-8', content: slipLines(3).join('\n') }];
  await launchApp();
  await pick(
    slip(0),
    page1(),
    page2(),
    undated(),
    slip(1),
    { name: 'order.eml', bytes: mailOf(body) },
    { name: 'notes.bin', bytes: 'x' },
  );
  await heading('5 new receipts');
  expect(screen.getByText('notes.bin')).toBeOnTheScreen();
  await screen.findByRole('button', { name: /^Werkstatt Lind, €100.00.*2 pages/ });
  await press('OK');

  await press(/^Save \d ready/);
  await screen.findByText(/^\d saved · /);
  expect(await savedAmounts()).toEqual(expect.arrayContaining([2400, 2510]));
  expect(await savedAmounts()).not.toContain(3390);

  await press(/^Sport Kranich.*Check: .*Purchase date/);
  await heading('3 of 5');
  await press('Overview');
  await press('Back');
  await screen.findByRole('button', { name: /waiting, Not saved yet/ });
});

test('the first is reviewed while the rest are read, and a page that comes after its Save still joins it', async () => {
  const release = holdReadingAfter(1);
  await launchApp();
  await pick(slip(0), file('again.pdf', `${slipLines(0).join('\n')}\n`), slip(1));
  await press('Review each');
  await saveAndNext('1 of 3');
  await screen.findByText('Reading the next receipt');
  await release();
  await saveAndNext('2 of 2');
  await press(/Adds to a saved receipt/);
  await saveAndNext('1 of 2');
  await onList();
  expect(await holdings()).toEqual({ receipts: 2, drafts: 0, files: 3 });
  expect(await savedAmounts()).toEqual([2400, 2510]);
});

test('the pages of one invoice go straight to Review', async () => {
  await launchApp();
  await pick(page2(), page1());
  await inReview();
  await waitFor(() => expect(textIn('Amount')).toBe('100.00'));
  await save();
  expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 2 });
});

test('one tap joins two, one splits them again, and what was typed stays', async () => {
  await launchApp();
  await pick(...slips(3));
  await heading('3 new receipts');
  await press(/^Werkzeug Falkner/);
  await type('Notes', 'For the shed');
  await press('Overview');
  await press('Join receipts 1 and 2');
  await press(/^Elektro Grünwald, €49.10/);
  await screen.findByDisplayValue('For the shed');
  await press('Overview');

  await press('Split Elektro Grünwald before file 2');
  await screen.findByRole('button', { name: /^Werkzeug Falkner, €25.10/ });
  await screen.findByRole('button', { name: /^Elektro Grünwald, €24.00/ });
  expect(await holdings()).toEqual({ receipts: 0, drafts: 3, files: 3 });

  await press('Discard all');
  await press('Discard');
  await onList();
  expect(await holdings()).toEqual({ receipts: 0, drafts: 0, files: 0 });
});

test('duplicates are named and skipped one by one, and never saved unasked', async () => {
  await launchApp();
  await pick(slip(0), slip(1));
  await press('Save 2 ready');
  await onList();

  await pick(slip(0), slip(2), slip(1), { ...slip(2), name: 'twice.pdf' });
  await heading('3 new receipts');
  expect(screen.getByText('twice.pdf')).toBeOnTheScreen();
  await press('Save 1 ready');
  await press(/^Elektro Grünwald.*Already saved/);
  await screen.findByText(/Skip leaves it out/);
  await pressOnceRested('Skip');
  await screen.findByDisplayValue('Werkzeug Falkner');
  await press('Overview');
  await press('Skip');
  await waitFor(async () => expect(await holdings()).toEqual({ receipts: 3, drafts: 0, files: 3 }));
});

test('the queue survives the free limit and a restart', async () => {
  for (let count = 0; count < 18; count++) await seedReceipt();
  await launchApp();
  await pick(...slips(4));
  await press('Save 4 ready');
  await screen.findByText(/These wait here until you unlock/);
  expect(await holdings()).toMatchObject({ receipts: 20, drafts: 2 });

  await cleanupAsync();
  await launchApp();
  await press(/^2 receipts are waiting/);
  await press(/^Unlock/);
  await press(/^Buy/);
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull());
  await press('Back');
  await press('Save 2 ready');
  await onList();
  expect(await holdings()).toMatchObject({ receipts: 22, drafts: 0 });
});

test('a full disk stops the reading and says so, and the next launch goes on', async () => {
  const release = holdReadingAfter(1);
  await launchApp();
  await pick(...slips(3));
  await waitFor(async () => expect(await holdings()).toMatchObject({ drafts: 3 }));
  device.beforeStatement = (sql) => {
    if (sql.includes('into "drafts"')) throw new Error('database or disk is full');
  };
  await release();
  await screen.findByText(/out of storage/);

  device.beforeStatement = () => {};
  await cleanupAsync();
  await launchApp();
  await press(/^3 receipts are waiting/);
  await screen.findByRole('button', { name: 'Save 3 ready' });
});

test('a double tap on "Save and next" saves one', async () => {
  await launchApp();
  await pick(...slips(2));
  await press('Review each');
  await saveAndNext('1 of 2');
  await screen.findByDisplayValue('Werkzeug Falkner');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

describe('one file that the app has already', () => {
  test('"Already saved" can be cancelled', async () => {
    await launchApp();
    await pick(slip(0));
    await inReview();
    await save();
    await press('Back');
    await pick(slip(0));
    await screen.findByText('Already saved');
    await press('Cancel');
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
  });

  test('an unfinished draft that holds it is offered, and that draft refuses it a second time', async () => {
    await launchApp();
    await pick(slip(0));
    await type('Notes', 'Begun');
    await cleanupAsync();
    await launchApp('/capture');
    willPickDocuments(slip(0));
    await press(/^Import PDF/);
    await screen.findByText('Already added');
    await press('Open');
    await screen.findByDisplayValue('Begun');

    willPickDocuments(slip(0));
    await press(/^Add page/);
    await press(/^Import PDF/);
    await screen.findByText('This receipt already has this file.');
    expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 1 });
  });
});
