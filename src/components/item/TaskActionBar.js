import { useNavigation } from "@react-navigation/native";
import { isSnoozed, isAvailableToday } from "../../domain/planner/energyRule";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { useToday } from "../../stores/clockStore";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";

/** The actions of a `task` that is not done. */
export default function TaskActionBar({ task }) {
  const navigation = useNavigation();
  const today = useToday();
  const { snoozeUntilTomorrow, endSnooze } = useTaskActions();

  return (
    <ButtonRow>
      {isSnoozed(task, today) && (
        <Button
          label="Back to today"
          variant="secondary"
          onPress={() => endSnooze(task)}
        />
      )}
      {isAvailableToday(task, today) && (
        <Button
          label="Snooze"
          icon="moon"
          variant="secondary"
          onPress={() => snoozeUntilTomorrow(task)}
        />
      )}
      <Button
        label="Start"
        icon="target"
        onPress={() => navigation.navigate("Focus", { taskId: task.id })}
      />
    </ButtonRow>
  );
}
