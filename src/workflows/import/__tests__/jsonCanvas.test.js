import fc from "fast-check";
import {
  createFakeFileTransfer,
  createPickedFile,
} from "../../../../dev/fakeFileTransfer";
import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { createZip } from "../../../../test/importFiles";
import { getCanvasContent } from "../../../database/canvas/canvasRepository";
import { CANVAS } from "../../../database/entities";
import { deleteRecord } from "../../../database/records";
import { layOutNode } from "../../../domain/canvas/nodeLayout";
import { doRectsOverlap } from "../../../domain/canvas/rects";
import { validateRecord } from "../../../domain/sync/recordSchema";
import { exportJsonCanvas } from "../../backup/exportJsonCanvas";
import { importBackup, previewImport } from "../importBackup";
import { readImport } from "../readImport";

const NOW = Date.UTC(2027, 0, 11, 15);
const TWO_NODES = [
  { id: "a", type: "text", text: "A", x: 0, y: 0 },
  { id: "b", type: "text", text: "B", x: 0, y: 400 },
];

let database;

beforeEach(async () => {
  database = await createTestDatabase({ getNow: () => NOW });
});

const createFile = (json, name = "Plan.canvas") => ({
  name,
  text: JSON.stringify(json),
});
const readFile = (file) => readImport([createPickedFile(file)], { now: NOW });
const createIdea = (fields) => ({
  label: null,
  text: null,
  noteId: null,
  x: 0,
  y: 0,
  width: 148,
  ...fields,
});

async function exportFile(title, nodes, links = []) {
  const fileTransfer = createFakeFileTransfer();
  await exportJsonCanvas(fileTransfer, title, { nodes, links });
  return fileTransfer.files[0];
}

/** Imports `file`, asserts that the preview was exact, and resolves to the first canvas's content. */
async function importFile(file) {
  const source = await readFile(file);
  const preview = await previewImport(database, source);
  expect(await importBackup(database, source)).toEqual(preview);
  const [{ id }] = await listRows(database, "canvases");
  return database.read((transaction) => getCanvasContent(transaction, id));
}

function describeLinks({ nodes, links }) {
  const getText = (id) => nodes.find((node) => node.id === id).text;
  return links.map(
    (link) =>
      `${getText(link.fromNodeId)} ${link.relation} ${getText(link.toNodeId)}`,
  );
}

describe("a round trip", () => {
  test("keeps texts, prompt labels and positions", async () => {
    const nodes = [
      createIdea({ id: "a", label: "Idea A", text: " stay\nhere ", x: -7 }),
      createIdea({ id: "b", label: "Alike", x: 202, y: 13 }),
      createIdea({ id: "c", text: "### Not a label\n🌊", y: 900, width: 200 }),
    ];

    const content = await importFile(await exportFile("Flat", nodes));

    expect(content.nodes).toMatchObject(
      nodes.map((node) => ({ ...node, id: expect.any(String) })),
    );
  });

  test.each(["supports", "leadsTo", "questions", "pushesAgainst"])(
    "keeps the relation %s",
    async (relation) => {
      const links = [{ id: "c", fromNodeId: "b", toNodeId: "a", relation }];
      const file = await exportFile("Flat", TWO_NODES.map(createIdea), links);

      expect(describeLinks(await importFile(file))).toEqual([
        `B ${relation} A`,
      ]);
    },
  );

  test("keeps a title that is not a valid file name", async () => {
    const file = await exportFile("../Stay/go?", TWO_NODES.map(createIdea));

    expect(file.name).toBe("Stay go.canvas");
    expect((await importFile(file)).canvas.title).toBe("../Stay/go?");
  });

  test("converts a note node to its text", async () => {
    const node = createIdea({ id: "a", noteId: "n", noteText: "spare key" });

    const { nodes } = await importFile(await exportFile("Flat", [node]));

    expect(nodes).toMatchObject([{ text: "spare key", noteId: null }]);
  });
});

describe("a file from another app", () => {
  test.each([
    [{ type: "text", text: "a\r\nb" }, null, "a\nb"],
    [{ type: "file", file: "a.md", subpath: "#b" }, "File", "a.md#b"],
    [
      { type: "link", url: "https://a.example" },
      "Web link",
      "https://a.example",
    ],
    [{ type: "group", label: "Week one" }, "Group", "Week one"],
    [{ type: "sticker", text: 42 }, null, "42"],
  ])("converts the node %j", async (node, label, text) => {
    const { nodes } = await importFile(createFile({ nodes: [node] }));

    expect(nodes).toMatchObject([{ label, text }]);
  });

  test.each([
    [{}, ["A leadsTo B"]],
    [{ label: " Supports" }, ["A supports B"]],
    [{ fromEnd: "arrow", toEnd: "none" }, ["B leadsTo A"]],
    [{ label: "unless" }, ["A leadsTo unless", "unless leadsTo B"]],
    [{ label: "again", toNode: "a" }, ["A leadsTo again"]],
    [{ label: "supports", toNode: "missing" }, ["A leadsTo supports"]],
    [{ toNode: "missing" }, []],
  ])("converts the edge %j", async (fields, expected) => {
    const edges = [{ fromNode: "a", toNode: "b", ...fields }];

    const content = await importFile(createFile({ nodes: TWO_NODES, edges }));

    expect(describeLinks(content)).toEqual(expected);
  });

  test("splits a text that is too long for one idea", async () => {
    const text = "x".repeat(45000);

    const { nodes } = await importFile(createFile({ nodes: [{ text }] }));

    expect(nodes.map((node) => node.text).join("")).toBe(text);
  });

  test("is read from a zip, and titled by its file name", async () => {
    const bytes = createZip({
      "vault/Trip.canvas": JSON.stringify({ nodes: TWO_NODES }),
    });

    const { canvas } = await importFile({ name: "vault.zip", bytes });

    expect(canvas.title).toBe("Trip");
  });

  test.each([
    ["truncated JSON", '{"nodes":[', /cut short/],
    [
      "a text that is an object",
      '{"nodes":[{"text":{}}]}',
      /isn’t a JSON Canvas/,
    ],
    ["no nodes", "{}", /no words/],
    [
      "5,001 nodes",
      JSON.stringify({ nodes: Array(5001).fill({}) }),
      /up to 5,000/,
    ],
  ])("is refused for %s", async (_, text, message) => {
    await expect(readFile({ name: "a.canvas", text })).rejects.toThrow(message);
  });
});

test("any geometry gives valid nodes that do not overlap", async () => {
  const pixels = fc.oneof(
    fc.integer({ min: -400, max: 400 }),
    fc.double(),
    fc.constantFrom(1e7, -1e7, "12", "far", null),
  );
  const node = fc.record({
    text: fc.lorem({ maxCount: 30 }),
    x: pixels,
    y: pixels,
    width: pixels,
  });
  const file = fc.record({
    lowtideTitle: fc.constantFrom("Flat", undefined),
    nodes: fc.array(node, { minLength: 1, maxLength: 25, size: "max" }),
  });

  await fc.assert(
    fc.asyncProperty(file, async (json) => {
      const source = await readFile(createFile(json));
      const [, ...records] = [...source.readBatches(50)].flat();
      const rects = records.map(
        (value) => layOutNode(validateRecord(value).record.data, 1).rect,
      );
      const overlapping = rects.filter((rect) =>
        rects.some((other) => other !== rect && doRectsOverlap(rect, other)),
      );
      expect(rects).toHaveLength(json.nodes.length);
      expect(overlapping).toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});

describe("a second import", () => {
  const json = { nodes: TWO_NODES, edges: [{ fromNode: "a", toNode: "b" }] };
  const NOTHING_NEW = {
    unchanged: { canvas: 1, canvasNode: 2, canvasLink: 1 },
  };

  async function importFirstRecord(source) {
    const [firstBatch] = source.readBatches(1);
    await importBackup(database, {
      ...source,
      readBatches: () => [firstBatch],
    });
    return firstBatch[0];
  }

  test("adds nothing, even under another file name", async () => {
    await importFile(createFile(json));
    const source = await readFile(createFile(json, "Plan (1).canvas"));

    expect(await importBackup(database, source)).toEqual(NOTHING_NEW);
  });

  test("completes an interrupted import", async () => {
    await importFirstRecord(await readFile(createFile(json)));

    expect(describeLinks(await importFile(createFile(json)))).toEqual([
      "A leadsTo B",
    ]);
  });

  test("adds nothing to a partly imported canvas that was deleted", async () => {
    const source = await readFile(createFile(json));
    const { id } = await importFirstRecord(source);
    await database.write((transaction) =>
      deleteRecord(transaction, CANVAS, id),
    );

    expect(await importBackup(database, source)).toEqual(NOTHING_NEW);
  });
});
