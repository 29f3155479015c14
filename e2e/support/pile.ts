import { PDFDocument } from '@cantoo/pdf-lib';

import { typeset } from '@/test/support/drawing';

/** A PDF of one page, as a file dialog takes it. */
export async function pdfFile(name: string, lines: string[]) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  await typeset([lines])(pdf);
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}
