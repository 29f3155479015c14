import sharp from 'sharp';

import { fileKindOf, isBareImage } from './fileKind';

const picture = () => sharp({ create: { width: 30, height: 20, channels: 3, background: 'white' } });
const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 20/1 0/1' } };

test.each(['jpeg', 'png', 'webp', 'gif'])('%s is told by its content, whatever its name', async (format) => {
  expect(fileKindOf(await picture().toFormat(format).toBuffer(), 'scan.pdf')).toBe(format);
});

test('a PDF may have a line before its header', () => {
  expect(fileKindOf(Buffer.from('\r\n%PDF-1.7'), 'photo.jpg')).toBe('pdf');
});

test.each([
  'From: shop@velo.example\r\nSubject: Order\r\n\r\n%PDF-1.7 is attached',
  'From shop@velo.example Tue Mar 12 09:00:00 2024\nReceived: by mail\n\tid 1\nFrom: shop@velo.example\n\nHello',
  '\ufeffFrom: shop@velo.example\nDate: 12 Mar 2024\n\nHello',
])('a mail is told by its headers, whatever its name: %j', (mail) => {
  expect(fileKindOf(Buffer.from(mail), 'order.pdf')).toBe('mail');
});

test.each([
  ['Note: milk\n\nFrom: the shop\nDate: today', 'order.eml', 'unsupported'],
  ['', 'empty.pdf', 'pdf-cannot-open'],
  ['Dear customer', 'Invoice.PDF', 'pdf-cannot-open'],
  ['', 'empty.jpg', 'unsupported'],
  ['<svg xmlns="http://www.w3.org/2000/svg"/>', 'logo.svg', 'unsupported'],
])('%j named %s is refused', (content, name, code) => {
  expect(() => fileKindOf(Buffer.from(content), name)).toThrow(code);
});

test('the pixel limit is checked from the header', async () => {
  const png = await picture().png().toBuffer();
  png.writeUInt32BE(12_000, 16);
  png.writeUInt32BE(10_000, 20);
  expect(fileKindOf(png)).toBe('png');
  png.writeUInt32BE(10_001, 20);
  expect(() => fileKindOf(png)).toThrow('too-many-pixels');
});

test.each(['jpeg', 'png'])(
  'a %s is bare only without metadata and without anything after its end',
  async (format) => {
    const bare = await picture().toFormat(format).toBuffer();
    expect(isBareImage(bare, format)).toBe(true);
    expect(isBareImage(await picture().withExif(location).toFormat(format).toBuffer(), format)).toBe(false);
    expect(isBareImage(Buffer.concat([bare, Buffer.from('a video')]), format)).toBe(false);
    expect(isBareImage(bare.subarray(0, -5), format)).toBe(false);
  },
);
