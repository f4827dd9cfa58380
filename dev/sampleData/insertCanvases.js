import { linkNodes } from "../../src/database/canvas/canvasEdits";
import {
  createCanvas,
  createNode,
  renameCanvas,
} from "../../src/database/canvas/canvasRepository";
import { RELATION_LABELS } from "../../src/domain/canvas/canvasText";

const RELATIONS = Object.keys(RELATION_LABELS);

/** Each of `links` is `[fromIndex, toIndex, relation]`, indexing `nodes`. */
async function insertCanvas(transaction, { title, nodes, links }) {
  const { id: canvasId } = await createCanvas(transaction, "blank");
  await renameCanvas(transaction, canvasId, title);
  const nodeIds = [];
  for (const node of nodes)
    nodeIds.push((await createNode(transaction, canvasId, node)).id);
  for (const [fromIndex, toIndex, relation] of links) {
    await linkNodes(transaction, {
      canvasId,
      fromNodeId: nodeIds[fromIndex],
      toNodeId: nodeIds[toIndex],
      relation,
    });
  }
}

export async function insertDemoCanvases(transaction, noteId) {
  await insertCanvas(transaction, {
    title: "Podcast",
    nodes: [
      { label: "The idea", text: "One junk drawer an episode", x: 190, y: 150 },
      { text: "Everyone has one", x: 0, y: 0 },
      { text: "Who would come on?", x: 380, y: 0 },
      { text: "Borrow a microphone", x: 0, y: 330 },
      { text: "No quiet room", x: 380, y: 330 },
    ],
    links: [
      [1, 0, "supports"],
      [2, 0, "questions"],
      [0, 3, "leadsTo"],
      [4, 0, "pushesAgainst"],
    ],
  });
  await insertCanvas(transaction, {
    title: "Should I move?",
    nodes: [
      { label: "Idea A", text: "Stay in the flat one more year", x: 0, y: 0 },
      { label: "Idea B", text: "Move closer to work", x: 202, y: 160 },
      { noteId, x: 0, y: 300 },
      { label: "Alike", x: 0, y: 530 },
      {
        label: "Different",
        text: "Rent is £180 more each month",
        x: 202,
        y: 480,
      },
    ],
    links: [
      [2, 0, "supports"],
      [0, 1, "questions"],
      [2, 3, "leadsTo"],
      [4, 1, "pushesAgainst"],
    ],
  });
}

/** A grid of `nodeCount` nodes, with one and a half links for each. */
export function insertGridCanvas(transaction, nodeCount) {
  const columnCount = Math.ceil(Math.sqrt(nodeCount));
  const nodes = Array.from({ length: nodeCount }, (_, index) => ({
    text: `Idea ${index}, with enough words to wrap`,
    x: (index % columnCount) * 260,
    y: Math.floor(index / columnCount) * 190,
  }));
  const links = Array.from({ length: nodeCount * 1.5 }, (_, index) => {
    const fromIndex = index % nodeCount;
    const step = index < nodeCount ? columnCount : 1;
    return [
      fromIndex,
      (fromIndex + step) % nodeCount,
      RELATIONS[index % RELATIONS.length],
    ];
  });
  return insertCanvas(transaction, { title: "Grid", nodes, links });
}
