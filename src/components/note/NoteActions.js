import { View } from "react-native";
import { useNoteActions } from "../../hooks/note/useNoteActions";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { openSheet } from "../../stores/sheetStore";
import { useStyles } from "../../theme/useStyles";
import AddToCanvasSheet from "../canvas/AddToCanvasSheet";
import ActionTile from "../common/ActionTile";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import MakeEventSheet from "../item/MakeEventSheet";
import MakeTaskSheet from "../item/MakeTaskSheet";
import { createStyles } from "./NoteActions.styles";

export default function NoteActions({ note, editor, onDeleted }) {
  const styles = useStyles(createStyles);
  const { deleteNote } = useNoteActions(note);

  const flushAndDelete = useSingleFlight(async () => {
    await editor.flush();
    if (await deleteNote()) onDeleted();
  });

  return (
    <View style={styles.container}>
      <ButtonRow>
        <ActionTile
          label="Make task"
          icon="check-circle"
          onPress={() => openSheet(MakeTaskSheet, { note })}
        />
        <ActionTile
          label="Make event"
          icon="calendar"
          onPress={() => openSheet(MakeEventSheet, { note })}
        />
        <ActionTile
          label="Add to canvas"
          icon="map"
          onPress={() => openSheet(AddToCanvasSheet, { note })}
        />
      </ButtonRow>
      <Button
        label="Delete"
        icon="trash-2"
        variant="subtleLink"
        onPress={flushAndDelete}
        style={styles.deleteButton}
      />
    </View>
  );
}
