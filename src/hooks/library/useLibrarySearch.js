import { useCallback, useMemo, useState } from "react";
import { TABLE } from "../../database/events";
import { readLibraryPage } from "../../database/notes/libraryPage";
import { PREVIEW_LIMIT } from "../../database/search/librarySearch";
import { PAGE_SIZE, usePagedQuery } from "../data/usePagedQuery";
import { useTags } from "./useTags";

const TABLES = [TABLE.notes, TABLE.items, TABLE.canvases, TABLE.canvasNodes];
const NO_LIMITS = {};

/** The Library's `{ query, tag, sortOrder }` filter, and the pages that match it. */
export function useLibrarySearch() {
  const tags = useTags();
  const [{ query, tag, sortOrder }, setChoices] = useState({
    query: "",
    tag: null,
    sortOrder: "newest",
  });
  const [previewLimits, setPreviewLimits] = useState(NO_LIMITS);
  const [previousTags, setPreviousTags] = useState(tags);
  // A tag that no note has any more is deselected. This waits for a change of
  // `tags`, because a renamed tag is selected before `tags` includes it.
  if (tags !== previousTags) {
    setPreviousTags(tags);
    if (tag !== null && !tags.includes(tag))
      setChoices({ query, tag: null, sortOrder });
  }
  const filter = useMemo(
    () => ({ query, tag, sortOrder }),
    [query, tag, sortOrder],
  );

  const search = usePagedQuery(
    useCallback(
      (transaction, range) =>
        readLibraryPage(transaction, filter, { previewLimits, ...range }),
      [filter, previewLimits],
    ),
    TABLES,
  );

  const changeFilter = useCallback((changes) => {
    setChoices((choices) => ({ ...choices, ...changes }));
    setPreviewLimits(NO_LIMITS);
  }, []);

  const expandSection = useCallback((section) => {
    setPreviewLimits((limits) => ({
      ...limits,
      [section]: (limits[section] ?? PREVIEW_LIMIT) + PAGE_SIZE,
    }));
  }, []);

  return { filter, tags, search, changeFilter, expandSection };
}
