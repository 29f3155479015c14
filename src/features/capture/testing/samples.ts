import sharp from 'sharp';

import { textReader } from '@/src/features/reading/data/textReader';
import { pdfShowing } from '@/test/support/standIns/reading';

import { found, invoice, readingOf } from '../domain/testing/drafts';

/** A small image, which differs from those of another `shade`. */
export const picture = (shade = 0) =>
  sharp({ create: { width: 30, height: 20, channels: 3, background: { r: shade * 20, g: 0, b: 0 } } });

export const photo = async (shade = 0) => ({
  name: `photo-${shade}.jpg`,
  bytes: await picture(shade).jpeg().toBuffer(),
});

export const pdf = (pageCount: number) => ({
  name: 'invoice.pdf',
  bytes: pdfShowing(...Array(pageCount).fill('Invoice')),
});

export const SLIP = { merchant: found('Elektro Lindner'), amount: found(4990), date: found('2024-03-12') };

/** From here on, the reader gives this result for any pages. */
export const readerGives = (result) => jest.spyOn(textReader, 'read').mockReset().mockResolvedValue(result);

/** From here on, the reader finds one invoice with these fields on any pages. */
export const readerFinds = (fields = SLIP, rest = {}) => readerGives(readingOf(invoice(fields, rest)));
