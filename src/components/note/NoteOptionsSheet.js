import { listChecklistLines } from "../../domain/note/checklistLines";
import { useNoteActions } from "../../hooks/note/useNoteActions";
import { shareText } from "../../presentation/shareText";
import { openSheet, withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import ListRow from "../common/ListRow";
import SheetContent from "../sheet/SheetContent";
import RevisionsSheet from "./RevisionsSheet";

/** The menu of `note`. `onRestore` is described in `RevisionsSheet`. */
export default function NoteOptionsSheet({
  note,
  onRestore,
  onMakeChecklist,
  onUncheckAll,
}) {
  const lines = listChecklistLines(note.body);
  const isEditable = note.deletedAt === null;
  const isPinned = note.pinnedAt !== null;
  const { togglePin } = useNoteActions({ id: note.id, isPinned });

  return (
    <SheetContent title="This note">
      <Group>
        {isEditable && (
          <ListRow
            icon="bookmark"
            title={isPinned ? "Unpin" : "Pin"}
            accessory={null}
            onPress={withSheetClosed(togglePin)}
          />
        )}
        {isEditable && lines.length === 0 && (
          <ListRow
            icon="check-square"
            title="Make a checklist"
            accessory={null}
            onPress={withSheetClosed(onMakeChecklist)}
          />
        )}
        {isEditable && lines.some((line) => line.isChecked) && (
          <ListRow
            icon="square"
            title="Untick all"
            accessory={null}
            onPress={withSheetClosed(onUncheckAll)}
          />
        )}
        <ListRow
          icon="share"
          title="Share"
          accessory={null}
          onPress={withSheetClosed(() => shareText(note.body))}
        />
        <ListRow
          icon="clock"
          title="Earlier versions"
          onPress={() => openSheet(RevisionsSheet, { note, onRestore })}
        />
      </Group>
    </SheetContent>
  );
}
