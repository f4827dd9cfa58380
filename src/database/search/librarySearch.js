import { removeStopWords } from "../../domain/keywords";
import {
  searchCanvasNodes,
  searchCanvasTitles,
} from "./canvasSearchRepository";
import { searchItems, searchNotes } from "./searchRepository";
import { findSpellingCorrection } from "./spellingRepository";

export const PREVIEW_LIMIT = 8;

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
async function findFallbackQuery(transaction, query) {
  const keywordQuery = removeStopWords(query) || query;
  const fallbackQuery =
    (await findSpellingCorrection(transaction, keywordQuery)) ?? keywordQuery;
  return fallbackQuery === query ? null : fallbackQuery;
}

/**
 * A page of `{ section, match }` across notes, items and canvases. Sections
 * before the last are cut to `previewLimits`, so that the later ones stay in
 * reach. When nothing matches, the results are those of `spellingCorrection`.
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
  const page = await searchAllSections(transaction, filter, {
    previewLimits,
    limit,
  });
  const spellingCorrection =
    page.results.length === 0
      ? await findFallbackQuery(transaction, filter.query)
      : null;
  if (spellingCorrection === null)
    return { ...page, filter, spellingCorrection };
  const correctedPage = await searchAllSections(
    transaction,
    { ...filter, query: spellingCorrection },
    { previewLimits, limit },
  );
  return { ...correctedPage, filter, spellingCorrection };
}
