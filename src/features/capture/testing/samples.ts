import sharp from 'sharp';

import { textReader } from '@/src/features/reading/data/textReader';
import { pdfShowing } from '@/test/support/standIns/reading';

import { found, reading } from '../domain/testing/drafts';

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

/** From here on, the reader finds these fields on any pages. */
export function readerFinds(fields = SLIP, rest = {}) {
  return jest.spyOn(textReader, 'read').mockReset().mockResolvedValue(reading(fields, rest));
}
