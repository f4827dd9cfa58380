export function containsPoint(rect, point) {
  "worklet";
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

export function containsRect(outer, inner) {
  "worklet";
  return (
    containsPoint(outer, inner) &&
    containsPoint(outer, {
      x: inner.x + inner.width,
      y: inner.y + inner.height,
    })
  );
}

export function expandRect(rect, marginX, marginY) {
  "worklet";
  return {
    x: rect.x - marginX,
    y: rect.y - marginY,
    width: rect.width + 2 * marginX,
    height: rect.height + 2 * marginY,
  };
}

/** Returns the topmost of `rects` at `point`, which is the last one, or null. */
export function findRectAt(rects, point) {
  "worklet";
  for (let index = rects.length - 1; index >= 0; index -= 1) {
    if (containsPoint(rects[index], point)) return rects[index];
  }
  return null;
}

export function doRectsOverlap(first, second) {
  "worklet";
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** The smallest rectangle around `rects`, which must not be empty. */
export function getBounds(rects) {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function scaleRect({ x, y, width, height }, factor) {
  return {
    x: x * factor,
    y: y * factor,
    width: width * factor,
    height: height * factor,
  };
}
