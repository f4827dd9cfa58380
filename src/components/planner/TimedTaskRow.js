import { View } from "react-native";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { useRecordNavigation } from "../../hooks/useRecordNavigation";
import { describeTask, summarizeTimedTask } from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import Checkbox from "../common/Checkbox";
import Touchable from "../common/Touchable";
import { getSnoozeActionProps } from "../item/getSnoozeActionProps";
import ItemDescription from "../item/ItemDescription";
import AgendaEntryContent from "./AgendaEntryContent";
import { createStyles } from "./AgendaEntryRow.styles";

/** An open task beside its time. `onSnooze` adds a screen-reader action. */
export default function TimedTaskRow({ agendaEntry, countdown, onSnooze }) {
  const styles = useStyles(createStyles);
  const { openItem } = useRecordNavigation();
  const { setTaskDone } = useTaskActions();
  const task = agendaEntry.item;
  const today = useToday();
  const dateFormat = useDateFormat();
  const description = describeTask(task, today, dateFormat);
  const actionProps = getSnoozeActionProps(onSnooze);

  return (
    <View style={styles.taskRow}>
      <Touchable
        aria-label={[task.title, description, countdown]
          .filter(Boolean)
          .join(", ")}
        onPress={() => openItem(task.id)}
        {...actionProps}
        style={[styles.row, styles.taskButton]}
      >
        <AgendaEntryContent agendaEntry={agendaEntry} countdown={countdown}>
          <ItemDescription
            item={task}
            description={summarizeTimedTask(task, today, dateFormat)}
          />
        </AgendaEntryContent>
      </Touchable>
      <Checkbox
        label={task.title}
        isChecked={false}
        onChange={() => setTaskDone(task, true)}
        {...actionProps}
      />
    </View>
  );
}
