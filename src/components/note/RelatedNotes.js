import { useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";
import { TABLE } from "../../database/events";
import { listRelatedNotes } from "../../database/search/relatedNotes";
import { useQuery } from "../../hooks/data/useQuery";
import NoteSection from "./NoteSection";

// Not "notes": the list would change under the user while they type.
const TABLES = [TABLE.tags];

export default function RelatedNotes({ noteId }) {
  const { data: notes } = useQuery(
    useCallback(
      (transaction) => listRelatedNotes(transaction, noteId),
      [noteId],
    ),
    TABLES,
    useIsFocused(),
  );
  return <NoteSection title="Related" notes={notes} />;
}
