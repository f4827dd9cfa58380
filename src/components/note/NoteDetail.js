import { useCallback } from "react";
import { View } from "react-native";
import { saveEditedBody } from "../../database/notes/noteRepository";
import { useTextEditor } from "../../hooks/editor/useTextEditor";
import { useUnsavedTextGuard } from "../../hooks/editor/useUnsavedTextGuard";
import { useErasureUndo } from "../../hooks/note/useErasureUndo";
import { shareText } from "../../presentation/shareText";
import { useStyles } from "../../theme/useStyles";
import CleanupChip from "../ai/CleanupChip";
import { createNoteTarget } from "../ai/cleanupTargets";
import AppTextInput from "../common/AppTextInput";
import Group from "../common/Group";
import IconButton from "../common/IconButton";
import SectionLabel from "../common/SectionLabel";
import FieldMessage from "../feedback/FieldMessage";
import ItemRow from "../item/ItemRow";
import Screen from "../screen/Screen";
import ScreenScrollView from "../screen/ScreenScrollView";
import NoteActions from "./NoteActions";
import { createStyles } from "./NoteDetail.styles";
import NoteNotices from "./NoteNotices";
import NoteTags from "./NoteTags";
import NoteTimes from "./NoteTimes";
import RelatedNotes from "./RelatedNotes";
import RevertEditsChip from "./RevertEditsChip";

const EMPTIED_MESSAGE =
  "A note can’t be empty, so its last text is kept. To remove the note, use Delete.";

export default function NoteDetail({ note, items }) {
  const styles = useStyles(createStyles);

  const editor = useTextEditor(
    note.body,
    useCallback(
      (transaction, body, baseBody) =>
        saveEditedBody(transaction, note.id, body, baseBody),
      [note.id],
    ),
  );
  useUnsavedTextGuard(Boolean(editor.errorMessage), editor.discard);
  useErasureUndo(note.id, editor);
  const currentNote = editor.isEmptied ? note : { ...note, body: editor.text };
  const isDeleted = note.deletedAt !== null;

  return (
    <Screen
      title="Note"
      headerActions={
        <IconButton
          label="Share"
          icon="share"
          onPress={() => shareText(currentNote.body)}
        />
      }
    >
      <View style={styles.notices}>
        <FieldMessage message={editor.errorMessage} />
        {editor.isEmptied && (
          <FieldMessage message={EMPTIED_MESSAGE} isError={false} />
        )}
      </View>
      <ScreenScrollView>
        <NoteNotices note={note} />
        <AppTextInput
          label="Note text"
          placeholder="Write something new"
          variant="editor"
          multiline
          scrollEnabled={false}
          readOnly={isDeleted}
          value={editor.text}
          onChangeText={editor.changeText}
          onBlur={editor.flush}
          style={styles.input}
        />
        <NoteTags note={note}>
          {!isDeleted && note.source === "dictated" && (
            <CleanupChip
              text={currentNote.body}
              target={createNoteTarget(note.id)}
            />
          )}
          {!isDeleted && <RevertEditsChip editor={editor} />}
        </NoteTags>
        <NoteTimes note={note} />
        {items.length > 0 && (
          <View>
            <SectionLabel title="In your planner" />
            <Group>
              {items.map((item) => (
                <ItemRow key={item.id} item={item} />
              ))}
            </Group>
          </View>
        )}
        <RelatedNotes noteId={note.id} />
        {!isDeleted && <NoteActions note={currentNote} />}
      </ScreenScrollView>
    </Screen>
  );
}
