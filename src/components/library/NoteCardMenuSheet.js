import { useCallback } from "react";
import { TABLE } from "../../database/events";
import { getNote } from "../../database/notes/noteRepository";
import { abbreviateText } from "../../domain/text";
import { useQuery } from "../../hooks/data/useQuery";
import { useNoteActions } from "../../hooks/note/useNoteActions";
import { openSheet, withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import QueryErrorBanner from "../feedback/QueryErrorBanner";
import MakeTaskSheet from "../item/MakeTaskSheet";
import SheetContent from "../sheet/SheetContent";

const TABLES = [TABLE.notes];
const MAX_SUBTITLE_LENGTH = 60;

/** The long-press menu of `card`, a result of `toNoteCard`. */
export default function NoteCardMenuSheet({ card }) {
  const { togglePin, deleteNote } = useNoteActions(card);
  const noteQuery = useQuery(
    useCallback((transaction) => getNote(transaction, card.id), [card.id]),
    TABLES,
  );
  const text = (card.title ?? card.snippet).map(({ text }) => text).join("");
  return (
    <SheetContent
      title="This note"
      subtitle={abbreviateText(text, MAX_SUBTITLE_LENGTH)}
    >
      <QueryErrorBanner queries={[noteQuery]} />
      <Group>
        <ListRow
          icon="bookmark"
          title={card.isPinned ? "Unpin" : "Pin"}
          accessory={null}
          onPress={withSheetClosed(togglePin)}
        />
        <ListRow
          icon="check-circle"
          title="Make task"
          disabled={!noteQuery.data}
          onPress={() => openSheet(MakeTaskSheet, { note: noteQuery.data })}
        />
        <ListRow
          icon="trash-2"
          title="Delete"
          color="danger"
          accessory={null}
          onPress={withSheetClosed(deleteNote)}
        />
      </Group>
    </SheetContent>
  );
}
