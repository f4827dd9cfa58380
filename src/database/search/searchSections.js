import { createMatchExpression } from "../../domain/search/matchExpression";
import { SELECT_LATER_OCCURRENCES } from "../item/laterOccurrences";
import {
  searchCanvasNodes,
  searchCanvasTitles,
} from "./canvasSearchRepository";
import { searchItems, searchNotes } from "./searchRepository";

// Such a task matches whenever its note does, and the note's card leads to it.
const REPEATS_ITS_NOTE = `items.subtasks = '[]' AND EXISTS (
  SELECT 1 FROM notes WHERE notes.id = items.noteId AND notes.deletedAt IS NULL
  AND trim(notes.body, ' .' || char(10)) = trim(items.title, ' .') COLLATE NOCASE)`;

// The later occurrence has the same text, so it matches the same queries.
const HAS_EQUAL_LATER_OCCURRENCE = `EXISTS (${SELECT_LATER_OCCURRENCES}
  AND later.subtasks = items.subtasks AND later.noteId IS items.noteId)`;

/** Library's sections in display order. Each SQL condition's rows precede the next one's. */
export const SECTIONS = {
  notes: { search: searchNotes, searchTable: "noteSearch" },
  items: {
    search: searchItems,
    searchTable: "itemSearch",
    conditions: [
      `items.status IS NOT 'done' AND NOT (${REPEATS_ITS_NOTE})`,
      `items.status = 'done' AND NOT (${REPEATS_ITS_NOTE}) AND NOT ${HAS_EQUAL_LATER_OCCURRENCE}`,
    ],
  },
  canvases: { search: searchCanvasTitles, searchTable: "canvasSearch" },
  nodes: { search: searchCanvasNodes, searchTable: "nodeSearch" },
};

/**
 * Returns `tiers` without those that cannot match in `section`. One statement tests
 * the first tier, and the others together. Notes are not tested, because their
 * first tier usually fills the page.
 */
export async function omitEmptyTiers(transaction, section, tiers, tag) {
  const [firstTier, ...widerTiers] = tiers;
  if (section === "notes" || widerTiers.length === 0) return tiers;
  const { searchTable } = SECTIONS[section];
  const matchExists = `EXISTS (SELECT 1 FROM ${searchTable} WHERE ${searchTable} MATCH ?)`;
  const firstClauses = firstTier.query.clauses;
  const widestClauses = tiers.at(-1).query.clauses;
  const { hasFirstMatch, hasWiderMatch } = await transaction.getFirst(
    `SELECT ${matchExists} AS hasFirstMatch, ${matchExists} AS hasWiderMatch`,
    [
      createMatchExpression(firstClauses, tag).expression,
      createMatchExpression(widestClauses, tag, firstClauses).expression,
    ],
  );
  return [
    ...(hasFirstMatch ? [firstTier] : []),
    ...(hasWiderMatch ? widerTiers : []),
  ];
}

/** Returns the cursor of the first page of `section`. `passes` are the searches still to run. */
export function createSectionCursor(section, tiers) {
  const { conditions = ["TRUE"] } = SECTIONS[section];
  const passes = conditions.flatMap((condition) =>
    tiers.map((tier) => ({ ...tier, condition })),
  );
  return { section, passes, passCursor: null };
}

/** Returns `{ results, nextCursor }`, where a result is `{ section, match, query }`. */
export async function readSectionPage(transaction, filter, cursor, limit) {
  const { section, passes } = cursor;
  const results = [];
  for (const [index, pass] of passes.entries()) {
    const remainingCount = limit - results.length;
    // On a full page, one row tells whether another page exists.
    const page = await SECTIONS[section].search(transaction, {
      ...filter,
      ...pass,
      cursor: index === 0 ? cursor.passCursor : null,
      limit: Math.max(1, remainingCount),
    });
    if (page.results.length === 0) continue;
    const createPage = (passCursor) => ({
      results,
      nextCursor: { section, passes: passes.slice(index), passCursor },
    });
    if (remainingCount === 0) return createPage(null);
    for (const match of page.results)
      results.push({ section, match, query: pass.query });
    if (page.nextCursor !== null) return createPage(page.nextCursor);
  }
  return { results, nextCursor: null };
}
