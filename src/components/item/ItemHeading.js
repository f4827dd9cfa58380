import { View } from "react-native";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { useStyles } from "../../theme/useStyles";
import Checkbox from "../common/Checkbox";
import { createStyles } from "./ItemHeading.styles";
import TitleEditorField from "./TitleEditorField";

/** The editable title of `item`, after a task's checkbox. */
export default function ItemHeading({ item, titleEditor }) {
  const styles = useStyles(createStyles);
  const { setTaskDone } = useTaskActions();
  const isDone = item.status === "done";
  return (
    <View style={styles.row}>
      {item.kind === "task" && (
        <Checkbox
          label="Task done"
          isChecked={isDone}
          onChange={(isChecked) => setTaskDone(item, isChecked)}
          style={styles.checkbox}
          markStyle={styles.checkboxMark}
        />
      )}
      <View style={styles.field}>
        <TitleEditorField
          editor={titleEditor}
          onBlur={titleEditor.finishEditing}
          variant="heading"
          style={[styles.title, isDone && styles.doneTitle]}
        />
      </View>
    </View>
  );
}
