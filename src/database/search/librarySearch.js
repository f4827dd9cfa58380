import { removeStopWords } from "../../domain/search/keywords";
import { listSubstituteWords } from "../../domain/search/matchedWords";
import { createParsedQuery } from "../../domain/search/parseQuery";
import {
  listSearchTiers,
  listTopicTiers,
} from "../../domain/search/searchTiers";
import { rankByKeywords } from "./keywordRanking";
import { listQueryKeywords } from "./queryKeywords";
import {
  createSectionCursor,
  omitEmptyTiers,
  readSectionPage,
  SECTIONS,
} from "./searchSections";
import { findSpellingCorrection } from "./spellingRepository";

export const PREVIEW_LIMIT = 8;
// A longer query is pasted text, and highlighting each of its words is slow.
const MAX_APPROXIMATE_QUERY_LENGTH = 200;

/** `listTiers(section)` returns or resolves to the tiers to search in `section`. */
async function searchAllSections(transaction, request, listTiers) {
  const { filter, previewLimits, limit } = request;
  const pages = await Promise.all(
    Object.keys(SECTIONS).map(async (section) => {
      const previewLimit = previewLimits[section] ?? PREVIEW_LIMIT;
      const page = await readSectionPage(
        transaction,
        filter,
        createSectionCursor(section, await listTiers(section)),
        Math.max(limit, previewLimit),
      );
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

function searchEachTier(transaction, request, tiers) {
  return searchAllSections(transaction, request, (section) =>
    omitEmptyTiers(transaction, section, tiers, request.filter.tag),
  );
}

/** `page` labelled with how it differs from what was typed, or null if it is empty. */
function labelPage(page, { query, highlightedQuery, isPartial }) {
  if (page.results.length === 0) return null;
  const substituteWords = listSubstituteWords(page.results, query);
  return {
    ...page,
    highlightedQuery,
    approximation: { query, isPartial, substituteWords },
  };
}

async function searchTiers(transaction, request, query, tiers) {
  if (tiers.length === 0) return null;
  const page = await searchEachTier(transaction, request, tiers);
  return labelPage(page, {
    query,
    highlightedQuery: tiers.at(-1).query,
    isPartial: false,
  });
}

/** The records that contain some keywords of `query`, best first, or null. */
async function searchPartially(transaction, request, query) {
  const keywords = await listQueryKeywords(transaction, query);
  if (keywords.length < 2) return null;
  const highlightedQuery = createParsedQuery(
    keywords.map(({ looseClause }) => looseClause),
  );
  const page = await searchAllSections(
    transaction,
    request,
    async (section) => {
      const { searchTable } = SECTIONS[section];
      const matches = await rankByKeywords(transaction, searchTable, keywords);
      const sortKeys = matches.map(({ sortKey }) => sortKey);
      return [{ query: highlightedQuery, sortKeys }];
    },
  );
  return labelPage(page, { query, highlightedQuery, isPartial: true });
}

/** The page for a filter that matches nothing, or null if nothing is close either. */
async function searchApproximately(transaction, request) {
  const { query, tag } = request.filter;
  if (query.length > MAX_APPROXIMATE_QUERY_LENGTH) return null;
  const keywordQuery = removeStopWords(query) || query;
  const keywordPage = await searchTiers(transaction, request, keywordQuery, [
    ...(keywordQuery === query ? [] : listSearchTiers(keywordQuery)),
    ...listTopicTiers(keywordQuery),
  ]);
  if (keywordPage) return keywordPage;

  const correction = await findSpellingCorrection(transaction, keywordQuery);
  if (correction !== null) {
    const tiers = listSearchTiers(correction);
    const page = await searchTiers(transaction, request, correction, tiers);
    if (page) return page;
  }
  // The ranking cannot filter by tag.
  if (tag) return null;
  return searchPartially(transaction, request, keywordQuery);
}

/**
 * A page of `{ section, match, query }` across notes, items and canvases, where
 * `query` is the parsed query that found the match. Sections before the last are
 * cut to `previewLimits`, so that the later ones stay in reach.
 *
 * `highlightedQuery` covers every result, and `substituteWords` are the synonyms
 * that results matched by. When nothing matches,
 * the results are those of `approximation.query`, with its own `substituteWords`,
 * and if `approximation.isPartial`, they have only some of its words.
 */
export async function searchLibrary(
  transaction,
  filter,
  { previewLimits = {}, cursor = null, limit },
) {
  if (cursor) return readSectionPage(transaction, filter, cursor, limit);
  const { query = "" } = filter;
  const request = { filter, previewLimits, limit };
  const tiers = listSearchTiers(query);
  const page = await searchEachTier(transaction, request, tiers);
  const approximatePage =
    page.results.length === 0 && tiers[0].query.clauses.length > 0
      ? await searchApproximately(transaction, request)
      : null;
  const widenedResults = page.results.filter(
    (result) => result.query !== tiers[0].query,
  );
  return {
    ...page,
    highlightedQuery: tiers.at(-1).query,
    substituteWords: listSubstituteWords(widenedResults, query),
    approximation: null,
    ...approximatePage,
    filter,
  };
}
