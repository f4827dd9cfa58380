import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { TABLE } from "../../database/events";
import { listRelatedNotes } from "../../database/search/relatedNotes";
import { useQuery } from "../../hooks/data/useQuery";
import NoteSection from "./NoteSection";

// Not "notes": the list would change under the user while they type.
const TABLES = [TABLE.tags];

export default function RelatedNotes({ noteId }) {
  const navigation = useNavigation();
  const { data: notes, retry } = useQuery(
    useCallback(
      (transaction) => listRelatedNotes(transaction, noteId),
      [noteId],
    ),
    TABLES,
  );
  useEffect(() => navigation.addListener("focus", retry), [navigation, retry]);
  return <NoteSection title="Related" notes={notes} />;
}
