import { createSnippet } from "../../domain/search/highlight";
import { readMatchPage } from "./searchPage";
import { createRequest } from "./searchRepository";

const TITLE_SOURCE = {
  table: "canvases",
  searchTable: "canvasSearch",
  columns:
    "sortKey, id, id AS canvasId, NULL AS nodeId, NULL AS canvasTitle, title AS text",
  getTexts: (row) => [row.text],
};

const NODE_SOURCE = {
  table: "canvasNodes",
  searchTable: "nodeSearch",
  columns: `canvasNodes.sortKey, canvasNodes.id, canvasId, canvasNodes.id AS nodeId, text,
    (SELECT title FROM canvases WHERE canvases.id = canvasId) AS canvasTitle`,
  getTexts: (row) => [row.text],
};

// Canvases have no tags, so a tag filter matches none, as does a blank query.
async function searchSource(transaction, source, options) {
  const request = createRequest(options);
  if (request.clauses.length === 0 || request.tag !== null)
    return { results: [], nextCursor: null };
  const { rows, nextCursor } = await readMatchPage(
    transaction,
    source,
    request,
  );
  const results = rows.map(({ text, ...row }) => ({
    ...row,
    snippet: createSnippet(text, request.query),
  }));
  return { results, nextCursor };
}

export function searchCanvasTitles(transaction, options) {
  return searchSource(transaction, TITLE_SOURCE, options);
}

export function searchCanvasNodes(transaction, options) {
  return searchSource(transaction, NODE_SOURCE, options);
}
