import { View } from "react-native";
import { findNextSubtask } from "../../domain/focus/focusedTask";
import { useSubtaskCompletion } from "../../hooks/focus/useSubtaskCompletion";
import { useTimerActions } from "../../hooks/focus/useTimerActions";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { describeStep } from "../../presentation/focusText";
import { summarizeTask } from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import ScreenFooter from "../screen/ScreenFooter";
import ScreenScrollView from "../screen/ScreenScrollView";
import ActiveTimer from "./ActiveTimer";
import { createStyles } from "./focusStyles";
import TimerOptions from "./TimerOptions";

/** Shows the next unfinished subtask of `task`, or else the task. `timer` may be null. */
export default function FocusedTask({ task, timer, onSkip, onSnoozed }) {
  const styles = useStyles(createStyles);
  const { setTaskDone, snoozeUntilTomorrow } = useTaskActions();
  const completeSubtask = useSubtaskCompletion();
  const timerActions = useTimerActions(task.id);
  const taskDescription = summarizeTask(
    task,
    useToday(),
    useDateFormat(),
    false,
  );
  const subtask = findNextSubtask(task);
  const caption = subtask ? describeStep(task, subtask) : taskDescription;

  function completeCurrent() {
    if (subtask) completeSubtask(task.id, subtask);
    else setTaskDone(task, true);
  }

  async function snoozeTask() {
    if (await snoozeUntilTomorrow(task)) onSnoozed();
  }

  return (
    <>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {caption !== "" && (
            <AppText variant="caption" color="textSubtle" style={styles.text}>
              {caption}
            </AppText>
          )}
          <AppText role="heading" variant="title" style={styles.text}>
            {(subtask ?? task).title}
          </AppText>
        </View>
        {timer ? (
          <ActiveTimer timer={timer} actions={timerActions} />
        ) : (
          <TimerOptions onStart={timerActions.startTimer} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={subtask ? "Step done" : "Done"}
          icon="check"
          onPress={completeCurrent}
          style={styles.doneButton}
        />
        <ButtonRow>
          <Button label="Not this one" variant="secondary" onPress={onSkip} />
          <Button label="Tomorrow" variant="secondary" onPress={snoozeTask} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
