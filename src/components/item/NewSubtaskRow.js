import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { getItem } from "../../database/item/itemRepository";
import { addSubtask } from "../../database/item/subtaskRepository";
import { isBlank } from "../../domain/text";
import { useWrite } from "../../hooks/data/useWrite";
import { useAppStateChange } from "../../hooks/useAppStateChange";
import { useRetainedForm } from "../../hooks/useRetainedForm";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useStyles } from "../../theme/useStyles";
import { useTheme } from "../../theme/useTheme";
import AppTextInput from "../common/AppTextInput";
import Icon from "../common/Icon";
import { createStyles } from "./SubtaskRow.styles";

/** Adds a subtask on Return, on unmount, and when the field or the app loses focus. */
export default function NewSubtaskRow({ taskId }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const runWrite = useWrite();
  const { values, updateValues } = useRetainedForm(`subtask-${taskId}`, () => ({
    title: "",
  }));

  const submitSubtask = useSingleFlight(async () => {
    const { title } = values;
    if (isBlank(title)) return;
    // Cleared first, so that the next subtask can be typed during the write.
    updateValues({ title: "" });
    const { result: isAdded } = await runWrite(async (transaction) => {
      // The row also unmounts when its task is deleted. Undo then shows the title again.
      if (!(await getItem(transaction, taskId))) return false;
      await addSubtask(transaction, taskId, title);
      return true;
    });
    if (!isAdded) updateValues({ title });
  });

  useAppStateChange((appState) => {
    if (appState !== "active") submitSubtask();
  });
  // A field that unmounts while focused receives no blur event.
  const submitOnUnmount = useEffectEvent(submitSubtask);
  useEffect(() => () => void submitOnUnmount(), []);

  return (
    <View style={styles.row}>
      <Icon name="plus" size={22} color="accent" style={styles.addIcon} />
      <View style={styles.field}>
        <AppTextInput
          label="Add a small step"
          placeholder="Add a small step"
          placeholderTextColor={colors.accent}
          returnKeyType="next"
          submitBehavior="submit"
          value={values.title}
          onChangeText={(title) => updateValues({ title })}
          onSubmitEditing={submitSubtask}
          onBlur={submitSubtask}
          style={[styles.input, values.title === "" && styles.placeholder]}
        />
      </View>
    </View>
  );
}
