import type { Frame, PagePlace } from '@/src/features/reading/domain';

type Size = { width: number; height: number };

/** How to lay a page into a box so that a place on it shows upright, in the middle and large enough to read. */
export interface ExcerptLayout {
  /** The page before it is turned about its centre. */
  page: Frame;
  degrees: number;
  highlight: Frame;
}

const LINE_HEIGHT = 17;
const MAX_WIDTH_SHARE = 0.86;
const MAX_HEIGHT_SHARE = 0.7;

function turnedClockwise({ left, top, width, height }: Frame): Frame {
  return { left: 1 - top - height, top: left, width: height, height: width };
}

function turned(frame: Frame, quarterTurns: number): Frame {
  return quarterTurns > 0 ? turned(turnedClockwise(frame), quarterTurns - 1) : frame;
}

const turnedSize = (image: Size, quarterTurns: number): Size =>
  quarterTurns % 2 === 0 ? image : { width: image.height, height: image.width };

/** The image at `scale`, placed so that it covers `upright` once it is turned about its centre. */
function beforeTurning(upright: Frame, image: Size, scale: number): Frame {
  const [width, height] = [image.width * scale, image.height * scale];
  return {
    left: upright.left + (upright.width - width) / 2,
    top: upright.top + (upright.height - height) / 2,
    width,
    height,
  };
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
  const spot = turned(frame, quarterTurns);
  const upright = turnedSize(image, quarterTurns);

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
    page: beforeTurning({ left, top, width, height }, image, scale),
    degrees: quarterTurns * 90,
    highlight: spotOn({ left, top, width, height }, spot),
  };
}

/** How to show the printed part of a page upright, in a box that scrolls where it is taller. */
export interface CropLayout extends Omit<ExcerptLayout, 'highlight'> {
  /** The size of what stays visible. */
  paper: Size;
  /** Where a spot, given in fractions of the page, lies on the paper. */
  locate: (spot: Frame) => Frame;
}

const WHOLE_PAGE = { frame: { left: 0, top: 0, width: 1, height: 1 }, quarterTurns: 0 };
/** The margin around the print, as a share of its width. */
const MARGIN = 0.05;
/** A long slip is shown narrower so that more of it is in view, but no narrower than can be read. */
const SLIP_FROM = 1.8;
const MAX_BOXES_TALL = 1.5;
const MIN_PAPER_WIDTH = 300;

export function layOutCrop(
  printed: Omit<PagePlace, 'page'> | null | undefined,
  image: Size,
  box: Size,
): CropLayout {
  const { frame, quarterTurns = 0 } = printed ?? WHOLE_PAGE;
  const upright = turnedSize(image, quarterTurns);
  const print = spotOn({ left: 0, top: 0, ...upright }, turned(frame, quarterTurns));
  const margin = Math.max(1, print.width * MARGIN);
  const [left, top] = [Math.max(0, print.left - margin), Math.max(0, print.top - margin)];
  const width = Math.min(upright.width, print.left + print.width + margin) - left;
  const height = Math.min(upright.height, print.top + print.height + margin) - top;

  const comfortable = Math.max(MIN_PAPER_WIDTH, (box.height * MAX_BOXES_TALL * width) / height);
  const scale = (height > SLIP_FROM * width ? Math.min(box.width, comfortable) : box.width) / width;
  const page = {
    left: -left * scale,
    top: -top * scale,
    width: upright.width * scale,
    height: upright.height * scale,
  };
  return {
    page: beforeTurning(page, image, scale),
    degrees: quarterTurns * 90,
    paper: { width: width * scale, height: height * scale },
    locate: (spot) => spotOn(page, turned(spot, quarterTurns)),
  };
}
