import { useCallback, useRef, useState } from "react";
import { useQuery } from "./useQuery";
import { useServices } from "./useServices";

export const PAGE_SIZE = 20;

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
    (transaction) => {
      if (loadedRange.current.queryPage !== queryPage) {
        loadedRange.current = { queryPage, limit: PAGE_SIZE };
      }
      return queryPage(transaction, {
        cursor: null,
        limit: loadedRange.current.limit,
      });
    },
    [queryPage],
  );
  const {
    data: base,
    error,
    retry,
  } = useQuery(queryLoadedRange, tables, refreshKey);
  const page = extension && extension.base === base ? extension : base;
  const hasMore = Boolean(page) && page.nextCursor !== null;

  async function loadMore() {
    if (!hasMore) return;
    loadedRange.current.limit = page.results.length + PAGE_SIZE;
    try {
      const nextPage = await database.read((transaction) =>
        queryPage(transaction, { cursor: page.nextCursor, limit: PAGE_SIZE }),
      );
      setExtension({
        ...page,
        ...nextPage,
        base,
        results: [...page.results, ...nextPage.results],
      });
    } catch {
      // The reload covers the failed page, and reports the error if it recurs.
      retry();
    }
  }

  return { page, hasMore, loadMore, error, retry };
}
