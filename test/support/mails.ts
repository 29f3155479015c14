type Part = { type: string; content: string | Uint8Array; name?: string };

export const MAIL_HEADERS = [
  'From: "Velo Kranich" <shop@velo-kranich.example>',
  'To: nora@mail.example',
  'Subject: =?utf-8?Q?Ihre_Bestellbest=C3=A4tigung?=',
  'Date: Tue, 12 Mar 2024 23:40:00 -0500',
];

/** A made-up mail of these parts. One with a name is attached. */
export function mailOf(parts: Part[], headers = MAIL_HEADERS): Uint8Array<ArrayBuffer> {
  const body = parts.flatMap(({ type, content, name }) => [
    '--part',
    `Content-Type: ${type}`,
    ...(name ? [`Content-Disposition: attachment; filename="${name}"`] : []),
    'Content-Transfer-Encoding: base64',
    '',
    Buffer.from(content).toString('base64'),
  ]);
  const lines = [...headers, 'Content-Type: multipart/mixed; boundary=part', '', ...body, '--part--'];
  return new Uint8Array(Buffer.from(lines.join('\r\n')));
}
