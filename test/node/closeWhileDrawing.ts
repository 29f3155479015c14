// Runs in a process of its own, since pdf.js fetches each decoder once. A drawing that hangs prints nothing.
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { drawObject, PDFDocument } from '@cantoo/pdf-lib';

import { pdfRuntime } from '@/scripts/read/nodeEngines';
import { openPdfFile } from '@/src/infrastructure/pdf/openPdfFile';

/** Eight white rows in fax coding, as scanners write it. */
async function scan() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([8, 8]);
  const image = pdf.context.stream(Uint8Array.of(0xff), {
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 8, Rows: 8 },
  });
  page.pushOperators(drawObject(page.node.newXObject('Scan', pdf.context.register(image))));
  return pdf.save();
}

async function main() {
  const plain = await pdfRuntime();
  class BinaryDataFactory {
    async fetch({ filename }) {
      void other.close();
      await sleep(200);
      return new Uint8Array(await readFile(plain.options.wasmUrl + filename));
    }
  }
  const runtime = { ...plain, options: { ...plain.options, BinaryDataFactory } };
  const other = await openPdfFile(await scan(), runtime);
  const file = await openPdfFile(await scan(), runtime);
  console.log(`drawn ${(await file.draw(0, { width: 8 })).width} wide`);
}

void main();
