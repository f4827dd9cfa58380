import { useCallback, useEffect } from "react";
import { TABLE } from "../../database/events";
import { getBestNoteSuggestion } from "../../database/organize/tagReviewRepository";
import { suggestNoteTag } from "../../workflows/organize/suggestTags";
import { useQuery } from "../data/useQuery";
import { useServices } from "../useServices";

const TABLES = [TABLE.suggestions, TABLE.tags];

/** Suggests a tag for a note when it opens, and returns its best pending suggestion. */
export function useNoteSuggestion(noteId) {
  const { database } = useServices();
  useEffect(() => {
    // The user did not ask for a suggestion, so a failure only means there is none.
    suggestNoteTag(database, noteId).catch(() => {});
  }, [database, noteId]);
  return useQuery(
    useCallback(
      (transaction) => getBestNoteSuggestion(transaction, noteId),
      [noteId],
    ),
    TABLES,
  ).data;
}
