import { getSearchableNodeText } from "../../domain/canvas/searchableText";
import { createSnippet } from "../../domain/search/highlight";
import { getCanvasName } from "../canvas/canvasName";
import { IS_CANVAS_NOT_PURGED } from "../canvas/canvasRepository";
import { CANVAS } from "../entities";
import { getRecord } from "../records";
import { readMatchPage } from "./searchPage";
import { createRequest } from "./searchRepository";

const TITLE_SOURCE = {
  table: "canvases",
  searchTable: "canvasSearch",
  columns: "sortKey, id, id AS canvasId, NULL AS nodeId, title AS text",
  getTexts: (row) => [row.text],
  condition: "deletedAt IS NULL",
};

const NODE_SOURCE = {
  table: "canvasNodes",
  searchTable: "nodeSearch",
  columns: `canvasNodes.sortKey, canvasNodes.id, canvasId, canvasNodes.id AS nodeId, label, text`,
  getTexts: (row) => [getSearchableNodeText(row)],
  condition: `NOT EXISTS (SELECT 1 FROM canvases WHERE canvases.id = canvasId AND deletedAt IS NOT NULL)
    AND ${IS_CANVAS_NOT_PURGED}`,
};

/** The name of the canvas of each of `rows`, by id. It is null until sync delivers the canvas. */
async function getCanvasNames(transaction, rows) {
  const namesById = new Map();
  for (const canvasId of new Set(rows.map((row) => row.canvasId))) {
    const canvas = await getRecord(transaction, CANVAS, canvasId);
    namesById.set(
      canvasId,
      canvas && (await getCanvasName(transaction, canvas)),
    );
  }
  return namesById;
}

// Canvases have no tags, so a tag filter matches none, as does a blank query.
async function searchSource(transaction, source, options) {
  const request = createRequest(options);
  if (request.clauses.length === 0 || request.tag !== null)
    return { results: [], nextCursor: null };
  const { rows, nextCursor } = await readMatchPage(transaction, source, {
    ...request,
    condition: source.condition,
  });
  const namesById = await getCanvasNames(transaction, rows);
  const results = rows.map(({ label, text, ...row }) => {
    const name = namesById.get(row.canvasId);
    return {
      ...row,
      canvasTitle: row.nodeId === null && name === text ? null : name,
      snippet: createSnippet(
        source.getTexts({ label, text })[0],
        request.query,
      ),
    };
  });
  return { results, nextCursor };
}

export function searchCanvasTitles(transaction, options) {
  return searchSource(transaction, TITLE_SOURCE, options);
}

export function searchCanvasNodes(transaction, options) {
  return searchSource(transaction, NODE_SOURCE, options);
}
