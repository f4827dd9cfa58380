// A viewport `{ x, y, scale }` maps board coordinates to screen coordinates.
// Functions marked "worklet" also run on the UI thread, and a worklet can only
// call worklets that are defined above it.

const MIN_ZOOM = 0.05;
const MAX_ZOOM = 2.5;
// Below this zoom, the text of a node is under 11 points.
const MIN_READABLE_ZOOM = 0.75;
const ZOOM_TOLERANCE = 0.001;

export function toBoardPoint(point, viewport) {
  "worklet";
  return {
    x: (point.x - viewport.x) / viewport.scale,
    y: (point.y - viewport.y) / viewport.scale,
  };
}

export function toScreenPoint(point, viewport) {
  "worklet";
  return {
    x: point.x * viewport.scale + viewport.x,
    y: point.y * viewport.scale + viewport.y,
  };
}

export function getCenter(rect) {
  "worklet";
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

/** The viewport at `requestedScale` that shows `boardPoint` at `screenPoint`. */
export function anchorViewport(boardPoint, screenPoint, requestedScale) {
  "worklet";
  const scale = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, requestedScale));
  return {
    x: screenPoint.x - boardPoint.x * scale,
    y: screenPoint.y - boardPoint.y * scale,
    scale,
  };
}

export function toBoardRect(screenRect, viewport) {
  "worklet";
  const { x, y } = toBoardPoint(screenRect, viewport);
  return {
    x,
    y,
    width: screenRect.width / viewport.scale,
    height: screenRect.height / viewport.scale,
  };
}

export function zoomViewport(viewport, screenPoint, factor) {
  return anchorViewport(
    toBoardPoint(screenPoint, viewport),
    screenPoint,
    viewport.scale * factor,
  );
}

/** Centres board `bounds` in the screen rectangle `frame`, without enlarging. */
export function fitViewport(bounds, frame) {
  const scale = Math.min(
    1,
    frame.width / bounds.width,
    frame.height / bounds.height,
  );
  return anchorViewport(getCenter(bounds), getCenter(frame), scale);
}

/** The smallest shift along one axis that brings a span inside a frame. */
function getRevealShift(start, length, frameStart, frameLength) {
  const overflow = start + length - (frameStart + frameLength);
  return Math.max(frameStart - start, Math.min(0, -overflow));
}

/** Pans as little as possible to show `rect` in `frame`, at a readable scale. */
export function revealRect(viewport, rect, frame) {
  if (viewport.scale < MIN_READABLE_ZOOM - ZOOM_TOLERANCE)
    return anchorViewport(getCenter(rect), getCenter(frame), MIN_READABLE_ZOOM);
  const { x, y } = toScreenPoint(rect, viewport);
  const { scale } = viewport;
  return {
    x: viewport.x + getRevealShift(x, rect.width * scale, frame.x, frame.width),
    y:
      viewport.y +
      getRevealShift(y, rect.height * scale, frame.y, frame.height),
    scale,
  };
}

/** Shifts `viewport` so that it shows as little as possible outside `bounds`. */
function clampViewport(viewport, bounds, frame) {
  const { scale } = viewport;
  const start = toScreenPoint(bounds, viewport);
  const getShift = (spanStart, length, frameStart, frameLength) =>
    length <= frameLength
      ? frameStart + (frameLength - length) / 2 - spanStart
      : -getRevealShift(frameStart, frameLength, spanStart, length);
  return {
    x:
      viewport.x +
      getShift(start.x, bounds.width * scale, frame.x, frame.width),
    y:
      viewport.y +
      getShift(start.y, bounds.height * scale, frame.y, frame.height),
    scale,
  };
}

/** Shows as much of `bounds` as is readable, around `focusRect`. */
export function getReadableViewport(bounds, focusRect, frame) {
  const scale = Math.max(MIN_READABLE_ZOOM, fitViewport(bounds, frame).scale);
  return clampViewport(
    anchorViewport(getCenter(focusRect), getCenter(frame), scale),
    bounds,
    frame,
  );
}

/** The one of `rects`, which must not be empty, that is nearest to `point`. */
export function findNearestRect(rects, point) {
  const getDistance = (rect) => {
    const center = getCenter(rect);
    return Math.hypot(center.x - point.x, center.y - point.y);
  };
  return rects.reduce((nearest, rect) =>
    getDistance(rect) < getDistance(nearest) ? rect : nearest,
  );
}

/**
 * The result of Fit to screen. If all of `bounds` is too small to read, it is the
 * readable viewport around `focusRect`, unless `viewport` has that scale already.
 */
export function getFittedViewport(viewport, bounds, focusRect, frame) {
  const overview = fitViewport(bounds, frame);
  const isAtReadableLimit =
    Math.abs(viewport.scale - MIN_READABLE_ZOOM) < ZOOM_TOLERANCE;
  return overview.scale >= MIN_READABLE_ZOOM || isAtReadableLimit
    ? overview
    : getReadableViewport(bounds, focusRect, frame);
}
