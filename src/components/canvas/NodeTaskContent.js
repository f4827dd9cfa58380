import { View } from "react-native";
import { getTaskDay } from "../../domain/canvas/nodeLayout";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { createStyles } from "./BoardNode.styles";

/** A card's task. The board's tap gesture handles its checkbox. */
export default function NodeTaskContent({ task, lineCount }) {
  const styles = useStyles(createStyles);
  const { formatDay } = useDateFormat();
  const today = useToday();
  const isDone = task.status === "done";
  const day = getTaskDay(task);
  return (
    <View style={styles.taskRow}>
      <View style={[styles.checkbox, isDone && styles.checked]}>
        {isDone && <Icon name="check" size={12} color="onPrimary" />}
      </View>
      <View style={styles.taskText}>
        <AppText
          color={isDone ? "textSubtle" : "text"}
          numberOfLines={lineCount}
          style={[styles.text, isDone && styles.doneText]}
        >
          {task.title}
        </AppText>
        {day && (
          <AppText color="textSubtle" numberOfLines={1} style={styles.date}>
            {formatDay(day, today)}
          </AppText>
        )}
      </View>
    </View>
  );
}
