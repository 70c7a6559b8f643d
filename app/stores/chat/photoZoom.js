import { clamp } from 'es-toolkit/math';

// A `stage` has the sizes of the viewer's `frame`, and of the `picture` when it is shown whole. A
// `zoom` is `{ scale, x, y }`: how much larger it is than that, and how far its centre has moved.
// Points count from the frame's centre.

export const WHOLE = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MOST_BEYOND_FILLING = 4;
// A phone's own screenshot is a little over twice as long as it is wide.
const LONG_RATIO = 2.5;

export function stageOf(frame, { width, height }) {
  const scales = [frame.width / width, frame.height / height];
  const fit = Math.min(...scales);
  const fillScale = Math.max(...scales) / fit;
  const picture = { width: width * fit, height: height * fit };
  return { frame, picture, fillScale, maxScale: fillScale * MOST_BEYOND_FILLING };
}

/** Scales by `factor` around the point `from`, and moves that point `to` another, within the edges. */
export function moved(zoom, stage, { factor = 1, from = { x: 0, y: 0 }, to = from }) {
  const scale = clamp(zoom.scale * factor, 1, stage.maxScale);
  function along(axis, side) {
    const room = Math.max(0, (stage.picture[side] * scale - stage.frame[side]) / 2);
    return clamp(to[axis] - ((from[axis] - zoom[axis]) * scale) / zoom.scale, -room, room);
  }
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}

const isTall = ({ picture }) => picture.height > LONG_RATIO * picture.width;
const isWide = ({ picture }) => picture.width > LONG_RATIO * picture.height;

/** A long screenshot opens at its top and as wide as the frame, ready to be read. */
export const openingZoom = (stage) =>
  isTall(stage)
    ? moved(WHOLE, stage, { factor: stage.fillScale, from: { x: 0, y: -stage.frame.height / 2 } })
    : WHOLE;

export function doubleTapped(zoom, stage, point) {
  if (zoom.scale > 1) return WHOLE;
  const isLong = isTall(stage) || isWide(stage);
  const factor = Math.max(DOUBLE_TAP_SCALE, isLong ? stage.fillScale : 1);
  return moved(zoom, stage, { factor, from: point });
}

const middleOf = ([a, b = a]) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const gapOf = ([a, b = a]) => Math.hypot(a.x - b.x, a.y - b.y);

/** The drag or pinch that took the fingers from `before` to `after`, for `moved`. */
export const gestureOf = (before, after) => ({
  factor: gapOf(before) > 0 ? gapOf(after) / gapOf(before) : 1,
  from: middleOf(before),
  to: middleOf(after),
});
