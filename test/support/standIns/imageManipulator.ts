// expo-image-manipulator without pixels: it follows sizes, refuses what the phones refuse, and saves the
// source's own bytes.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';
import { imageDimensionsFromData } from 'image-dimensions';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** By the address of each saved file: its size, and the steps that led to it from the source. */
export const savedImages = new Map();

/** The contexts and images that have not been released yet. */
export const unreleased = new Set();

function shared(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

function sizeAfter({ width, height }, step) {
  if (step.rotate) return step.rotate % 180 === 0 ? { width, height } : { width: height, height: width };
  if (step.resize) {
    const scale = step.resize.width ? step.resize.width / width : step.resize.height / height;
    return { width: Math.round(width * scale), height: Math.round(height * scale), ...step.resize };
  }
  const { originX, originY, ...size } = step.crop;
  const fits = Math.min(originX, originY, width - originX - size.width, height - originY - size.height) >= 0;
  if (!fits || !Object.values(step.crop).every(Number.isInteger)) throw new Error('Invalid crop options');
  return size;
}

async function load(source) {
  if (typeof source !== 'string') return source;
  const bytes = await new File(source).bytes();
  const size = imageDimensionsFromData(bytes);
  if (!size) throw new Error(`Could not load the image: ${source}`);
  return { bytes, width: size.width, height: size.height, steps: [] };
}

function imageOf(content) {
  return shared({
    ...content,
    async saveAsync({ format = SaveFormat.JPEG } = {}) {
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      file.write(content.bytes);
      savedImages.set(file.uri, content);
      return { uri: file.uri, width: content.width, height: content.height };
    },
  });
}

export const ImageManipulator = {
  manipulate(source) {
    const steps = [];
    const adding = (name) => (value) => {
      steps.push({ [name]: value });
      return context;
    };
    const context = shared({
      crop: adding('crop'),
      resize: adding('resize'),
      rotate: adding('rotate'),
      async renderAsync() {
        const { bytes, width, height, steps: before } = await load(source);
        return imageOf({
          bytes,
          ...steps.reduce(sizeAfter, { width, height }),
          steps: [...before, ...steps],
        });
      },
    });
    return context;
  },
};
