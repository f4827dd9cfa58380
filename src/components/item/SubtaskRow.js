import { useCallback } from "react";
import { View } from "react-native";
import {
  removeSubtask,
  saveEditedSubtaskTitle,
  updateSubtask,
} from "../../database/item/subtaskRepository";
import { toSingleLine } from "../../domain/text";
import { useUndoableWrite } from "../../hooks/data/useUndoableWrite";
import { useWrite } from "../../hooks/data/useWrite";
import { useTitleEditor } from "../../hooks/item/useTitleEditor";
import { useHaptics } from "../../hooks/useHaptics";
import { useStyles } from "../../theme/useStyles";
import AppTextInput from "../common/AppTextInput";
import Checkbox from "../common/Checkbox";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import FieldMessage from "../feedback/FieldMessage";
import UnsavedTextGuard from "../screen/UnsavedTextGuard";
import { createStyles } from "./SubtaskRow.styles";

export default function SubtaskRow({ taskId, subtask, isNext }) {
  const styles = useStyles(createStyles);
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();
  const playHaptic = useHaptics();
  const editor = useTitleEditor(
    subtask.title,
    useCallback(
      (transaction, title, baseTitle) =>
        saveEditedSubtaskTitle(
          transaction,
          taskId,
          subtask.id,
          title,
          baseTitle,
        ),
      [taskId, subtask.id],
    ),
    "Step changed",
  );

  function setDone(isDone) {
    playHaptic();
    runWrite((transaction) =>
      updateSubtask(transaction, taskId, subtask.id, { isDone }),
    );
  }

  async function deleteSubtask() {
    // Undo restores the stored subtask, so its title is stored first.
    if (await editor.flush()) editor.discard();
    runUndoableWrite({
      message: "Step removed",
      write: (transaction) => removeSubtask(transaction, taskId, subtask.id),
      undo: (transaction, undoRemoval) => undoRemoval(transaction),
    });
  }

  return (
    <View style={styles.row}>
      <UnsavedTextGuard editor={editor} />
      <Checkbox
        label={subtask.title}
        isChecked={subtask.isDone}
        onChange={setDone}
      />
      <View style={styles.field}>
        <AppTextInput
          label={`Step: ${subtask.title}`}
          placeholder={subtask.title}
          variant={isNext ? "bodyStrong" : "body"}
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          value={editor.text}
          onChangeText={(text) => editor.changeText(toSingleLine(text))}
          onBlur={editor.finishEditing}
          style={[styles.input, subtask.isDone && styles.done]}
        />
        <FieldMessage message={editor.errorMessage} />
      </View>
      <IconButton
        label={`Remove step ${subtask.title}`}
        variant="plain"
        onPress={deleteSubtask}
      >
        <Icon name="x" size={16} color="borderStrong" />
      </IconButton>
    </View>
  );
}
