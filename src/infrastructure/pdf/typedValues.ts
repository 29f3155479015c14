import type * as PdfJs from 'pdfjs-dist';

import type { TextRun } from './PdfFile';

/** What pdf.js tells of a form field or a note. Its own type for these is `any`. */
interface Annotation {
  subtype: string;
  rect: [number, number, number, number];
  annotationFlags: number;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  /** The lines as they are drawn, which a field may format otherwise than its value. */
  textContent?: string[];
  contentsObj?: { str: string };
  options?: { exportValue: string; displayValue: string }[];
  defaultAppearanceData?: { fontSize?: number };
  textAlignment?: number | null;
  multiLine?: boolean;
  password?: boolean;
  hidden?: boolean;
}

/** Text that was typed onto a page. pdf.js draws it only if it `isPrinted`. */
export interface TypedValue extends TextRun {
  isPrinted: boolean;
}

const PRINT_FLAG = 4;
const USUAL_FONT_SIZE = 11;
const PADDING = 2;
// In font sizes.
const LETTER_WIDTH = 0.52;
const LINE_PITCH = 1.2;

function linesOf({
  subtype,
  fieldType,
  fieldValue,
  textContent,
  contentsObj,
  options,
}: Annotation): string[] {
  if (subtype !== 'FreeText' && fieldType !== 'Tx' && fieldType !== 'Ch') return [];
  if (textContent?.some((line) => line.trim() !== '')) return textContent;
  const values = subtype === 'FreeText' ? [contentsObj?.str ?? ''] : [fieldValue ?? []].flat();
  return values
    .map((value) => options?.find(({ exportValue }) => exportValue === value)?.displayValue ?? value)
    .flatMap((value) => value.split(/\r\n|[\r\n]/));
}

/** The values of a page's form fields and text notes, which are in no text layer. */
export async function typedValuesOf(page: PdfJs.PDFPageProxy): Promise<TypedValue[]> {
  const viewport = page.getViewport({ scale: 1 });
  const annotations = (await page.getAnnotations()) as Annotation[];
  return annotations.flatMap((annotation) => {
    const { rect, password, hidden, multiLine, subtype, textAlignment, annotationFlags } = annotation;
    const lines = password || hidden ? [] : linesOf(annotation);
    const [x1, y1] = viewport.convertToViewportPoint(rect[0], rect[1]) as [number, number];
    const [x2, y2] = viewport.convertToViewportPoint(rect[2], rect[3]) as [number, number];
    const [left, top] = [Math.min(x1, x2) + PADDING, Math.min(y1, y2)];
    const [width, height] = [Math.abs(x2 - x1) - 2 * PADDING, Math.abs(y2 - y1)];
    if (width <= 0 || height <= 0) return [];
    const fontSize = Math.min(annotation.defaultAppearanceData?.fontSize || USUAL_FONT_SIZE, height);
    const startsAtTop = multiLine || subtype === 'FreeText' || lines.length > 1;
    const baseline = top + (startsAtTop ? fontSize : height / 2 + 0.35 * fontSize);
    return lines.flatMap((text, row) => {
      if (text.trim() === '') return [];
      const length = Math.min(width, text.length * LETTER_WIDTH * fontSize);
      return {
        text,
        // The alignment is 0, 1 or 2 for left, centre and right.
        x: left + ((width - length) * (textAlignment ?? 0)) / 2,
        y: baseline + row * LINE_PITCH * fontSize,
        angle: 0,
        length,
        fontSize,
        fontWidth: fontSize,
        isPrinted: (annotationFlags & PRINT_FLAG) !== 0,
      };
    });
  });
}

/** Adds the values that a screen shows and a print leaves out, so that the picture holds all that is read. */
export function drawUnprinted(values: readonly TypedValue[], canvas: HTMLCanvasElement, scale: number): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  for (const { text, x, y, fontSize } of values.filter(({ isPrinted }) => !isPrinted)) {
    context.fillStyle = 'black';
    context.font = `${fontSize * scale}px sans-serif`;
    context.fillText(text, x * scale, y * scale);
  }
}
