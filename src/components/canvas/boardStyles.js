// Styles that position a shape on the board. They run on both threads.

export const LINE_STRIP_HEIGHT = 20;

export function getRectStyle({ x, y, width, height }) {
  "worklet";
  return { width, height, transform: [{ translateX: x }, { translateY: y }] };
}

/** Lays a horizontal strip along `line`. */
export function getLineStyle({ start, end, angle, length }) {
  "worklet";
  return {
    width: length,
    transform: [
      { translateX: (start.x + end.x - length) / 2 },
      { translateY: (start.y + end.y - LINE_STRIP_HEIGHT) / 2 },
      { rotate: `${angle}rad` },
    ],
  };
}

/** `rect`, or `dragRect` while that node is dragged. */
export function getCurrentRect(rect, dragRect) {
  "worklet";
  return dragRect?.id === rect.id ? dragRect : rect;
}
