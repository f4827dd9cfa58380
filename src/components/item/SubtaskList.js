import { MAX_SUBTASK_COUNT } from "../../domain/item/itemRules";
import Group from "../common/Group";
import NewSubtaskRow from "./NewSubtaskRow";
import SubtaskRow from "./SubtaskRow";

/** A task's checklist. The first unfinished subtask stands out. */
export default function SubtaskList({ task }) {
  const nextSubtask = task.subtasks.find((subtask) => !subtask.isDone);
  return (
    <Group>
      {task.subtasks.map((subtask) => (
        <SubtaskRow
          key={subtask.id}
          taskId={task.id}
          subtask={subtask}
          isNext={subtask === nextSubtask}
        />
      ))}
      {task.subtasks.length < MAX_SUBTASK_COUNT && (
        <NewSubtaskRow key={task.id} taskId={task.id} />
      )}
    </Group>
  );
}
