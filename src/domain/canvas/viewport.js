// A viewport `{ x, y, scale }` maps board coordinates to screen coordinates.
// Functions marked "worklet" also run on the UI thread, and a worklet can only
// call worklets that are defined above it.

const MIN_ZOOM = 0.05;
const MAX_ZOOM = 2.5;
const MIN_OPENING_ZOOM = 0.8;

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
  if (viewport.scale < MIN_OPENING_ZOOM)
    return anchorViewport(getCenter(rect), getCenter(frame), MIN_OPENING_ZOOM);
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

/** Fits `bounds` as far as the text stays readable, with `firstRect` in view. */
export function getOpeningViewport(bounds, firstRect, frame) {
  const scale = Math.max(MIN_OPENING_ZOOM, fitViewport(bounds, frame).scale);
  return revealRect(
    anchorViewport(getCenter(bounds), getCenter(frame), scale),
    firstRect,
    frame,
  );
}
