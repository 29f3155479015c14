import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PDFDocument, PDFName, PDFString, StandardFonts } from '@cantoo/pdf-lib';

import { mailOf } from '../support/mails';

const FOOTER = Array(5).fill('Die Ware bleibt bis zur vollen Bezahlung unser Eigentum.');
const LINES = [
  'Tischlerei Amsel',
  'Datum: 09.04.2024',
  'Hocker Eiche   84,00 EUR',
  'Gesamtbetrag   84,00 EUR',
];

/** `write` sets one line, and may do so as oddly as it likes. */
async function invoice(write = ({ page }, line, y) => page.drawText(line, { x: 50, y, size: 12 })) {
  const pdf = await PDFDocument.create();
  const [page, font] = [pdf.addPage(), await pdf.embedFont(StandardFonts.Helvetica)];
  LINES.forEach((line, row) => write({ pdf, page, font }, line, 760 - 30 * row));
  FOOTER.forEach((line, row) => page.drawText(line, { x: 50, y: 300 - 14 * row, size: 10 }));
  return pdf.save();
}

const letterByLetter = (spacing, shifts) =>
  function write({ page, font }, line, y) {
    let x = 50;
    for (const letter of line) {
      for (const shift of shifts) page.drawText(letter, { x: x + shift, y, size: 12 });
      x += font.widthOfTextAtSize(letter, 12) + spacing;
    }
  };

function inField({ pdf, page }, line, y) {
  const field = pdf.getForm().createTextField(`line ${y}`);
  field.setText(line);
  field.addToPage(page, { x: 50, y, width: 300, height: 16 });
}

function inNote({ pdf, page }, line, y) {
  const note = {
    Type: 'Annot',
    Subtype: 'FreeText',
    Rect: [50, y, 350, y + 16],
    Contents: PDFString.of(line),
  };
  page.node.addAnnot(pdf.context.register(pdf.context.obj(note)));
}

async function portfolio() {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Open this portfolio in another viewer.');
  await pdf.attach(await invoice(), 'invoice.pdf');
  await pdf.attach(new TextEncoder().encode('%PDF-1.7 broken'), 'broken.pdf');
  pdf.catalog.set(PDFName.of('Collection'), pdf.context.obj({ Type: 'Collection' }));
  return pdf.save();
}

const KINDS = {
  'form fields': () => invoice(inField),
  notes: () => invoice(inNote),
  'doubled letters': () => invoice(letterByLetter(0, [0, 0.4])),
  'letters a little apart': () => invoice(letterByLetter(3, [0])),
  'letters far apart': () => invoice(letterByLetter(9, [0])),
  portfolio,
  'a mail with a wrong extension': async () =>
    mailOf([
      { type: 'text/plain', content: 'Gesamtbetrag   99,00 EUR' },
      { type: 'application/pdf', name: 'invoice.pdf', content: await invoice() },
    ]),
};

const folder = mkdtempSync(join(tmpdir(), 'pdf-kinds-'));
const pathOf = (kind) => join(folder, `${kind}.pdf`);
let reports;

beforeAll(async () => {
  for (const [kind, make] of Object.entries(KINDS)) writeFileSync(pathOf(kind), await make());
  const command = ['tsx', 'scripts/read/main.ts', ...Object.keys(KINDS).map(pathOf)];
  reports = execFileSync('npx', command, { encoding: 'utf8' })
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
});

afterAll(() => rmSync(folder, { recursive: true }));

test.each(Object.keys(KINDS))('reads an invoice made of %s', (kind) => {
  expect(reports.find(({ file }) => file === pathOf(kind))).toMatchObject({
    merchant: 'Tischlerei Amsel',
    date: '2024-04-09',
    amount: '84.00',
  });
});
