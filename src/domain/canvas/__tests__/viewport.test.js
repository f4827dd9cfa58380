import { containsRect } from "../rects";
import {
  getFittedViewport,
  getReadableViewport,
  toBoardRect,
} from "../viewport";

const FRAME = { x: 16, y: 16, width: 358, height: 560 };
const FIRST_RECT = { x: 0, y: 0, width: 148, height: 44 };
const TALL_BOUNDS = { x: 0, y: 0, width: 148, height: 2000 };
const DISTANT_VIEWPORT = { x: 5000, y: 5000, scale: 2 };

const fitBounds = (viewport, bounds) =>
  getFittedViewport(viewport, bounds, FIRST_RECT, FRAME);

test("a tall board opens with its top at the top of the frame", () => {
  expect(getReadableViewport(TALL_BOUNDS, FIRST_RECT, FRAME).y).toBe(FRAME.y);
});

test("Fit shows all of a board that is readable as a whole", () => {
  const bounds = { ...TALL_BOUNDS, height: 700 };

  const viewport = fitBounds(DISTANT_VIEWPORT, bounds);

  expect(containsRect(toBoardRect(FRAME, viewport), bounds)).toBe(true);
});

test("Fit keeps a larger board readable", () => {
  expect(fitBounds(DISTANT_VIEWPORT, TALL_BOUNDS).scale).toBe(0.75);
});

test("a second Fit shows all of a larger board", () => {
  const readableViewport = fitBounds(DISTANT_VIEWPORT, TALL_BOUNDS);

  expect(fitBounds(readableViewport, TALL_BOUNDS).scale).toBe(
    FRAME.height / TALL_BOUNDS.height,
  );
});
