// The page that the phone apps load into their hidden web view, with this test as the other end of the bridge.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { fixtureBytes } from '../test/support/fixtures';

let folder: string;

test.beforeAll(() => {
  test.setTimeout(600_000);
  folder = mkdtempSync(join(tmpdir(), 'receipts-export-'));
  const options = ['--platform', 'ios', '--no-bytecode', '--output-dir', folder];
  execFileSync(process.execPath, ['scripts/expo.mjs', 'export', ...options]);
});

test.afterAll(() => rmSync(folder, { recursive: true }));

/** Speaks the messages of expo/dom, and gives the page a function `ask` that sends one request. */
function bridge() {
  let waitingCall, onReply;
  window.$$EXPO_DOM_HOST_OS = 'ios';
  window.$$EXPO_INITIAL_PROPS = { names: ['exchange'], props: {} };
  window.ReactNativeWebView = {
    postMessage(message) {
      waitingCall = JSON.parse(message).data;
      window.isListening = true;
      onReply?.(waitingCall.args[0]);
    },
  };
  window.ask = (result) =>
    new Promise((resolve) => {
      onReply = resolve;
      const detail = { type: '$$native_action_result', data: { ...waitingCall, result } };
      window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    });
}

test("the phone's PDF page reads text, draws pages and refuses a locked file, all from one file", async ({
  page,
}) => {
  const requested = [];
  page.on('request', (request) => requested.push(request.url()));
  const html = readdirSync(folder, { recursive: true }).find((path) => /www\.bundle.+\.html$/.test(path));
  await page.goto(pathToFileURL(join(folder, html)).href);
  // Android can inject the bridge's globals after the page's own script has run.
  await page.evaluate(bridge);
  await page.waitForFunction('window.isListening');

  const ask = (command, ...values) => page.evaluate((request) => window.ask(request), { command, values });
  async function open(name) {
    const bytes = Buffer.from(fixtureBytes(name));
    await ask('begin', bytes.length);
    for (const piece of [bytes.subarray(0, 999), bytes.subarray(999)])
      await ask('append', piece.toString('base64'));
    return ask('open');
  }
  async function drawn(index) {
    const image = sharp(Buffer.from((await ask('draw', index, { width: 600 })).result, 'base64'));
    return { ...(await image.metadata()), darkest: (await image.stats()).channels[0].min };
  }

  expect(await open('two-invoices.pdf')).toEqual({ result: 2 });
  expect((await ask('textLayer', 1)).result.runs.map(({ text }) => text)).toContain('Füllfederhalter Azur');
  expect(await ask('hasArtwork', 0)).toEqual({ result: false });
  expect(await ask('embeddedXml')).toEqual({ result: [] });
  expect(await drawn(1)).toMatchObject({ format: 'jpeg', width: 600, height: 849 });
  expect((await drawn(1)).darkest).toBeLessThan(100);

  expect(await open('locked.pdf')).toEqual({ failure: 'pdf-cannot-open' });

  expect(await open('scanned-slip.pdf')).toEqual({ result: 1 });
  expect(await ask('hasArtwork', 0)).toEqual({ result: true });
  expect((await drawn(0)).darkest).toBeLessThan(100);
  expect(requested.filter((url) => !url.startsWith(pathToFileURL(folder).href))).toEqual([]);
});
