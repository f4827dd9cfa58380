import { useCallback, useMemo } from "react";
import { searchItems, searchNotes } from "../database/searchRepository";
import { useDateFormat, useToday } from "../stores/clockStore";
import { buildLibraryRows } from "../utils/libraryRows";
import { usePagedQuery } from "./usePagedQuery";

const TABLES = ["notes", "items"];

/** Pages `search` for `filter`. Each page carries the filter that produced it. */
function useSearchSection(search, filter) {
  const queryPage = useCallback(
    async (transaction, range) => ({
      ...(await search(transaction, { ...filter, ...range })),
      filter,
    }),
    [search, filter],
  );
  return usePagedQuery(queryPage, TABLES);
}

/** The rows of the Library list. `shownFilter` is the filter that they reflect. */
export function useLibraryResults({ query, tag, sortOrder }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const filter = useMemo(
    () => ({ query, tag, sortOrder }),
    [query, tag, sortOrder],
  );
  const notes = useSearchSection(searchNotes, filter);
  const items = useSearchSection(searchItems, filter);
  const { rows, loadMore } = buildLibraryRows(
    { notes, items },
    { today, dateFormat },
  );
  return {
    rows,
    loadMore,
    shownFilter: items.page?.filter,
    queries: [notes, items],
  };
}
