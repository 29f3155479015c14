import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

import { fixtureBytes, fixturePath } from '../support/fixtures';

const SLIP = { merchant: 'Elektro Grünwald', amount: '49.90', date: '2024-03-10' };

const folder = mkdtempSync(join(tmpdir(), 'receipts-read-'));
afterAll(() => rmSync(folder, { recursive: true }));

function scratch(name: string, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

/** Each printed line by its file's name or its id. Anything but JSON on stdout fails the test. */
function read(...values: string[]) {
  const { stdout } = spawnSync(process.execPath, [
    require.resolve('tsx/cli'),
    'scripts/read/main.ts',
    ...values,
  ]);
  const lines = String(stdout)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return Object.fromEntries(lines.map((line) => [line.id ?? basename(line.file), line]));
}

test('reads photos however they lie, a dark screenshot and a scan, with their accents', async () => {
  const photo = () => sharp(fixturePath('slip.jpg'));
  const photos = [
    scratch('upside-down.jpg', await photo().rotate(200).toBuffer()),
    scratch('tagged.jpg', await photo().rotate(270).withMetadata({ orientation: 6 }).toBuffer()),
    scratch('sideways.webp', await photo().rotate(90).webp().toBuffer()),
    scratch('small-and-faded.png', await photo().resize(600).linear(0.3, 150).png().toBuffer()),
    fixturePath('scanned-slip.pdf'),
  ];
  const dot = scratch('dot.png', await photo().resize(1, 1).png().toBuffer());
  const lines = read(...photos, dot, fixturePath('screenshot.png'));
  for (const path of photos) expect(lines[basename(path)]).toMatchObject(SLIP);
  expect(lines['dot.png']).toMatchObject({ merchant: null, amount: null });
  expect(lines['screenshot.png']).toMatchObject({
    merchant: 'Maison Lumière',
    product: 'Canapé Françoise',
    amount: '1234.50',
    currency: 'EUR',
    date: '2024-03-12',
  });
}, 240_000);

test('reads a sideways photo and a dark screenshot as phones do', async () => {
  const sideways = scratch('turned.jpg', await sharp(fixturePath('slip.jpg')).rotate(90).toBuffer());
  expect(read('--phone', sideways, fixturePath('screenshot.png'))).toMatchObject({
    'turned.jpg': SLIP,
    'screenshot.png': { amount: '1234.50', date: '2024-03-12' },
  });
}, 240_000);

test('knows files by their content, and goes on after those that it refuses', async () => {
  const long = await PDFDocument.create();
  for (let page = 0; page < 201; page++) long.addPage();
  const huge = fixtureBytes('screenshot.png');
  for (const at of [16, 20]) new DataView(huge.buffer).setUint32(at, 20_000);
  truncateSync(scratch('large.pdf', '%PDF-1.7'), 31 * 1024 * 1024);
  copyFileSync(fixturePath('two-invoices.pdf'), join(folder, 'misnamed.jpg'));
  const block = { text: 'Total 7,50 EUR', frame: { left: 0, top: 0, width: 140, height: 10 } };

  const lines = read(
    fixturePath('locked.pdf'),
    scratch('words.pdf', 'Not a PDF'),
    scratch('empty.jpg', ''),
    scratch('long.pdf', await long.save()),
    scratch('huge.png', huge),
    scratch('broken.json', '{'),
    scratch('slip.TXT', '\ufeffSUMME EUR 5,00\r\n'),
    scratch('pages.json', JSON.stringify([{ text: block.text, blocks: [block] }])),
    ...['large.pdf', 'missing.jpg', 'misnamed.jpg'].map((name) => join(folder, name)),
  );
  expect(lines).toMatchObject({
    'locked.pdf': { error: 'pdf-cannot-open' },
    'words.pdf': { error: 'pdf-cannot-open' },
    'empty.jpg': { error: 'unsupported' },
    'long.pdf': { error: 'too-large' },
    'huge.png': { error: 'too-large' },
    'large.pdf': { error: 'too-large' },
    'broken.json': { error: 'unreadable' },
    'missing.jpg': { error: 'unreadable' },
    'slip.TXT': { amount: '5.00' },
    'pages.json': { amount: '7.50' },
    'misnamed.jpg': { amount: '42.50', invoiceCount: 2, subTotals: ['12.50', '30.00'] },
  });
});

test('finds the link and its shop in shared texts', () => {
  const shares = [
    { id: 'order', shared: 'My order: https://www.ikea.com/de/de/purchases/1' },
    { id: 'none', shared: 'javascript:alert(1)' },
  ];
  expect(
    read('--links', scratch('links.jsonl', shares.map((share) => JSON.stringify(share)).join('\n\n'))),
  ).toEqual({
    order: { id: 'order', url: 'https://www.ikea.com/de/de/purchases/1', merchant: 'IKEA' },
    none: { id: 'none', url: null, merchant: null },
  });
});

test('explains each field by its candidates, their signs and a probability', () => {
  const file = scratch('why.txt', 'Laden Nord\nLampe 19,00\nKabel 4,50\nSumme 23,50');
  const { stdout } = spawnSync(process.execPath, [
    require.resolve('tsx/cli'),
    'scripts/read/main.ts',
    '--why',
    file,
  ]);

  expect(String(stdout)).toMatch(/amount: right with \d+\.\d%.*\n +\d+\.\d% {2}2350 .*sumOfItems \+\d/);
  expect(String(stdout)).toMatch(/\n +\d+\.\d% {2}1900 /);
});
