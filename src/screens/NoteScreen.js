import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import CleanupChip from "../components/ai/CleanupChip";
import { createNoteTarget } from "../components/ai/cleanupTargets";
import Group from "../components/common/Group";
import IconButton from "../components/common/IconButton";
import SectionLabel from "../components/common/SectionLabel";
import FieldMessage from "../components/feedback/FieldMessage";
import ItemRow from "../components/item/ItemRow";
import NoteActions from "../components/note/NoteActions";
import NoteBody from "../components/note/NoteBody";
import NoteLinks from "../components/note/NoteLinks";
import NoteNotices from "../components/note/NoteNotices";
import NoteOptionsSheet from "../components/note/NoteOptionsSheet";
import NoteTags from "../components/note/NoteTags";
import NoteTimes from "../components/note/NoteTimes";
import RelatedNotes from "../components/note/RelatedNotes";
import RevertEditsChip from "../components/note/RevertEditsChip";
import AfterFirstFrame from "../components/screen/AfterFirstFrame";
import MissingRecordScreen from "../components/screen/MissingRecordScreen";
import Screen from "../components/screen/Screen";
import ScreenFooter from "../components/screen/ScreenFooter";
import ScreenScrollView from "../components/screen/ScreenScrollView";
import UnsavedTextGuard from "../components/screen/UnsavedTextGuard";
import { TABLE } from "../database/events";
import { listNoteItems } from "../database/item/itemRepository";
import { findConflictCopyId } from "../database/notes/conflictCopyRepository";
import { getNote } from "../database/notes/noteRepository";
import { useQuery } from "../hooks/data/useQuery";
import { useChecklistActions } from "../hooks/note/useChecklistActions";
import { useNoteEditor } from "../hooks/note/useNoteEditor";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { useTheme } from "../theme/useTheme";
import { createStyles } from "./NoteScreen.styles";

const TABLES = [TABLE.notes, TABLE.items];
const MIN_WINDOW_HEIGHT_FOR_FOOTER = 640;
const EMPTIED_MESSAGE =
  "A note can’t be empty, so its last text is kept. To remove the note, use Delete.";

async function getNoteDetail(transaction, noteId) {
  const [note, items, conflictCopyId] = await Promise.all([
    getNote(transaction, noteId),
    listNoteItems(transaction, noteId),
    findConflictCopyId(transaction, noteId),
  ]);
  return { note, items, conflictCopyId };
}

/** Until `isLoaded`, `note` has only the fields that its text needs. */
function NoteDetail({ note, items = [], conflictCopyId, isLoaded }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  const editor = useNoteEditor(note);
  const { convertToChecklist, uncheckAll } = useChecklistActions(editor);
  const currentNote = editor.isEmptied ? note : { ...note, body: editor.text };
  const isDeleted = note.deletedAt !== null;
  // Stacked tiles, or a short window, would leave the text too little room above a footer.
  const { shouldStack } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const hasFooter =
    !isDeleted && !shouldStack && windowHeight >= MIN_WINDOW_HEIGHT_FOR_FOOTER;

  // An effect, so that `UnsavedTextGuard` has seen the discarded text before the screen closes.
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function closeDeletedNote() {
    editor.discard();
    setIsClosing(true);
  }

  function openOptions() {
    if (!isLoaded) return;
    editor.flush();
    openSheet(NoteOptionsSheet, {
      note: currentNote,
      onRestore: editor.restoreRevision,
      onMakeChecklist: convertToChecklist,
      onUncheckAll: uncheckAll,
    });
  }

  const actions = !isDeleted && (
    <NoteActions
      note={currentNote}
      editor={editor}
      onDeleted={closeDeletedNote}
    />
  );

  return (
    <Screen
      title="Note"
      headerActions={
        <IconButton
          label="More options"
          icon="more-horizontal"
          onPress={openOptions}
        />
      }
    >
      <UnsavedTextGuard editor={editor} />
      <View style={styles.notices}>
        <FieldMessage message={editor.errorMessage} />
        {editor.isEmptied && (
          <FieldMessage message={EMPTIED_MESSAGE} isError={false} />
        )}
      </View>
      <ScreenScrollView>
        <NoteNotices note={note} conflictCopyId={conflictCopyId} />
        <NoteBody editor={editor} isReadOnly={isDeleted} />
        <AfterFirstFrame isReady={isLoaded}>
          <NoteLinks body={note.body} />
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
          {!hasFooter && actions}
        </AfterFirstFrame>
      </ScreenScrollView>
      <AfterFirstFrame isReady={isLoaded}>
        {hasFooter && <ScreenFooter>{actions}</ScreenFooter>}
      </AfterFirstFrame>
    </Screen>
  );
}

export default function NoteScreen({ route }) {
  const { noteId, initialBody } = route.params;
  const query = useQuery(
    useCallback((transaction) => getNoteDetail(transaction, noteId), [noteId]),
    TABLES,
  );
  if (query.data?.note) return <NoteDetail {...query.data} isLoaded />;
  if (initialBody && !query.data && !query.error) {
    const note = {
      id: noteId,
      body: initialBody,
      deletedAt: null,
      conflictOfId: null,
    };
    return <NoteDetail note={note} isLoaded={false} />;
  }
  return (
    <MissingRecordScreen
      title="Note"
      query={query}
      message="Your other notes are in Library."
    />
  );
}
