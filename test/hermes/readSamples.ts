// Prints all that the reader makes of the project's samples, a line for each.
import { extractReceipt } from '@/src/features/reading/domain/extractReceipt';
import { parseMail } from '@/src/features/reading/domain/mail/parseMail';
import { pagesFromPlainText } from '@/src/features/reading/domain/plainText';
import { TODAY } from '@/src/features/reading/domain/testing/read';
import { SAMPLES } from '@/src/features/reading/domain/testing/samples';

import fixtures from '../fixtures/receipts.json';

const MAIL = `From: =?iso-8859-1?Q?Lampen_M=FCller?= <service@lampen-mueller.example>
Date: Tue, 4 Mar 2025 10:15:00 +0100
Subject: Ihre Bestellung 88120
Content-Type: multipart/mixed; boundary=part

--part
Content-Type: text/html; charset=windows-1252
Content-Transfer-Encoding: quoted-printable

<p style=3D"display:none">Vorschau</p><h1>Vielen Dank f&uuml;r Ihre Bestellung</h1>
<table><tr><td>Stehlampe gr=FCn</td><td>89,90 &euro;</td></tr>
<tr><td>Gesamtsumme</td><td>89,90 &euro;</td></tr></table>
--part
Content-Type: application/octet-stream; name=Rechnung.pdf
Content-Transfer-Encoding: base64

JVBERi0xLjc=
--part--
`;

function report(name: string, text: string, more = {}): void {
  const result = extractReceipt(pagesFromPlainText(text), { today: TODAY });
  // The two engines' logarithms may differ in the last digit.
  const rounded = (_: string, value: unknown) => (typeof value === 'number' ? +value.toFixed(6) : value);
  console.log(JSON.stringify({ name, ...result, ...more }, rounded));
}

for (const [name, text] of SAMPLES) report(name, text);

for (const [name, pages] of Object.entries(fixtures)) {
  report(name, pages.map((lines) => lines.join('\n')).join('\f'));
}

parseMail(new TextEncoder().encode(MAIL)).then(
  ({ text, files }) => report('mail', text, { files: files.map(({ bytes }) => [...bytes]) }),
  (error) => console.log(JSON.stringify({ name: 'mail', error: String(error.cause ?? error) })),
);
