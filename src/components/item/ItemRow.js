import { View } from "react-native";
import { highlightText } from "../../domain/search/highlight";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import {
  describeEvent,
  describeTask,
  summarizeTask,
} from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import Checkbox from "../common/Checkbox";
import HighlightedText from "../common/HighlightedText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import { getSnoozeActionProps } from "./getSnoozeActionProps";
import ItemDescription from "./ItemDescription";
import { createStyles } from "./ItemRow.styles";

/** The segments of the first subtask that `query` matches. */
function findMatchingSubtask({ subtasks }, query) {
  return subtasks
    .map(({ title }) => highlightText(title, query))
    .find((segments) => segments.some((segment) => segment.isMatch));
}

/**
 * A task with its checkbox, or an event. `query` highlights the title, and
 * `onSnooze` adds a screen-reader action. The label keeps the details that the row omits.
 */
export default function ItemRow({
  item,
  query = "",
  hasDayHeading = false,
  onSnooze,
}) {
  const styles = useStyles(createStyles);
  const { openItem } = useRecordNavigation();
  const today = useToday();
  const dateFormat = useDateFormat();
  const { setTaskDone } = useTaskActions();
  const actionProps = getSnoozeActionProps(onSnooze);
  const isTask = item.kind === "task";
  const matchingSubtask =
    query === "" ? null : findMatchingSubtask(item, query);
  const isDone = item.status === "done";
  const description = (isTask ? describeTask : describeEvent)(
    item,
    today,
    dateFormat,
  );
  const summary = isTask
    ? summarizeTask(item, today, dateFormat, hasDayHeading)
    : description;

  return (
    <View style={styles.row}>
      {isTask ? (
        <Checkbox
          label={item.title}
          isChecked={isDone}
          onChange={(isChecked) => setTaskDone(item, isChecked)}
          {...actionProps}
        />
      ) : (
        <Icon
          name="calendar"
          size={22}
          color="textSubtle"
          style={styles.eventIcon}
        />
      )}
      <Touchable
        aria-label={`${item.title}, ${description}`}
        onPress={() => openItem(item.id)}
        {...actionProps}
        style={styles.content}
      >
        <HighlightedText
          segments={highlightText(item.title, query)}
          numberOfLines={3}
          color={isDone ? "textSubtle" : "text"}
          style={isDone && styles.doneTitle}
        />
        {matchingSubtask && (
          <HighlightedText segments={matchingSubtask} variant="caption" />
        )}
        <ItemDescription item={item} description={summary} />
      </Touchable>
    </View>
  );
}
