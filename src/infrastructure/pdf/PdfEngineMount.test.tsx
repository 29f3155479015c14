import { randomBytes } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';

import { writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';

import { pdfView } from './pdfView';
import { PdfEngineMount } from './PdfEngineMount';

const { pdfHost } = jest.requireActual('./pdfHost');

const mounted = () => screen.UNSAFE_queryByType('PdfEngineView');

/** Plays the page in the mounted web view: answers requests until `last` has come, and leaves that one open. */
async function serveUntil(last: string) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  const { exchange } = mounted().props;
  const requests = [await exchange(null)];
  while (requests.at(-1).command !== last) {
    requests.push(await exchange({ result: requests.at(-1).command === 'open' ? 2 : undefined }));
  }
  return { requests, reply: (reply) => act(async () => void exchange(reply)) };
}

async function openStored(bytes = new Uint8Array(10)) {
  const opening = pdfHost.open(await writeAttachmentFile(bytes, 'application/pdf'));
  return { outcome: opening.catch((error) => error), ...(await serveUntil('open')) };
}

async function openPdf() {
  const { outcome, reply } = await openStored();
  await reply({ result: 2 });
  return outcome;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<PdfEngineMount />);
});

afterEach(() => {
  act(() => pdfView.release());
  jest.useRealTimers();
});

test('mounts the web view for the first PDF, sends the file in pieces, and unmounts when idle', async () => {
  expect(mounted()).toBeNull();
  const bytes = new Uint8Array(randomBytes(2_000_000));
  const { outcome, requests, reply } = await openStored(bytes);
  await reply({ result: 2 });
  expect((await outcome).pageCount).toBe(2);
  const pieces = requests.filter(({ command }) => command === 'append');
  expect(pieces).toHaveLength(3);
  expect(Buffer.concat(pieces.map(({ values }) => Buffer.from(values[0], 'base64'))).equals(bytes)).toBe(
    true,
  );

  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(mounted()).toBeNull();
});

test('passes on why a file does not open', async () => {
  const { outcome, reply } = await openStored();
  await reply({ failure: 'pdf-cannot-open' });
  expect((await outcome).code).toBe('pdf-cannot-open');
});

test.each([
  ['iOS ends its process', async () => mounted().props.dom.onContentProcessDidTerminate()],
  ['Android ends its process', async () => mounted().props.dom.onRenderProcessGone()],
  ['its page reloads', async () => void mounted().props.exchange(null)],
  ['it hangs', () => jest.advanceTimersByTimeAsync(45_000)],
])('loads the file into a new web view when %s', async (_, mishap) => {
  const drawing = (await openPdf()).draw(1, { width: 240 });
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(mishap);
  const { requests, reply } = await serveUntil('draw');
  await reply({ result: Buffer.from('page').toString('base64') });
  expect(requests.map(({ command }) => command)).toEqual(['begin', 'append', 'open', 'draw']);
  expect(await (await drawing).text()).toBe('page');
});

test('gives up on a page that ends the second web view too', async () => {
  const outcome = (await openPdf()).textLayer(0).catch((error) => error);
  await act(() => jest.advanceTimersByTimeAsync(90_000));
  expect(await outcome).toBeInstanceOf(Error);
  expect(mounted()).toBeNull();
});

test('does not blame the file when no web view starts', async () => {
  const path = await writeAttachmentFile(new Uint8Array(10), 'application/pdf');
  const outcome = pdfHost.open(path).catch((error) => error);
  await act(() => jest.advanceTimersByTimeAsync(90_000));
  expect((await outcome).code).toBe('reader-unavailable');
});
