import type { TextPage } from './TextReader';

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 16;
const LINE_PITCH = 20;

/** Sets lines of text as a typewriter would. A form feed starts a new page. */
export function pagesFromPlainText(text: string): TextPage[] {
  return text.split('\f').map((page) => ({
    text: page,
    source: 'exact',
    blocks: page
      .split(/\r\n|[\r\n]/)
      .map((line, index) => ({
        text: line,
        frame: {
          left: 0,
          top: index * LINE_PITCH,
          width: line.length * CHARACTER_WIDTH,
          height: LINE_HEIGHT,
        },
      }))
      .filter((block) => block.text.trim() !== ''),
  }));
}
