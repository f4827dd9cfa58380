import { useCallback } from "react";
import NoteDetail from "../components/note/NoteDetail";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import { listNoteItems } from "../database/item/itemRepository";
import { getNote } from "../database/notes/noteRepository";
import { useQuery } from "../hooks/data/useQuery";

const TABLES = ["notes", "items"];

async function getNoteDetail(transaction, noteId) {
  return {
    note: await getNote(transaction, noteId),
    items: await listNoteItems(transaction, noteId),
  };
}

export default function NoteScreen({ route }) {
  const { noteId } = route.params;
  const query = useQuery(
    useCallback((transaction) => getNoteDetail(transaction, noteId), [noteId]),
    TABLES,
  );
  if (query.data?.note) return <NoteDetail {...query.data} />;
  return (
    <MissingRecordScreen
      title="Note"
      query={query}
      message="Your other notes are in Library."
    />
  );
}
