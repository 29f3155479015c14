import type { Frame, PagePlace } from '@/src/features/reading/domain/TextReader';

type Size = { width: number; height: number };

/** How to lay a page into a box so that a place on it shows upright, in the middle and large enough to read. */
export interface ExcerptLayout {
  /** The page before it is turned about its centre. */
  page: Frame;
  degrees: number;
  highlight: Frame;
}

const LINE_HEIGHT = 22;
const MAX_WIDTH_SHARE = 0.86;
const MAX_HEIGHT_SHARE = 0.7;

function turnedClockwise({ left, top, width, height }: Frame): Frame {
  return { left: 1 - top - height, top: left, width: height, height: width };
}

function spotOn({ left, top, width, height }: Frame, spot: Frame): Frame {
  return {
    left: left + spot.left * width,
    top: top + spot.top * height,
    width: spot.width * width,
    height: spot.height * height,
  };
}

/** Centres `middle` in the box, as far as that uncovers no edge of the page. */
function offset(middle: number, pageSide: number, boxSide: number): number {
  if (pageSide <= boxSide) return (boxSide - pageSide) / 2;
  return Math.min(0, Math.max(boxSide - pageSide, boxSide / 2 - middle));
}

export function layOutExcerpt({ frame, quarterTurns = 0 }: PagePlace, image: Size, box: Size): ExcerptLayout {
  let spot = frame;
  for (let turn = 0; turn < quarterTurns; turn++) spot = turnedClockwise(spot);
  const upright = quarterTurns % 2 === 0 ? image : { width: image.height, height: image.width };

  // The page's whole width where its print is large enough, so that a label shows beside its value.
  const spotHeight = Math.max(1, spot.height * upright.height);
  const scale = Math.min(
    Math.max(box.width / upright.width, LINE_HEIGHT / spotHeight),
    (box.width * MAX_WIDTH_SHARE) / (spot.width * upright.width),
    (box.height * MAX_HEIGHT_SHARE) / spotHeight,
  );
  const [width, height] = [upright.width * scale, upright.height * scale];
  const left = offset((spot.left + spot.width / 2) * width, width, box.width);
  const top = offset((spot.top + spot.height / 2) * height, height, box.height);

  return {
    page: {
      left: left + (width - image.width * scale) / 2,
      top: top + (height - image.height * scale) / 2,
      width: image.width * scale,
      height: image.height * scale,
    },
    degrees: quarterTurns * 90,
    highlight: spotOn({ left, top, width, height }, spot),
  };
}

/** Where a spot, given in fractions of a page, lies when the whole page is fitted into the middle of a box. */
export function fitInto(spot: Frame, image: Size, box: Size): Frame {
  const scale = Math.min(box.width / image.width, box.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  return spotOn({ left: (box.width - width) / 2, top: (box.height - height) / 2, width, height }, spot);
}
