import fc from "fast-check";
import { MAX_NODE_SIZE } from "../nodeLayout";
import {
  findDropPosition,
  findFreePosition,
  LINK_GAP,
  separateNodes,
} from "../placement";
import { doRectsOverlap, expandRect, getBounds } from "../rects";
import { CANVAS_TEMPLATES } from "../templates";

const VIEW = { x: 0, y: 0, width: 358, height: 560 };
const NO_GAP = { x: 0, y: 0 };

const coordinate = fc.integer({ min: -300, max: 300 });
const point = fc.record({ x: coordinate, y: coordinate });
const points = fc.array(point, { maxLength: 30, size: "max" });

const createRect = (position) => ({ ...position, ...MAX_NODE_SIZE });
const isClear = (rect, others, gap) =>
  !others.some((other) =>
    doRectsOverlap(expandRect(rect, gap.x, gap.y), other),
  );
const areSeparated = (rects, gap) =>
  rects.every((rect, index) => isClear(rect, rects.slice(0, index), gap));

function placeRects(targets) {
  const rects = [];
  for (const target of targets)
    rects.push(
      createRect(findFreePosition(rects, MAX_NODE_SIZE, VIEW, target)),
    );
  return rects;
}

test("placed nodes leave room for a label between them", () => {
  const targets = fc.array(fc.option(point, { nil: undefined }), {
    maxLength: 30,
    size: "max",
  });
  fc.assert(
    fc.property(targets, (values) =>
      areSeparated(placeRects(values), LINK_GAP),
    ),
  );
});

test("nodes without a target fill one column downwards", () => {
  const rects = placeRects(Array.from({ length: 8 }));

  const rowPitch = MAX_NODE_SIZE.height + LINK_GAP.y;
  expect(rects).toEqual(
    rects.map((_, index) => createRect({ x: 105, y: index * rowPitch })),
  );
});

test("a dropped node covers no other", () => {
  fc.assert(
    fc.property(points, point, (positions, dropPoint) => {
      const rects = positions.map(createRect);
      const position = findDropPosition(rects, createRect(dropPoint));
      return isClear(createRect(position), rects, NO_GAP);
    }),
  );
});

test("a node dropped in free space stays there", () => {
  const rects = [createRect({ x: 0, y: 0 })];

  expect(findDropPosition(rects, createRect({ x: 160, y: 10 }))).toEqual({
    x: 160,
    y: 10,
  });
});

describe("separateNodes", () => {
  const createNodes = (positions) =>
    positions.map((position, id) => ({
      id,
      rect: { id, ...createRect(position) },
    }));

  test("leaves no node covered", () => {
    fc.assert(
      fc.property(points, (positions) =>
        areSeparated(
          separateNodes(createNodes(positions), 1).map((node) => node.rect),
          NO_GAP,
        ),
      ),
    );
  });

  test("does not move nodes that only touch", () => {
    const nodes = createNodes([
      { x: 0, y: 0 },
      { x: 0, y: MAX_NODE_SIZE.height },
    ]);

    expect(separateNodes(nodes, 1)).toEqual(nodes);
  });
});

describe.each(["explore", "compare", "plan"])(
  "the filled %s template",
  (template) => {
    const rects = CANVAS_TEMPLATES[template].nodes.map(createRect);

    test("fits the width of a phone", () => {
      expect(getBounds(rects).width).toBeLessThanOrEqual(VIEW.width);
    });

    test("fits the height of a phone", () => {
      expect(getBounds(rects).height).toBeLessThanOrEqual(VIEW.height);
    });
  },
);
