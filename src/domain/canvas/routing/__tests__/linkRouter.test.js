import fc from "fast-check";
import { findLinkAt, layOutBoard } from "../../boardLayout";
import { RELATION_LABELS } from "../../canvasText";
import { MAX_NODE_SIZE } from "../../nodeLayout";
import { findFreePosition } from "../../placement";
import { containsPoint, doRectsOverlap, scaleRect } from "../../rects";
import { CANVAS_TEMPLATES } from "../../templates";
import { getCenter } from "../../viewport";
import { createLinkRouter } from "../linkRouter";
import { getDistance, getSquareAround } from "../polyline";
import { createSpatialIndex } from "../spatialIndex";

const RELATIONS = Object.keys(RELATION_LABELS);
const WHOLE_AREA = { x: -1e5, y: -1e5, width: 2e5, height: 2e5 };
const VIEW = { x: 0, y: 0, width: 358, height: 560 };
const LONG_TEXT = "word ".repeat(99);
const COLUMN = [
  [0, 0],
  [0, 130],
  [0, 260],
];
// The node positions of the templates in version 1.0.
const RELEASED_TEMPLATES = {
  explore: [
    [101, 195],
    [0, 0],
    [202, 0],
    [0, 390],
    [202, 390],
  ],
  compare: [
    [0, 0],
    [202, 140],
    [0, 280],
    [202, 400],
  ],
  plan: [
    [101, 0],
    [0, 170],
    [202, 240],
    [101, 400],
  ],
};

/** Each of `links` is `[fromIndex, toIndex, relation]`, indexing `positions`. */
function createBoard(positions, links, { text = "", textScale = 1 } = {}) {
  const nodes = positions.map(([x, y], index) => ({
    id: `node${index}`,
    x,
    y,
    width: MAX_NODE_SIZE.width,
    text,
    label: "Label",
    noteId: null,
  }));
  return layOutBoard(
    {
      nodes,
      links: links.map(
        ([fromIndex, toIndex, relation = "pushesAgainst"], index) => ({
          id: `link${index}`,
          fromNodeId: `node${fromIndex}`,
          toNodeId: `node${toIndex}`,
          relation,
        }),
      ),
    },
    textScale,
  );
}

const routeBoard = (board, textScale = 1) =>
  createLinkRouter()(board, WHOLE_AREA, textScale);
const listPairs = (items) =>
  items.flatMap((first, index) =>
    items.slice(index + 1).map((second) => [first, second]),
  );
const getMarkerRect = ({ marker }) => getSquareAround(marker.center, 6);

/** Whether 30 units of `first` lie on `second`, which is more than a crossing. */
function doShareSegment(first, second) {
  if (!doRectsOverlap(first.bounds, second.bounds)) return false;
  const index = createSpatialIndex();
  for (const sample of second.samples)
    index.insertRect(getSquareAround(sample, 0));
  let runLength = 0;
  return first.samples.some((sample) => {
    const isShared = index.hasOverlap(getSquareAround(sample, 3.5));
    runLength = isShared ? runLength + 1 : 0;
    return runLength > 5;
  });
}

function listDefects(
  board,
  { textScale = 1, links = routeBoard(board, textScale) } = {},
) {
  const rects = board.nodes.map(({ rect }) => scaleRect(rect, 1 / textScale));
  const routes = links.map(({ route }) => route);
  const pairs = listPairs(routes);
  const isUnderLabel = (rect) =>
    routes.some(({ labelRect }) => doRectsOverlap(labelRect, rect));
  const defects = {
    missingLink: links.length !== board.links.length,
    labelOnNode: rects.some(isUnderLabel),
    labelOnMarker: routes.map(getMarkerRect).some(isUnderLabel),
    labelOnLabel: pairs.some(([first, second]) =>
      doRectsOverlap(first.labelRect, second.labelRect),
    ),
    lineOnNode: routes.some(({ samples }) =>
      samples
        .slice(1, -1)
        .some((sample) => rects.some((rect) => containsPoint(rect, sample))),
    ),
    sharedMarker: pairs.some(
      ([first, second]) =>
        getDistance(first.marker.center, second.marker.center) < 6,
    ),
    sharedSegment: pairs.some(([first, second]) =>
      doShareSegment(first, second),
    ),
  };
  return Object.keys(defects).filter((name) => defects[name]);
}

test("a link from the first to the third node of a column avoids the second", () => {
  expect(
    listDefects(
      createBoard(COLUMN, [
        [0, 1],
        [1, 2],
        [0, 2],
      ]),
    ),
  ).toEqual([]);
});

test("the longest label between side-by-side nodes is clear, and on its line", () => {
  const board = createBoard(RELEASED_TEMPLATES.explore, [[1, 2]]);
  expect(listDefects(board)).toEqual([]);
  expect(routeBoard(board)[0].route.leader).toBeNull();
});

test("a link between neighbors in a column is straight", () => {
  const [{ route }] = routeBoard(createBoard(COLUMN, [[0, 1]]));
  expect(new Set(route.samples.map(({ x }) => x))).toEqual(
    new Set([MAX_NODE_SIZE.width / 2]),
  );
});

test("links in opposite directions stay apart", () => {
  expect(
    listDefects(
      createBoard(COLUMN, [
        [0, 1],
        [1, 0],
      ]),
    ),
  ).toEqual([]);
});

test("a link between nodes at one position has a clear label", () => {
  const board = createBoard(
    [
      [0, 0],
      [0, 0],
    ],
    [[0, 1]],
  );
  expect(listDefects(board)).not.toContain("labelOnNode");
});

describe.each(Object.entries(RELEASED_TEMPLATES))(
  "the released %s template, fully linked,",
  (_name, positions) => {
    const links = listPairs([...positions.keys()]);

    test.each([1, 1.2, 1.4, 2.8])(
      "is readable at text scale %d",
      (textScale) => {
        for (const text of ["", LONG_TEXT]) {
          const board = createBoard(positions, links, { text, textScale });
          expect(listDefects(board, { textScale })).toEqual([]);
        }
      },
    );
  },
);

describe.each(["explore", "compare", "plan"])("the %s template", (template) => {
  const positions = CANVAS_TEMPLATES[template].nodes.map(({ x, y }) => [x, y]);
  const pairs = listPairs([...positions.keys()]);

  describe.each([
    ["empty", ""],
    ["filled", LONG_TEXT],
  ])("when %s", (_name, text) => {
    test("has room for the longest label on a link between any two nodes", () => {
      const pairsWithLeader = pairs.filter((pair) => {
        const [{ route }] = routeBoard(
          createBoard(positions, [pair], { text }),
        );
        return route.leader !== null;
      });

      expect(pairsWithLeader).toEqual([]);
    });

    test("is readable when fully linked", () => {
      expect(listDefects(createBoard(positions, pairs, { text }))).toEqual([]);
    });
  });
});

test("a tap on a label finds its link", () => {
  const textScale = 1.4;
  const positions = RELEASED_TEMPLATES.explore;
  const board = createBoard(positions, listPairs([...positions.keys()]), {
    textScale,
  });
  const links = routeBoard(board, textScale);
  const tappedLinks = links.map(({ route }) =>
    findLinkAt(links, getCenter(scaleRect(route.labelRect, textScale)), {
      tolerance: 22,
      textScale,
    }),
  );
  expect(tappedLinks).toEqual(links);
});

test("29 links to one node each have their own marker", () => {
  const positions = Array.from({ length: 30 }, (_, index) => [0, index * 140]);
  const links = positions.slice(1).map((_, index) => [index + 1, 0]);
  expect(listDefects(createBoard(positions, links))).toEqual([]);
});

test("a node that moves onto a link reroutes it", () => {
  const routeLinks = createLinkRouter();
  routeLinks(createBoard(COLUMN.with(1, [900, 0]), [[0, 2]]), WHOLE_AREA, 1);
  const board = createBoard(COLUMN, [[0, 2]]);
  expect(
    listDefects(board, { links: routeLinks(board, WHOLE_AREA, 1) }),
  ).toEqual([]);
});

test("a move keeps the routes of distant links", () => {
  const routeLinks = createLinkRouter();
  const routeWithNodeAt = (position) =>
    routeLinks(createBoard([...COLUMN, position], [[0, 2]]), WHOLE_AREA, 1)[0]
      .route;
  expect(routeWithNodeAt([900, 0])).toBe(routeWithNodeAt([900, 200]));
});

test("boards of up to 30 nodes and 40 links, placed by the app, are readable", () => {
  const index = fc.noBias(fc.nat(999));
  fc.assert(
    fc.property(
      fc.noBias(fc.integer({ min: 2, max: 30 })),
      fc.array(fc.tuple(index, index, fc.constantFrom(...RELATIONS)), {
        maxLength: 40,
        size: "max",
      }),
      fc.constantFrom("", "Two lines of text on a card", LONG_TEXT),
      fc.boolean(),
      (nodeCount, choices, text, hasTarget) => {
        const positions = [];
        while (positions.length < nodeCount) {
          const rects = createBoard(positions, [], { text }).nodes.map(
            ({ rect }) => rect,
          );
          const { x, y } = findFreePosition(
            rects,
            MAX_NODE_SIZE,
            VIEW,
            hasTarget ? getCenter(VIEW) : undefined,
          );
          positions.push([x, y]);
        }
        const linksByPair = new Map(
          choices.map(([first, second, relation]) => {
            const fromIndex = first % nodeCount;
            const toIndex =
              (fromIndex + 1 + (second % (nodeCount - 1))) % nodeCount;
            return [`${fromIndex},${toIndex}`, [fromIndex, toIndex, relation]];
          }),
        );
        expect(
          listDefects(
            createBoard(positions, [...linksByPair.values()], { text }),
          ),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 8, endOnFailure: true },
  );
});
