import { mailOf } from '@/test/support/mails';

import { parseMail } from './parseMail';

const html = (content) => ({ type: 'text/html; charset=utf-8', content });
const bodyOf = async (...parts) =>
  (await parseMail(mailOf(parts))).text
    .split('\n')
    .slice(4)
    .map((line) => line.trimEnd());

test('puts the sender, the date as written and the subject above the body, and leaves the buyer out', async () => {
  const { text } = await parseMail(mailOf([{ type: 'text/plain', content: 'Danke' }]));
  expect(text.split('\n')).toEqual([
    'From: Velo Kranich <shop@velo-kranich.example>',
    'Date: Tue, 12 Mar 2024 23:40:00 -0500',
    'Subject: Ihre Bestellbestätigung',
    '',
    'Danke',
  ]);
});

test('keeps a label beside its amount, however deep the tables lie', async () => {
  const cell = (text) => `<td><table><tr><td><p>${text}</p></td></tr></table></td>`;
  const rows = `<tr><td><img src="x"></td>${cell('Helm<br>Größe M')}${cell('80,00&nbsp;€')}</tr><tr>${cell('Summe')}${cell('80,00 €')}</tr>`;
  const lines = await bodyOf(html(`<table><tr><td><table>${rows}</table></td></tr></table>`));
  expect(lines.map((line) => line.replace(/\s{2,}/, '|').replace(/\s/g, ' '))).toEqual([
    'Helm|80,00 €',
    'Größe M',
    'Summe|80,00 €',
  ]);
});

test('keeps no script, style, address or hidden text', async () => {
  const page = `<head><title>t</title><style>p{}</style></head><script>run()</script>
    <div style="display:none">Preview 5,00 €</div><img src="https://track.example/1" alt="pixel">
    <a href="https://shop.example/?token=1">Bestellung ansehen</a> &lt;b&gt;`;
  expect(await bodyOf(html(page))).toEqual(['Bestellung ansehen <b>']);
});

test('copes with markup that is nested without end', async () => {
  expect((await bodyOf(html(`Danke${'<table><tr><td>'.repeat(3000)}x`)))[0]).toBe('Danke');
});

test('reads a western charset', async () => {
  const content = Uint8Array.from([0x47, 0x72, 0xfc, 0x6e, 0x20, 0x35, 0xa4]);
  expect(await bodyOf({ type: 'text/plain; charset=iso-8859-15', content })).toEqual(['Grün 5€']);
});
