import { useCallback, useRef, useState } from "react";
import { useServices } from "../useServices";
import { useQuery } from "./useQuery";

// More than a phone shows at once. Every further result delays a keystroke in search.
export const PAGE_SIZE = 12;

/** A pagination is one `queryPage` and the number of rows requested from it so far. */
function createPagination(queryPage) {
  return { queryPage, rowCount: PAGE_SIZE };
}

function appendPage(page, nextPage) {
  return {
    ...page,
    results: [...page.results, ...nextPage.results],
    nextCursor: nextPage.nextCursor,
  };
}

/**
 * `useQuery` for `queryPage(transaction, { cursor, limit })`, which resolves to
 * `{ results, nextCursor }`. The returned `page` holds every row loaded so far.
 *
 * - `loadMore` reads the next page only, and appends it.
 * - A commit to `tables` reads all the loaded rows again as one snapshot, so the
 *   scroll position holds.
 * - A new `queryPage` starts again from the first page.
 */
export function usePagedQuery(queryPage, tables, refreshKey) {
  const { database } = useServices();
  // A ref, because a change of `rowCount` must not run `readSnapshot` again.
  const paginationRef = useRef(createPagination(queryPage));

  const readSnapshot = useCallback(
    async (transaction) => {
      if (paginationRef.current.queryPage !== queryPage)
        paginationRef.current = createPagination(queryPage);
      const pagination = paginationRef.current;
      const page = await queryPage(transaction, {
        cursor: null,
        limit: pagination.rowCount,
      });
      return { pagination, page };
    },
    [queryPage],
  );
  const {
    data: snapshot,
    error,
    retry,
  } = useQuery(readSnapshot, tables, refreshKey);

  // The result of `loadMore`, as `{ snapshot, page }`. A newer snapshot supersedes it.
  const [appended, setAppended] = useState(null);
  const hasAppendedRows = appended !== null && appended.snapshot === snapshot;
  const page = hasAppendedRows ? appended.page : snapshot?.page;
  const hasMore = Boolean(page) && page.nextCursor !== null;

  const loadMore = useCallback(async () => {
    if (!hasMore) return;
    const pagination = paginationRef.current;
    // While a new `queryPage` loads, `page` and its cursor belong to the previous one.
    if (snapshot.pagination !== pagination) return;

    // Set before the read, so that a snapshot taken meanwhile includes the next page.
    pagination.rowCount = page.results.length + PAGE_SIZE;
    try {
      const nextPage = await database.read((transaction) =>
        pagination.queryPage(transaction, {
          cursor: page.nextCursor,
          limit: PAGE_SIZE,
        }),
      );
      setAppended({ snapshot, page: appendPage(page, nextPage) });
    } catch {
      // A new snapshot includes the failed page, and sets `error` if it fails too.
      retry();
    }
  }, [database, snapshot, page, hasMore, retry]);

  return { page, hasMore, loadMore, error, retry };
}
