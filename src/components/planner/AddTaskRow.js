import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { createStyles } from "./AddTaskRow.styles";

export default function AddTaskRow({ onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label="Add a task" onPress={onPress} style={styles.row}>
      <Icon name="plus" size={26} color="accent" />
      <AppText variant="button" color="accent" style={styles.label}>
        Add a task
      </AppText>
    </Touchable>
  );
}
