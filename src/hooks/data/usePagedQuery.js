import { useCallback, useRef, useState } from "react";
import { useServices } from "../useServices";
import { useQuery } from "./useQuery";

// More than a phone shows at once. Every further result delays a keystroke in search.
export const PAGE_SIZE = 12;

/**
 * `useQuery` for `queryPage(transaction, { cursor, limit })`, which resolves to
 * `{ results, nextCursor }`. After a commit it reloads every loaded row, so the
 * scroll position holds. A new `queryPage` starts from the first page.
 */
export function usePagedQuery(queryPage, tables, refreshKey) {
  const { database } = useServices();
  const loadedRange = useRef({ queryPage, limit: PAGE_SIZE });
  const [extension, setExtension] = useState(null);

  const queryLoadedRange = useCallback(
    async (transaction) => {
      if (loadedRange.current.queryPage !== queryPage)
        loadedRange.current = { queryPage, limit: PAGE_SIZE };
      const range = loadedRange.current;
      return {
        range,
        page: await queryPage(transaction, {
          cursor: null,
          limit: range.limit,
        }),
      };
    },
    [queryPage],
  );
  const {
    data: base,
    error,
    retry,
  } = useQuery(queryLoadedRange, tables, refreshKey);
  const page =
    extension && extension.base === base ? extension.page : base?.page;
  const hasMore = Boolean(page) && page.nextCursor !== null;

  // It continues the page on screen, which a newer `queryPage` may not have replaced yet.
  const loadMore = useCallback(async () => {
    if (!hasMore || base.range !== loadedRange.current) return;
    const range = loadedRange.current;
    range.limit = page.results.length + PAGE_SIZE;
    try {
      const { results, nextCursor } = await database.read((transaction) =>
        range.queryPage(transaction, {
          cursor: page.nextCursor,
          limit: PAGE_SIZE,
        }),
      );
      setExtension({
        base,
        page: { ...page, results: [...page.results, ...results], nextCursor },
      });
    } catch {
      // The reload covers the failed page, and reports the error if it recurs.
      retry();
    }
  }, [database, base, page, hasMore, retry]);

  return { page, hasMore, loadMore, error, retry };
}
