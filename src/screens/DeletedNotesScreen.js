import { View } from "react-native";
import AppText from "../components/common/AppText";
import Button from "../components/common/Button";
import EmptyState from "../components/feedback/EmptyState";
import QueryErrorBanner from "../components/feedback/QueryErrorBanner";
import DeletedNoteCard from "../components/note/DeletedNoteCard";
import Screen from "../components/screen/Screen";
import ScreenList from "../components/screen/ScreenList";
import ConfirmSheet from "../components/sheet/ConfirmSheet";
import { RETENTION_DAYS } from "../domain/note/noteRules";
import { useDeletedNotes } from "../hooks/note/useDeletedNotes";
import { formatCount } from "../presentation/formatCount";
import { openSheet } from "../stores/sheetStore";
import { useStyles } from "../theme/useStyles";
import { createStyles } from "./DeletedNotesScreen.styles";

const RETENTION_MESSAGE = `Deleted notes wait here for ${RETENTION_DAYS} days, in case you want them back.`;

export default function DeletedNotesScreen() {
  const styles = useStyles(createStyles);
  const { query, restoreDeletedNote, purgeDeletedNotes } = useDeletedNotes();
  const notes = query.data ?? [];

  function confirmPurge(notes) {
    const subject =
      notes.length === 1 ? "this note" : formatCount(notes.length, "note");
    openSheet(ConfirmSheet, {
      title: `Delete ${subject} for good?`,
      message: "This can’t be undone.",
      cancelLabel: "Keep",
      confirmLabel: "Delete for good",
      onConfirm: () => purgeDeletedNotes(notes),
    });
  }

  return (
    <Screen title="Recently deleted">
      <ScreenList
        rows={notes.map((note) => ({ type: "note", key: note.id, note }))}
        renderRow={({ note }) => (
          <DeletedNoteCard
            note={note}
            onRestore={() => restoreDeletedNote(note)}
            onPurge={() => confirmPurge([note])}
          />
        )}
        ListHeaderComponent={
          <>
            <QueryErrorBanner queries={[query]} />
            {notes.length > 0 && (
              <View style={styles.introduction}>
                <AppText variant="caption" color="textSubtle">
                  {RETENTION_MESSAGE}
                </AppText>
                {notes.length > 1 && (
                  <Button
                    label="Delete all for good"
                    icon="trash-2"
                    variant="dangerLink"
                    onPress={() => confirmPurge(notes)}
                    style={styles.purgeButton}
                  />
                )}
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          query.data && (
            <EmptyState title="Nothing here." message={RETENTION_MESSAGE} />
          )
        }
      />
    </Screen>
  );
}
