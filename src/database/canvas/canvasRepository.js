import { CANVAS_TEMPLATES } from "../../domain/canvas/templates";
import { getTitleError } from "../../domain/item/itemRules";
import { assertValid } from "../../domain/ValidationError";
import { CANVAS, CANVAS_LINK, CANVAS_NODE } from "../entities";
import { insertRecord, listRecords, updateRecord } from "../records";
import { readTablePage } from "../search/searchPage";
import { saveEditedText } from "../sync/saveEditedText";
import { getCanvasName } from "./canvasName";
import { attachTasks } from "./nodeTasks";

/** An SQL condition on a node or a link. One that fails it awaits its own deletion. */
export const IS_CANVAS_NOT_PURGED =
  "NOT EXISTS (SELECT 1 FROM tombstones WHERE type = 'canvas' AND tombstones.id = canvasId)";

const THUMBNAIL_NODE_COUNT = 24;
const NO_LIMIT = -1;

export async function createCanvas(transaction, template) {
  const { title, nodes } = CANVAS_TEMPLATES[template];
  const canvas = await insertRecord(transaction, CANVAS, { title, template });
  for (const node of nodes) await createNode(transaction, canvas.id, node);
  return canvas;
}

export function createNode(transaction, canvasId, fields) {
  return insertRecord(transaction, CANVAS_NODE, { canvasId, ...fields });
}

export function renameCanvas(transaction, canvasId, title) {
  assertValid(getTitleError(title));
  return updateRecord(transaction, CANVAS, canvasId, { title: title.trim() });
}

export function saveEditedCanvasTitle(transaction, canvasId, title, baseTitle) {
  return saveEditedText(
    transaction,
    { entity: CANVAS, id: canvasId, text: title, baseText: baseTitle },
    () => renameCanvas(transaction, canvasId, title),
  );
}

export function listCanvasRecords(
  transaction,
  entity,
  canvasId,
  limit = NO_LIMIT,
) {
  return listRecords(
    transaction,
    entity,
    "WHERE canvasId = ? ORDER BY sortKey LIMIT ?",
    [canvasId, limit],
  );
}

async function getLiveCanvas(transaction, canvasId) {
  const [canvas = null] = await listRecords(
    transaction,
    CANVAS,
    "WHERE id = ? AND deletedAt IS NULL",
    [canvasId],
  );
  return canvas;
}

/** Adds `noteText` to each node: its note's body, or null without a live note. */
async function attachNoteTexts(transaction, nodes) {
  const notes = await transaction.getAll(
    "SELECT id, body FROM notes WHERE id IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL",
    [JSON.stringify(nodes.map((node) => node.noteId).filter(Boolean))],
  );
  const bodiesById = new Map(notes.map(({ id, body }) => [id, body]));
  return nodes.map((node) => ({
    ...node,
    noteText: bodiesById.get(node.noteId) ?? null,
  }));
}

/** `{ canvas, nodes, links }`, where `canvas` is null if it is deleted. */
export async function getCanvasContent(
  transaction,
  canvasId,
  { nodeLimit = NO_LIMIT, linkLimit = NO_LIMIT } = {},
) {
  const nodes = await listCanvasRecords(
    transaction,
    CANVAS_NODE,
    canvasId,
    nodeLimit,
  );
  const canvas = await getLiveCanvas(transaction, canvasId);
  return {
    canvas: canvas && {
      ...canvas,
      name: await getCanvasName(transaction, canvas),
    },
    nodes: await attachTasks(
      transaction,
      await attachNoteTexts(transaction, nodes),
    ),
    links: await listCanvasRecords(
      transaction,
      CANVAS_LINK,
      canvasId,
      linkLimit,
    ),
  };
}

const EDITED_AT = `max(
  updatedAt,
  coalesce((SELECT max(updatedAt) FROM canvasNodes WHERE canvasId = canvases.id), 0),
  coalesce((SELECT max(updatedAt) FROM canvasLinks WHERE canvasId = canvases.id), 0)
)`;

/** The latest `updatedAt` of a canvas, its nodes and its links, or 0 if it does not exist. */
export async function getCanvasEditTime(transaction, canvasId) {
  const canvas = await transaction.getFirst(
    `SELECT ${EDITED_AT} AS editedAt FROM canvases WHERE id = ?`,
    [canvasId],
  );
  return canvas?.editedAt ?? 0;
}

const SUMMARY_SOURCE = {
  table: "canvases",
  condition: "deletedAt IS NULL",
  columns: `sortKey, id,
    (SELECT count(*) FROM canvasNodes WHERE canvasId = canvases.id) AS nodeCount,
    ${EDITED_AT} AS editedAt`,
};

/** A page of canvases, newest first, each with the content of its thumbnail. */
export async function listCanvasSummaries(transaction, range) {
  const { rows, nextCursor } = await readTablePage(
    transaction,
    SUMMARY_SOURCE,
    { ...range, sortOrder: "newest" },
  );
  const limits = {
    nodeLimit: THUMBNAIL_NODE_COUNT,
    linkLimit: 2 * THUMBNAIL_NODE_COUNT,
  };
  const results = [];
  for (const row of rows)
    results.push({
      ...row,
      content: await getCanvasContent(transaction, row.id, limits),
    });
  return { results, nextCursor };
}
