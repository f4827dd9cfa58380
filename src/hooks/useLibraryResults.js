import { useCallback, useMemo, useState } from "react";
import { PREVIEW_LIMIT, searchLibrary } from "../database/librarySearch";
import { useDateFormat, useToday } from "../stores/clockStore";
import { buildLibraryRows } from "../utils/libraryRows";
import { PAGE_SIZE, usePagedQuery } from "./usePagedQuery";

const TABLES = ["notes", "items", "canvases", "canvasNodes"];
const NO_LIMITS = {};

/** The rows of the Library list, and the `usePagedQuery` result behind them. */
export function useLibraryResults({ query, tag, sortOrder }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const filter = useMemo(
    () => ({ query, tag, sortOrder }),
    [query, tag, sortOrder],
  );
  const [expansion, setExpansion] = useState(null);
  const previewLimits =
    expansion?.filter === filter ? expansion.limits : NO_LIMITS;

  const search = usePagedQuery(
    useCallback(
      (transaction, range) =>
        searchLibrary(transaction, filter, { previewLimits, ...range }),
      [filter, previewLimits],
    ),
    TABLES,
  );
  const { page } = search;
  const rows = useMemo(
    () => (page ? buildLibraryRows(page, { today, dateFormat }) : []),
    [page, today, dateFormat],
  );

  function expandSection(section) {
    const limit = (previewLimits[section] ?? PREVIEW_LIMIT) + PAGE_SIZE;
    setExpansion({ filter, limits: { ...previewLimits, [section]: limit } });
  }

  return { rows, search, expandSection };
}
