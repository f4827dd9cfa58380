import { useCallback } from "react";
import EmptyState from "../components/common/EmptyState";
import QueryErrorBanner from "../components/common/QueryErrorBanner";
import Screen from "../components/common/Screen";
import ScreenScrollView from "../components/common/ScreenScrollView";
import NoteDetail from "../components/note/NoteDetail";
import { listNoteItems } from "../database/itemRepository";
import { getNote } from "../database/noteRepository";
import { useQuery } from "../hooks/useQuery";

const TABLES = ["notes", "items"];

export default function NoteScreen({ route }) {
  const { noteId } = route.params;
  const query = useQuery(
    useCallback(
      async (transaction) => ({
        note: await getNote(transaction, noteId),
        items: await listNoteItems(transaction, noteId),
      }),
      [noteId],
    ),
    TABLES,
  );

  if (query.data?.note) return <NoteDetail {...query.data} />;
  return (
    <Screen title="Note">
      <ScreenScrollView>
        <QueryErrorBanner queries={[query]} />
        {query.data && (
          <EmptyState
            title="This note is gone."
            message="It was permanently deleted. Your other notes are in Library."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
