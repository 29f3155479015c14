import { writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { Failure } from '@/src/utils/failure';
import { fixtureBytes } from '@/test/support/fixtures';
import { engine, pdfShowing } from '@/test/support/standIns/reading';

import { pdfHost } from '@/src/infrastructure/pdf/pdfHost';
import { countPdfPages, pdfPageImageUri } from '@/src/infrastructure/pdf/pdfDocuments';
import { textReader } from './textReader';

async function stored(name: string, pageCount = 1) {
  const kind = name.endsWith('.pdf') ? 'pdf' : 'image';
  const type = kind === 'pdf' ? 'application/pdf' : 'image/jpeg';
  return { kind, pageCount, localPath: await writeAttachmentFile(fixtureBytes(name), type) } as const;
}

afterEach(() => jest.restoreAllMocks());

test('counts progress over the pages of all files', async () => {
  const onProgress = jest.fn();
  await textReader.read([await stored('two-invoices.pdf', 2), await stored('slip.jpg')], { onProgress });
  expect(onProgress.mock.calls.join(' ')).toBe('1,3 2,3 3,3');
});

test('reads only the new page when one is added', async () => {
  const [slip, screenshot] = [await stored('slip.jpg'), await stored('screenshot.png')];
  await textReader.read([slip]);
  engine.beforePage = jest.fn();
  const { pages } = await textReader.read([screenshot, slip]);
  expect(engine.beforePage.mock.calls).toEqual([[screenshot.localPath]]);
  expect(pages[1].text).toContain('Grünwald');
});

test('gives no fields when the engine fails, and tries again the next time', async () => {
  const slip = await stored('slip.jpg');
  engine.beforePage = jest.fn().mockRejectedValueOnce(new Error('Text recognition failed'));
  expect((await textReader.read([slip])).fields).toEqual({});
  expect((await textReader.read([slip])).fields.amount.value).toBe(4990);
});

test('stops at the next page when it is cancelled', async () => {
  const controller = new AbortController();
  engine.beforePage = jest.fn(async () => controller.abort());
  const reading = textReader.read([await stored('two-invoices.pdf', 2)], { signal: controller.signal });
  await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  expect(engine.beforePage).toHaveBeenCalledTimes(1);
});

describe('page images', () => {
  test('opens a file once for pages that are asked for together, and draws each page once', async () => {
    const { localPath } = await stored('two-invoices.pdf');
    expect(await countPdfPages(localPath)).toBe(2);
    const open = jest.spyOn(pdfHost, 'open');
    const uris = await Promise.all([0, 1, 0].map((page) => pdfPageImageUri(localPath, page, 240)));
    expect(new Set(uris).size).toBe(2);
    expect(await pdfPageImageUri(localPath, 1, 240)).toBe(uris[1]);
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('discards the oldest images when the cache is full', async () => {
    const localPath = await writeAttachmentFile(pdfShowing('a', 'b', 'c'), 'application/pdf');
    const discarded = [];
    let drawn = 0;
    jest.spyOn(pdfHost, 'keep').mockImplementation(async () => {
      const uri = `page-${drawn++}`;
      return { uri, bytes: 20_000_000, discard: () => discarded.push(uri) };
    });
    for (const page of [0, 1, 2]) await pdfPageImageUri(localPath, page, 2200);
    expect(discarded).toEqual(['page-0']);
  });
});

describe('pages that stay unread', () => {
  const threePages = async () => ({
    kind: 'pdf' as const,
    pageCount: 3,
    localPath: await writeAttachmentFile(
      pdfShowing('Velo Kranich\nSumme 80,00 €', 'Seite 2', 'Seite 3'),
      'application/pdf',
    ),
  });
  const onSecondPage = (happen) => jest.fn().mockResolvedValueOnce(undefined).mockImplementationOnce(happen);

  test.each([
    [new Error('Bad page'), 'page'],
    [new Failure('reader-unavailable'), 'engine'],
  ])('%s is named, marks the amount and is all that is read again', async (fault, cause) => {
    const pdf = await threePages();
    engine.beforePage = onSecondPage(() => Promise.reject(fault));
    const first = await textReader.read([pdf]);
    expect(first.unread).toEqual([{ page: 1, cause }]);
    expect(first.invoices[0].fields.amount).toMatchObject({ value: 8000, doubtful: true });

    engine.beforePage = jest.fn();
    const second = await textReader.read([pdf]);
    expect([second.unread, second.pages[1].text]).toEqual([[], 'Seite 2']);
    expect(engine.beforePage).toHaveBeenCalledTimes(1);
  });

  test('a reading that is stopped gives the pages read so far', async () => {
    const stopping = new AbortController();
    engine.beforePage = onSecondPage(async () => stopping.abort());
    const { unread, fields } = await textReader.read([await threePages(), await stored('slip.jpg')], {
      stop: stopping.signal,
    });
    expect(unread).toEqual([2, 3].map((page) => ({ page, cause: 'stopped' })));
    expect(fields.amount).toMatchObject({ value: 8000, doubtful: true });
  });

  test('a reading that was cancelled goes on where it was', async () => {
    const [pdf, cancelling, onProgress] = [await threePages(), new AbortController(), jest.fn()];
    engine.beforePage = onSecondPage(async () => cancelling.abort());
    await expect(textReader.read([pdf], { signal: cancelling.signal })).rejects.toThrow('cancelled');
    await textReader.read([pdf], { onProgress });
    expect(onProgress.mock.calls).toEqual([[3, 3]]);
  });
});
