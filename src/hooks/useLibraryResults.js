import { useCallback, useMemo } from "react";
import {
  searchCanvasNodes,
  searchCanvasTitles,
} from "../database/canvasSearchRepository";
import { searchItems, searchNotes } from "../database/searchRepository";
import { useDateFormat, useToday } from "../stores/clockStore";
import { buildLibraryRows } from "../utils/libraryRows";
import { usePagedQuery } from "./usePagedQuery";

const NOTE_TABLES = ["notes", "items"];
const CANVAS_TABLES = ["canvases", "canvasNodes"];

/** Pages `search` for `filter`. Each page carries the filter that produced it. */
function useSearchSection(search, filter, tables) {
  const queryPage = useCallback(
    async (transaction, range) => ({
      ...(await search(transaction, { ...filter, ...range })),
      filter,
    }),
    [search, filter],
  );
  return usePagedQuery(queryPage, tables);
}

/** The rows of the Library list. `shownFilter` is the filter that they reflect. */
export function useLibraryResults({ query, tag, sortOrder }) {
  const today = useToday();
  const dateFormat = useDateFormat();
  const filter = useMemo(
    () => ({ query, tag, sortOrder }),
    [query, tag, sortOrder],
  );
  const sections = {
    notes: useSearchSection(searchNotes, filter, NOTE_TABLES),
    items: useSearchSection(searchItems, filter, NOTE_TABLES),
    canvases: useSearchSection(searchCanvasTitles, filter, CANVAS_TABLES),
    nodes: useSearchSection(searchCanvasNodes, filter, CANVAS_TABLES),
  };
  const queries = Object.values(sections);
  // Reads finish in order, so the last section's filter applies to all of them.
  const shownFilter = queries.at(-1).page?.filter;
  return {
    ...buildLibraryRows(sections, { today, dateFormat }),
    shownFilter,
    queries,
  };
}
