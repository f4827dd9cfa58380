import { removeStopWords } from "../../domain/search/keywords";
import {
  searchCanvasNodes,
  searchCanvasTitles,
} from "./canvasSearchRepository";
import { listPartialMatches } from "./noteRetrieval";
import { searchItems, searchNotes } from "./searchRepository";
import { findSpellingCorrection } from "./spellingRepository";

export const PREVIEW_LIMIT = 8;
// A longer query is pasted text, and highlighting each of its words is slow.
const MAX_APPROXIMATE_QUERY_LENGTH = 200;
const TWO_WORDS = /^\s*(\S+)\s+(\S+)\s*$/;

const SEARCH_BY_SECTION = {
  notes: searchNotes,
  items: searchItems,
  canvases: searchCanvasTitles,
  nodes: searchCanvasNodes,
};

async function searchSection(transaction, section, options) {
  const { results, nextCursor } = await SEARCH_BY_SECTION[section](
    transaction,
    options,
  );
  return {
    results: results.map((match) => ({ section, match })),
    nextCursor:
      nextCursor === null
        ? null
        : { section, query: options.query, sortKey: nextCursor },
  };
}

async function searchAllSections(
  transaction,
  filter,
  { previewLimits, limit },
) {
  const pages = await Promise.all(
    Object.keys(SEARCH_BY_SECTION).map(async (section) => {
      const previewLimit = previewLimits[section] ?? PREVIEW_LIMIT;
      const page = await searchSection(transaction, section, {
        ...filter,
        limit: Math.max(limit, previewLimit),
      });
      return { ...page, section, previewLimit };
    }),
  );
  // Only the last section with matches pages on scroll.
  const previews = pages.filter((page) => page.results.length > 0);
  const lastPage = previews.pop();
  const isTruncated = (page) =>
    page.nextCursor !== null || page.results.length > page.previewLimit;
  return {
    results: [
      ...previews.flatMap((page) => page.results.slice(0, page.previewLimit)),
      ...(lastPage?.results ?? []),
    ],
    nextCursor: lastPage?.nextCursor ?? null,
    truncatedSections: previews.filter(isTruncated).map((page) => page.section),
  };
}

/** `query` without its stop words, so that a question works too, and with its spelling corrected. */
async function findKeywordQuery(transaction, query) {
  const keywordQuery = removeStopWords(query) || query;
  return (
    (await findSpellingCorrection(transaction, keywordQuery)) ?? keywordQuery
  );
}

/** The page for a `filter` that matches nothing, or null if nothing is close either. */
async function searchApproximately(transaction, filter, options) {
  if (filter.query.length > MAX_APPROXIMATE_QUERY_LENGTH) return null;
  const keywordQuery = await findKeywordQuery(transaction, filter.query);
  // "hair cut" can be a note's "haircut".
  const joinedQuery = filter.query.replace(TWO_WORDS, "$1$2");
  for (const query of new Set([joinedQuery, keywordQuery])) {
    if (query === filter.query) continue;
    const page = await searchAllSections(
      transaction,
      { ...filter, query },
      options,
    );
    if (page.results.length > 0)
      return { ...page, approximation: { query, isPartial: false } };
  }
  // The ranking cannot filter by tag.
  if (filter.tag) return null;
  const cards = await listPartialMatches(
    transaction,
    keywordQuery,
    options.limit,
  );
  if (cards.length === 0) return null;
  return {
    results: cards.map((match) => ({ section: "notes", match })),
    nextCursor: null,
    truncatedSections: [],
    approximation: { query: keywordQuery, isPartial: true },
  };
}

/**
 * A page of `{ section, match }` across notes, items and canvases. Sections
 * before the last are cut to `previewLimits`, so that the later ones stay in
 * reach. When nothing matches, the results are those of `approximation.query`,
 * and if `approximation.isPartial`, they have only some of its words.
 */
export async function searchLibrary(
  transaction,
  filter,
  { previewLimits = {}, cursor = null, limit },
) {
  if (cursor) {
    return searchSection(transaction, cursor.section, {
      ...filter,
      query: cursor.query,
      cursor: cursor.sortKey,
      limit,
    });
  }
  const options = { previewLimits, limit };
  const page = await searchAllSections(transaction, filter, options);
  const approximatePage =
    page.results.length === 0
      ? await searchApproximately(transaction, filter, options)
      : null;
  return { ...page, approximation: null, ...approximatePage, filter };
}
