import { View } from "react-native";
import { restoreNote } from "../../database/notes/deletedNoteRepository";
import { clearConflictMark } from "../../database/notes/noteRepository";
import { useWrite } from "../../hooks/data/useWrite";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useStyles } from "../../theme/useStyles";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Banner from "../feedback/Banner";
import { createStyles } from "./NoteNotices.styles";

/** Says that a note is deleted, or that it is a conflict copy. */
export default function NoteNotices({ note }) {
  const { openNote } = useRecordNavigation();
  const runWrite = useWrite();
  const styles = useStyles(createStyles);

  if (note.deletedAt !== null) {
    const onPress = () =>
      runWrite((transaction) => restoreNote(transaction, note.id));
    return (
      <Banner
        icon="trash-2"
        message="This note is in Recently deleted."
        action={{ label: "Restore", onPress }}
        style={styles.notice}
      />
    );
  }
  if (note.conflictOfId === null) return null;
  return (
    <View style={styles.notice}>
      <Banner
        icon="copy"
        message="This note was changed on two devices at once, so both versions were kept."
      />
      <ChipRow>
        <Chip
          label="See the other"
          onPress={() => openNote(note.conflictOfId)}
        />
        <Chip
          label="Keep both"
          onPress={() =>
            runWrite((transaction) => clearConflictMark(transaction, note.id))
          }
        />
      </ChipRow>
    </View>
  );
}
