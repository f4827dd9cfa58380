import { moveTaskToTop } from "../../database/item/itemRepository";
import { isSnoozed, isTodayCandidate } from "../../domain/planner/energyRule";
import { useWrite } from "../../hooks/data/useWrite";
import { useTaskActions } from "../../hooks/planner/useTaskActions";
import { showToast } from "../../presentation/toast";
import { useToday } from "../../stores/clockStore";
import ActionTile from "../common/ActionTile";
import ButtonRow from "../common/ButtonRow";

export default function TaskStatusActions({ task }) {
  const today = useToday();
  const runWrite = useWrite();
  const { setTaskDone, snoozeUntilTomorrow, endSnooze } = useTaskActions();
  const isDone = task.status === "done";

  async function moveToTop() {
    const { isSaved } = await runWrite((transaction) =>
      moveTaskToTop(transaction, task.id),
    );
    if (isSaved)
      showToast(
        task.dueDate
          ? "Now first for its day"
          : "Now first of the undated tasks",
      );
  }

  return (
    <ButtonRow>
      <ActionTile
        label={isDone ? "Reopen" : "Mark done"}
        icon={isDone ? "rotate-ccw" : "check-circle"}
        onPress={() => setTaskDone(task, !isDone)}
      />
      {isSnoozed(task, today) ? (
        <ActionTile
          label="Back to today"
          icon="sun"
          onPress={() => endSnooze(task)}
        />
      ) : (
        <ActionTile
          label="Snooze"
          icon="moon"
          isDisabled={!isTodayCandidate(task, today)}
          onPress={() => snoozeUntilTomorrow(task)}
        />
      )}
      <ActionTile
        label="Move to top"
        icon="chevrons-up"
        isDisabled={isDone}
        onPress={moveToTop}
      />
    </ButtonRow>
  );
}
