import { listItemTexts } from "../../domain/item/itemRules";
import { toParsedQuery } from "../../domain/search/parseQuery";
import { ITEM } from "../entities";
import {
  NOTE_COLUMNS,
  NOTE_PREVIEW_COLUMNS,
  toNoteCard,
} from "../notes/noteCards";
import { parseRow } from "../records";
import { readMatchPage, readTablePage } from "./searchPage";

const NOTE_SOURCE = {
  table: "notes",
  searchTable: "noteSearch",
  columns: NOTE_COLUMNS,
  getTexts: (row) => [row.body, ...JSON.parse(row.tags)],
};

const NOTE_PREVIEW_SOURCE = {
  ...NOTE_SOURCE,
  columns: NOTE_PREVIEW_COLUMNS,
  condition: "deletedAt IS NULL",
};

const ITEM_SOURCE = {
  table: "items",
  searchTable: "itemSearch",
  columns: "items.*",
  getTexts: (row) =>
    listItemTexts({ ...row, subtasks: JSON.parse(row.subtasks) }),
};

/**
 * Returns `{ results, nextCursor }`: a page of note cards in order of creation.
 * A blank `query` lists notes. `nextCursor` is null on the last page.
 */
export async function searchNotes(transaction, options) {
  const request = createRequest(options);
  const hasQuery = request.clauses.length > 0;
  const source = hasQuery ? NOTE_SOURCE : NOTE_PREVIEW_SOURCE;
  const readPage =
    hasQuery || request.tag !== null ? readMatchPage : readTablePage;
  const { rows, nextCursor } = await readPage(transaction, source, request);
  const results = rows.map((row) => toNoteCard(row, request.query));
  return { results, nextCursor };
}

/**
 * Returns `{ results, nextCursor }`: a page of the items whose text matches,
 * and whose note has `tag` if one is given. A blank `query` matches none.
 */
export async function searchItems(transaction, options) {
  const request = createRequest(options);
  if (request.clauses.length === 0) return { results: [], nextCursor: null };
  const { rows, nextCursor } = await readMatchPage(
    transaction,
    ITEM_SOURCE,
    request,
  );
  return { results: rows.map((row) => parseRow(ITEM, row)), nextCursor };
}

export function createRequest({
  query = "",
  tag = null,
  sortOrder = "newest",
  cursor = null,
  limit = 20,
  ...restrictions
} = {}) {
  const { clauses } = toParsedQuery(query);
  return { ...restrictions, query, clauses, tag, sortOrder, cursor, limit };
}
