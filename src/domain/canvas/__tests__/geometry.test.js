import fc from "fast-check";
import { computeLinkLine } from "../linkGeometry";
import {
  containsPoint,
  containsRect,
  doRectsOverlap,
  expandRect,
  getBounds,
} from "../rects";
import {
  fitViewport,
  revealRect,
  toBoardPoint,
  toBoardRect,
  toScreenPoint,
  zoomViewport,
} from "../viewport";

const TOLERANCE = 1e-6;
const FRAME = { x: 16, y: 16, width: 358, height: 560 };

const coordinate = fc.integer({ min: -2000, max: 2000 });
const point = fc.record({ x: coordinate, y: coordinate });
const rect = fc.record({
  x: coordinate,
  y: coordinate,
  width: fc.integer({ min: 100, max: 148 }),
  height: fc.integer({ min: 44, max: 144 }),
});
const viewport = fc.record({
  x: coordinate,
  y: coordinate,
  scale: fc.double({ min: 0.05, max: 2.5, noNaN: true }),
});
const separateRects = fc
  .tuple(rect, rect)
  .filter(
    ([first, second]) => !doRectsOverlap(expandRect(first, 40, 40), second),
  );

const getDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);
const growRect = (target, margin) => expandRect(target, margin, margin);
const isOnEdge = (target, edgePoint) =>
  containsPoint(growRect(target, TOLERANCE), edgePoint) &&
  !containsPoint(growRect(target, -TOLERANCE), edgePoint);
const isShownInFrame = (target, view) =>
  containsRect(growRect(toBoardRect(FRAME, view), TOLERANCE), target);

test("screen and board coordinates round-trip", () => {
  fc.assert(
    fc.property(
      point,
      viewport,
      (original, view) =>
        getDistance(
          toScreenPoint(toBoardPoint(original, view), view),
          original,
        ) < TOLERANCE,
    ),
  );
});

test("zooming keeps the focal point still", () => {
  fc.assert(
    fc.property(
      point,
      viewport,
      fc.double({ min: 0.1, max: 10, noNaN: true }),
      (focalPoint, view, factor) => {
        const zoomedView = zoomViewport(view, focalPoint, factor);
        return (
          getDistance(
            toBoardPoint(focalPoint, zoomedView),
            toBoardPoint(focalPoint, view),
          ) < TOLERANCE
        );
      },
    ),
  );
});

test("fitting shows every rectangle", () => {
  fc.assert(
    fc.property(fc.array(rect, { minLength: 1 }), (rects) =>
      isShownInFrame(getBounds(rects), fitViewport(getBounds(rects), FRAME)),
    ),
  );
});

test("revealing shows the whole rectangle", () => {
  fc.assert(
    fc.property(
      rect,
      viewport.filter(({ scale }) => scale <= 2),
      (target, view) => isShownInFrame(target, revealRect(view, target, FRAME)),
    ),
  );
});

test("a line's ends lie on the edges of its nodes", () => {
  fc.assert(
    fc.property(separateRects, ([fromRect, toRect]) => {
      const { start, end } = computeLinkLine(fromRect, toRect);
      return isOnEdge(fromRect, start) && isOnEdge(toRect, end);
    }),
  );
});
