import fc from "fast-check";
import { layOutCanvas } from "../canvasLayout";
import { RELATION_LABELS } from "../canvasText";
import { getLabelSize } from "../labelSize";
import { NODE_METRICS } from "../nodeLayout";
import { MAX_DAGRE_LINK_COUNT } from "../nodeRanks";
import { layOutReservedRect, LINK_GAP } from "../placement";
import { doRectsOverlap, expandRect, getBounds } from "../rects";

/** Each of `pairs` is the `[fromIndex, toIndex]` of a link. */
function createContent(nodeCount, pairs) {
  return {
    nodes: Array.from({ length: nodeCount }, (_, index) => ({
      id: `node${index}`,
      x: 0,
      y: 0,
      width: NODE_METRICS.width,
      label: null,
      noteId: null,
      text: "word ".repeat(index % 12),
    })),
    links: pairs.map(([fromIndex, toIndex]) => ({
      fromNodeId: `node${fromIndex}`,
      toNodeId: `node${toIndex}`,
    })),
  };
}

function layOutRects(content) {
  return layOutCanvas(content).map((position) =>
    layOutReservedRect({
      ...content.nodes.find((node) => node.id === position.id),
      ...position,
    }),
  );
}

const listIds = (records) => records.map((record) => record.id);
const nodeIndex = fc.nat(29);
const contents = fc
  .array(fc.tuple(nodeIndex, nodeIndex), {
    maxLength: 2 * MAX_DAGRE_LINK_COUNT,
    size: "max",
  })
  .map((pairs) => createContent(30, pairs));

test.each(Object.keys(RELATION_LABELS))(
  "LINK_GAP holds the %s label and two markers",
  (relation) => {
    const markerLength = 24;
    const { width, height } = getLabelSize(relation, 1);

    expect(LINK_GAP.x - width).toBeGreaterThanOrEqual(2 * markerLength);
    expect(LINK_GAP.y - height).toBeGreaterThanOrEqual(2 * markerLength);
  },
);

test("every node gets exactly one position", () => {
  fc.assert(
    fc.property(contents, (content) => {
      expect(listIds(layOutCanvas(content)).sort()).toEqual(
        listIds(content.nodes).sort(),
      );
    }),
    { numRuns: 20 },
  );
});

test("any two nodes leave room for a label", () => {
  fc.assert(
    fc.property(contents, (content) =>
      layOutRects(content).every((rect, index, rects) =>
        rects
          .slice(0, index)
          .every(
            (other) =>
              !doRectsOverlap(expandRect(rect, LINK_GAP.x, LINK_GAP.y), other),
          ),
      ),
    ),
    { numRuns: 20 },
  );
});

test("links point downwards, with unlinked nodes last", () => {
  const content = createContent(4, [
    [3, 1],
    [1, 2],
  ]);

  expect(listIds(layOutCanvas(content))).toEqual([
    "node3",
    "node1",
    "node2",
    "node0",
  ]);
});

test("a wide rank wraps into two columns", () => {
  const pairs = Array.from({ length: 9 }, (_, index) => [0, index + 1]);

  expect(getBounds(layOutRects(createContent(10, pairs))).width).toBe(
    2 * NODE_METRICS.width + LINK_GAP.x,
  );
});

test("a link to a node that has not synced is ignored", () => {
  expect(layOutCanvas(createContent(2, [[0, 5]]))).toHaveLength(2);
});

test("a chain of 3,000 nodes keeps its order", () => {
  const pairs = Array.from({ length: 2999 }, (_, index) => [index, index + 1]);
  const content = createContent(3000, pairs);

  expect(listIds(layOutCanvas(content))).toEqual(listIds(content.nodes));
});
