import { useCallback } from "react";
import { View } from "react-native";
import { TABLE } from "../../database/events";
import { restoreNote } from "../../database/notes/deletedNoteRepository";
import { clearConflictMark } from "../../database/notes/noteRepository";
import { getConflictSource } from "../../database/sync/conflictSource";
import { abbreviateText } from "../../domain/text";
import { useQuery } from "../../hooks/data/useQuery";
import { useWrite } from "../../hooks/data/useWrite";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { useStyles } from "../../theme/useStyles";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import Banner from "../feedback/Banner";
import { createStyles } from "./NoteNotices.styles";

const SOURCE_TABLES = [
  TABLE.notes,
  TABLE.items,
  TABLE.canvases,
  TABLE.canvasNodes,
];
const MAX_TITLE_LENGTH = 40;

/** The notice's `message`, and the `label` and `onPress` of a chip that opens `source`. */
function describeSource(source, { openNote, openItem, openCanvas }) {
  if (source === null)
    return {
      message:
        "You wrote this in something that has been deleted, so your words were kept here.",
    };
  const { kind, id, canvasId } = source;
  if (kind === "note")
    return {
      message:
        "This note was changed on two devices at once, so both versions were kept.",
      label: "See the other",
      onPress: () => openNote(id),
    };
  const title = `“${abbreviateText(source.title, MAX_TITLE_LENGTH)}”`;
  const describeChange = (subject) =>
    `${subject} was changed on two devices at once, so these words were kept here.`;
  if (kind === "canvasNode")
    return {
      message: describeChange(`An idea on ${title}`),
      label: "See the idea",
      onPress: () => openCanvas(canvasId, id),
    };
  return {
    message: describeChange(`The ${kind} ${title}`),
    label: `See the ${kind}`,
    onPress: () => (kind === "canvas" ? openCanvas(id) : openItem(id)),
  };
}

function ConflictNotice({ note }) {
  const navigation = useRecordNavigation();
  const runWrite = useWrite();
  const styles = useStyles(createStyles);
  const { data: source } = useQuery(
    useCallback(
      (transaction) => getConflictSource(transaction, note.conflictOfId),
      [note.conflictOfId],
    ),
    SOURCE_TABLES,
  );
  if (source === undefined) return null;

  const { message, label, onPress } = describeSource(source, navigation);
  return (
    <View style={styles.notice}>
      <Banner icon="copy" message={message} />
      <ChipRow>
        {source && <Chip label={label} onPress={onPress} />}
        <Chip
          label={source?.kind === "note" ? "Keep both" : "Keep as a note"}
          onPress={() =>
            runWrite((transaction) => clearConflictMark(transaction, note.id))
          }
        />
      </ChipRow>
    </View>
  );
}

function ConflictSourceNotice({ copyId }) {
  const { openNote } = useRecordNavigation();
  const styles = useStyles(createStyles);
  return (
    <Banner
      icon="copy"
      tone="neutral"
      message="This note has a second version. Both were kept."
      action={{ label: "See it", onPress: () => openNote(copyId) }}
      style={styles.notice}
    />
  );
}

/** Says that a note is deleted, that it is a conflict copy, or that it has one. */
export default function NoteNotices({ note, conflictCopyId }) {
  const runWrite = useWrite();
  const styles = useStyles(createStyles);

  if (note.deletedAt !== null) {
    const onPress = () =>
      runWrite((transaction) => restoreNote(transaction, note.id));
    return (
      <Banner
        icon="trash-2"
        message="This note is in Recently deleted. Restore it to edit its text."
        action={{ label: "Restore", onPress }}
        style={styles.notice}
      />
    );
  }
  if (note.conflictOfId !== null) return <ConflictNotice note={note} />;
  return conflictCopyId ? (
    <ConflictSourceNotice copyId={conflictCopyId} />
  ) : null;
}
