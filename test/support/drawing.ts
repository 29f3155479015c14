// Draws made-up receipts. Two spaces in a line part its left from its right column.
import { StandardFonts, type PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';
import sharp, { type Sharp } from 'sharp';

type Look = { font: string; ground: string; ink: string };

export const TILL_PAPER: Look = { font: 'DejaVu Sans Mono', ground: '#efebe0', ink: '#3c3c44' };
const TABLE = '#6b4f35';

export function paper(lines: string[], { font, ground, ink }: Look): Sharp {
  const canvas = createCanvas(860, 200 + 52 * lines.length);
  const context = canvas.getContext('2d');
  context.fillStyle = ground;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = ink;
  lines.forEach((line, row) => {
    const [left = '', right = ''] = line.split('  ');
    const y = row === 0 ? 110 : 130 + 52 * row;
    context.font = row === 0 ? `bold 58px ${font}` : `36px ${font}`;
    context.fillText(left, 50, y);
    context.fillText(right, 810 - context.measureText(right).width, y);
  });
  return sharp(canvas.toBuffer('image/png'));
}

/** A JPEG of the slip, a little askew on a table. */
export async function photoOf(lines: string[]): Promise<Buffer> {
  const tilted = await paper(lines, TILL_PAPER).rotate(4, { background: TABLE }).toBuffer();
  const photo = sharp(tilted).extend({ top: 330, bottom: 400, left: 300, right: 300, background: TABLE });
  return photo.blur(0.8).jpeg({ quality: 70 }).toBuffer();
}

export const typeset =
  (pages: string[][]) =>
  async (pdf: PDFDocument): Promise<void> => {
    const font = await pdf.embedFont(StandardFonts.Helvetica);
    for (const lines of pages) {
      const page = pdf.addPage([595, 842]);
      lines.forEach((line, row) => {
        const [left = '', right = ''] = line.split('  ');
        const style = { font, size: row === 0 ? 20 : 11, y: 770 - 22 * row };
        page.drawText(left, { ...style, x: 60 });
        page.drawText(right, { ...style, x: 535 - font.widthOfTextAtSize(right, style.size) });
      });
    }
  };
