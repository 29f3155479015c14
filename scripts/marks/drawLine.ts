import { createCanvas } from '@napi-rs/canvas';
import { Tensor } from 'onnxruntime-web';

import { cutOut, pyramidOf, stretchContrast, toGrey } from '@/src/features/reading/domain/imaging/greyImage';
import type { GreyImage } from '@/src/features/reading/domain/imaging/greyImage';

import { between, chance, oneOf } from './random';

export interface DrawnLine {
  image: GreyImage;
  /** Each character with its left and right edge in the image. */
  characters: { character: string; from: number; to: number }[];
}

const HEIGHT = 48;

/** Draws a line as a till or an office printer would, between two others, and cuts it out as the reader does. */
export function drawLine([above, text, below]: [string, string, string], fonts: string[]): DrawnLine {
  const isDotted = chance(0.45);
  const size = Math.round(isDotted ? between(16, 26) : between(11, 40));
  const canvas = createCanvas(size * (text.length + 4), 4 * size);
  const context = canvas.getContext('2d');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#000';
  context.font = `${size}px ${oneOf(fonts)}`;
  const [start, baseline, leading] = [2 * size, 2.35 * size, size * between(1, 1.7)];
  context.fillText(above, between(0, 2 * start), baseline - leading);
  context.fillText(below, between(0, 2 * start), baseline + leading);
  const spacing = chance(0.3) ? between(0, 0.12) * size : 0;
  let end = start;
  const spans = [...text].map((character) => {
    const from = end;
    context.fillText(character, isDotted ? Math.round(from) : from, Math.round(baseline));
    end += context.measureText(character).width + spacing;
    return { character, from, to: end - spacing };
  });

  if (isDotted) {
    const dots = context.getImageData(0, 0, canvas.width, canvas.height);
    const [threshold, wear] = [between(110, 200), chance(0.4) ? between(0, 0.15) : 0];
    const deadColumns = Array.from({ length: canvas.width }, () => chance(wear / 5));
    for (let at = 0; at < dots.data.length; at += 4) {
      const isInk = dots.data[at]! < threshold && !chance(wear) && !deadColumns[(at / 4) % canvas.width];
      dots.data.fill(isInk || chance(wear / 40) ? 0 : 255, at, at + 3);
    }
    context.putImageData(dots, 0, 0);
  }
  const photo = createCanvas(canvas.width, canvas.height);
  const lens = photo.getContext('2d');
  lens.filter = `blur(${between(0, 0.045) * size}px)`;
  lens.drawImage(canvas, 0, 0);
  const grey = toGrey(lens.getImageData(0, 0, photo.width, photo.height).data, photo);
  const [ink, grain, isDark] = [between(0.3, 0.85), between(0, 20), chance(0.05)];
  grey.pixels.forEach((value, at) => {
    const seen = 235 - (255 - value) * ink + between(-grain, grain) * ink;
    grey.pixels[at] = isDark ? 255 - seen : seen;
  });

  const patch = {
    centre: { x: (start + end) / 2, y: baseline - size * between(0.22, 0.45) },
    angle: (between(-0.1, 0.1) * size) / (end - start),
    width: end - start + size * between(0.3, 0.9),
    height: size * between(1.05, 1.6),
  };
  const width = 8 * Math.round((text.length * (chance(0.85) ? between(12, 21) : between(21, 36))) / 8 + 2);
  const image = cutOut(pyramidOf(grey), patch, { width, height: HEIGHT });
  stretchContrast(image, 0.01);
  const inImage = (x: number): number => (0.5 + (x - patch.centre.x) / patch.width) * width;
  return {
    image,
    characters: spans.map((span) => ({ ...span, from: inImage(span.from), to: inImage(span.to) })),
  };
}

export function tensorOf({ image: { pixels, width, height } }: DrawnLine): Tensor {
  return new Tensor(
    Float32Array.from(pixels, (grey) => grey / 127.5 - 1),
    [1, 1, height, width],
  );
}
