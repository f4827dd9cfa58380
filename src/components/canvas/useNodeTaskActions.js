import {
  createNodeTask,
  setNodeTaskDone,
} from "../../database/canvas/nodeTaskEdits";
import { countHiddenTasks } from "../../database/planner/plannerRepository";
import { getNodeName } from "../../domain/canvas/canvasText";
import { useItemConfirmation } from "../../hooks/item/useItemConfirmation";
import { getExtractionContext } from "../../hooks/reminders/getExtractionContext";
import { useHaptics } from "../../hooks/useHaptics";

/** Makes and completes the tasks of nodes, each as one step of Undo. */
export function useNodeTaskActions(applyEdit) {
  const confirmItems = useItemConfirmation();
  const playHaptic = useHaptics();

  async function makeTask(node) {
    const edit = await applyEdit(async (transaction) => {
      const result = await createNodeTask(
        transaction,
        node.id,
        getExtractionContext(),
      );
      const hiddenCount = await countHiddenTasks(transaction, [result.record]);
      return { ...result, hiddenCount };
    });
    if (edit)
      await confirmItems({
        items: [edit.record],
        hiddenCount: edit.hiddenCount,
      });
  }

  function toggleTask(task) {
    const isDone = task.status !== "done";
    playHaptic();
    return applyEdit(
      (transaction) => setNodeTaskDone(transaction, task.id, isDone),
      `${isDone ? "Done" : "Reopened"}: ${getNodeName({ task })}`,
    );
  }

  return { makeTask, toggleTask };
}
