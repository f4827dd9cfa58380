import { getBoardBounds } from "../boardBounds";
import { layOutBoard } from "../boardLayout";
import { NODE_METRICS } from "../nodeLayout";
import { createLinkRouter } from "../routing/linkRouter";

test("the bounds include the label of a link that curves around a column", () => {
  const nodes = ["top", "middle", "bottom"].map((id, index) => ({
    id,
    text: id,
    label: null,
    noteId: null,
    width: NODE_METRICS.width,
    x: 0,
    y: index * 120,
  }));
  const links = [
    {
      id: "link",
      fromNodeId: "top",
      toNodeId: "bottom",
      relation: "pushesAgainst",
    },
  ];

  const bounds = getBoardBounds(
    layOutBoard({ nodes, links }, 1),
    createLinkRouter(),
    1,
  );

  expect(bounds.width).toBeGreaterThan(NODE_METRICS.width);
});
