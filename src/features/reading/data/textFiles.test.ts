import { waitFor } from '@testing-library/react-native';

import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { mailOf } from '@/test/support/mails';
import { pdfShowing } from '@/test/support/standIns/reading';

import { pageCountOf } from '../domain/mail/textFile';
import { openTextFile } from './textFiles';
import { textReader } from './textReader';

async function read(bytes, mimeType = 'message/rfc822') {
  const localPath = await writeAttachmentFile(bytes, mimeType);
  const pageCount = pageCountOf(await openTextFile(localPath));
  return textReader.read([{ kind: 'text', localPath, pageCount }]);
}

const body = (content) => ({ type: 'text/plain; charset=utf-8', content });
const pdf = (name, ...pages) => ({ type: 'application/octet-stream', name, content: pdfShowing(...pages) });
const ORDER = 'Bestellnummer: VK-20417\nHelm Aero   80,00 €\nGesamtbetrag   80,00 €';
const INVOICE =
  'Velo Kranich GmbH\nRechnungsnummer: R-881\nDatum: 14.03.2024\nHelm Aero   79,00 €\nGesamtbetrag   79,00 €';

test('reads shared text, and a long line whole although it is shown wrapped', async () => {
  const line = 'Danke für Ihren Einkauf bei uns, Ihre Bestellung vom 12. März 2024 ist unterwegs.';
  const { fields, text } = await read(new TextEncoder().encode(`${line}\n${ORDER}`), 'text/plain');
  expect([fields.date.value, fields.amount.value]).toEqual(['2024-03-12', 8000]);
  expect(text.split('\n')[0]).toBe(line);
  expect(fields.amount.place.frame.top).toBeCloseTo(5 / 26);
});

test('takes an attached invoice before the body, which only fills its gaps', async () => {
  const result = await read(
    mailOf([body(ORDER), pdf('AGB.pdf', 'Summe 500,00 €'), pdf('R-881.pdf', INVOICE)]),
  );
  const { amount, date } = result.fields;
  expect([amount.value, amount.place.page, date.value]).toEqual([7900, 0, '2024-03-14']);
  expect([result.invoiceCount, result.pages.length]).toEqual([1, 2]);
  expect(result.text).toContain('VK-20417');
});

test('reads the body where the attachments are no invoice or do not open', async () => {
  const locked = { type: 'application/pdf', name: 'locked.pdf', content: '%PDF-1.7 locked' };
  const result = await read(mailOf([body(ORDER), locked, pdf('Anleitung.pdf', 'Helm richtig aufsetzen')]));
  expect([result.fields.amount.value, result.fields.amount.place.page, result.unread]).toEqual([8000, 1, []]);
});

test('finds the invoice of a mail that was forwarded as an attachment', async () => {
  const inner = {
    type: 'message/rfc822',
    name: 'order.eml',
    content: mailOf([body(ORDER), pdf('R.pdf', INVOICE)]),
  };
  expect((await read(mailOf([body('Für die Ablage'), inner]))).fields.amount.value).toBe(7900);
});

test('removes the copy of an attached invoice together with its mail', async () => {
  const localPath = await writeAttachmentFile(mailOf([pdf('R.pdf', INVOICE)]), 'message/rfc822');
  const [copy] = (await openTextFile(localPath)).enclosed;
  expect(await documentFiles.exists(copy.localPath)).toBe(true);
  await removeAttachmentFiles([localPath]);
  await waitFor(async () => expect(await documentFiles.exists(copy.localPath)).toBe(false));
});
