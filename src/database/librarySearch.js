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
  const page = { results: [], nextCursor: null, truncatedSections: [] };
  // In reverse, because only the last section with matches pages on scroll.
  for (const section of Object.keys(SEARCH_BY_SECTION).reverse()) {
    const isLast = page.results.length === 0;
    const sectionLimit = isLast
      ? limit
      : (previewLimits[section] ?? PREVIEW_LIMIT);
    const { results, nextCursor } = await searchSection(transaction, section, {
      ...filter,
      limit: sectionLimit,
    });
    page.results.unshift(...results);
    if (isLast) page.nextCursor = nextCursor;
    else if (nextCursor) page.truncatedSections.push(section);
  }
  return page;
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
      ? await findSpellingCorrection(transaction, filter.query)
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
