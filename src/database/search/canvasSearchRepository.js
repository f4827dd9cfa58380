import { getSearchableNodeText } from "../../domain/canvas/searchableText";
import { createSnippet } from "../../domain/search/highlight";
import { readMatchPage } from "./searchPage";
import { createRequest } from "./searchRepository";

const TITLE_SOURCE = {
  table: "canvases",
  searchTable: "canvasSearch",
  columns:
    "sortKey, id, id AS canvasId, NULL AS nodeId, NULL AS canvasTitle, title AS text",
  getTexts: (row) => [row.text],
  condition: "deletedAt IS NULL",
};

const NODE_SOURCE = {
  table: "canvasNodes",
  searchTable: "nodeSearch",
  columns: `canvasNodes.sortKey, canvasNodes.id, canvasId, canvasNodes.id AS nodeId, label, text,
    (SELECT title FROM canvases WHERE canvases.id = canvasId) AS canvasTitle`,
  getTexts: (row) => [getSearchableNodeText(row)],
  condition:
    "NOT EXISTS (SELECT 1 FROM canvases WHERE canvases.id = canvasId AND deletedAt IS NOT NULL)",
};

// Canvases have no tags, so a tag filter matches none, as does a blank query.
async function searchSource(transaction, source, options) {
  const request = createRequest(options);
  if (request.clauses.length === 0 || request.tag !== null)
    return { results: [], nextCursor: null };
  const { rows, nextCursor } = await readMatchPage(transaction, source, {
    ...request,
    condition: source.condition,
  });
  const results = rows.map(({ label, text, ...row }) => ({
    ...row,
    snippet: createSnippet(source.getTexts({ label, text })[0], request.query),
  }));
  return { results, nextCursor };
}

export function searchCanvasTitles(transaction, options) {
  return searchSource(transaction, TITLE_SOURCE, options);
}

export function searchCanvasNodes(transaction, options) {
  return searchSource(transaction, NODE_SOURCE, options);
}
