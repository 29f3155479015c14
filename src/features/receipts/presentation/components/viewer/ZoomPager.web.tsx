import { useEffect, useRef, type ReactElement } from 'react';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { FittedPage, MAX_ZOOM } from './FittedPage';
import type { ZoomPagerProps } from './ZoomPager';

const SWIPE_DISTANCE = 60;
const KEY_ZOOM = 1.5;
const KEY_PAN = 80;
const WHEEL_PIXELS_TO_DOUBLE = 300;
// A touchpad's pinch arrives as small wheel steps with Ctrl held.
const PINCH_PIXELS_TO_DOUBLE = 70;
const PIXELS_PER_LINE = 32;

/** The phones' gallery cannot be zoomed from outside, which a wheel and keys need. */
export function ZoomPager({ pages, index, onIndexChange, stage }: ZoomPagerProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const zoom = useRef<ResumableZoomRefType>(null);
  const page = pages[index];

  function turn(step: number): void {
    if (pages[index + step]) onIndexChange(index + step);
  }

  function showsWholeWidth(): boolean {
    const state = zoom.current?.getState();
    return !state || state.childSize.width * state.scale <= stage.width + 1;
  }

  /** The point at `x` and `y`, counted from the stage's centre, stays where it is. */
  function zoomBy(factor: number, x = 0, y = 0): void {
    if (!zoom.current) return;
    const { scale: before, translateX, translateY } = zoom.current.getState();
    const scale = Math.max(1, Math.min(MAX_ZOOM, before * factor));
    const growth = scale / before;
    zoom.current.setTransformState(
      { scale, translateX: x - (x - translateX) * growth, translateY: y - (y - translateY) * growth },
      false,
    );
  }

  /** Moves over an enlarged page. Where the whole width shows, sideways turns the page. */
  function move(across: number, down: number): void {
    if (!zoom.current) return;
    const { scale, translateX, translateY } = zoom.current.getState();
    if (across !== 0 && showsWholeWidth()) return turn(across);
    zoom.current.setTransformState(
      { scale, translateX: translateX - across * KEY_PAN, translateY: translateY - down * KEY_PAN },
      false,
    );
  }

  function onKey(event: KeyboardEvent): void {
    const actions: Record<string, () => void> = {
      ArrowLeft: () => move(-1, 0),
      ArrowRight: () => move(1, 0),
      ArrowUp: () => move(0, -1),
      ArrowDown: () => move(0, 1),
      PageUp: () => turn(-1),
      PageDown: () => turn(1),
      '+': () => zoomBy(KEY_ZOOM),
      '=': () => zoomBy(KEY_ZOOM),
      '-': () => zoomBy(1 / KEY_ZOOM),
      '0': () => zoomBy(0),
    };
    const action = actions[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  }

  function onWheel(event: WheelEvent): void {
    event.preventDefault();
    const { left, top, width, height } = (event.currentTarget as Element).getBoundingClientRect();
    const pixels = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
    const factor = 2 ** (-pixels / (event.ctrlKey ? PINCH_PIXELS_TO_DOUBLE : WHEEL_PIXELS_TO_DOUBLE));
    zoomBy(factor, event.clientX - left - width / 2, event.clientY - top - height / 2);
  }

  useEffect(() => {
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false, capture: true };
    document.addEventListener('keydown', onKey, options);
    frame.current?.addEventListener('wheel', onWheel, options);
    return () => listening.abort();
  });

  return (
    <div ref={frame} style={{ display: 'flex', ...stage }}>
      {page && (
        <ResumableZoom
          key={page.key}
          ref={zoom}
          extendGestures
          maxScale={MAX_ZOOM}
          onPanEnd={({ translationX: across, translationY: down }) => {
            if (showsWholeWidth() && Math.abs(across) > Math.max(SWIPE_DISTANCE, Math.abs(down)))
              turn(-Math.sign(across));
          }}
        >
          <FittedPage page={page} number={index + 1} stage={stage} />
        </ResumableZoom>
      )}
    </div>
  );
}
