import { useMemo } from "react";
import { createItem } from "../../database/item/itemRepository";
import { createSubtask } from "../../database/item/subtaskRepository";
import {
  applyLineChoice,
  applySplitMode,
  createSplitDefaults,
  resolveSplitValues,
  isTaskPlanValid,
  listSelectedIndexes,
  planTasks,
} from "../../domain/extraction/taskSplit";
import { useLearnedCosts } from "../../hooks/item/useLearnedCosts";
import { useNewItemForm } from "../../hooks/item/useNewItemForm";
import { describeTitleAndTime } from "../../presentation/newTaskText";
import { useDateFormat } from "../../stores/clockStore";
import Button from "../common/Button";
import SegmentedControl from "../common/SegmentedControl";
import FieldMessage from "../feedback/FieldMessage";
import SheetContent from "../sheet/SheetContent";
import LineChecklist from "./LineChecklist";
import NewItemDetails from "./NewItemDetails";
import TaskFields from "./TaskFields";
import TitleField from "./TitleField";

const SPLIT_MODES = {
  none: "One task",
  subtasks: "With steps",
  tasks: "Several",
};

async function createTasks(transaction, values, noteId) {
  const { kind, energyCost } = values;
  const tasks = [];
  for (const { subtaskTitles, ...fields } of planTasks(values)) {
    const subtasks = subtaskTitles.map((subtaskTitle) =>
      createSubtask(transaction, subtaskTitle),
    );
    const task = await createItem(transaction, {
      ...fields,
      kind,
      noteId,
      energyCost,
      subtasks,
    });
    tasks.push(task);
  }
  return tasks;
}

export default function MakeTaskSheet({ note }) {
  const { defaults, edits, updateValues, saveItems } = useNewItemForm(
    note,
    "task",
    (context) => createSplitDefaults(note.body, context),
  );
  const [energyCost] = useLearnedCosts(useMemo(() => [defaults], [defaults]));
  const values = resolveSplitValues({ ...defaults, energyCost }, edits);
  const { lines, lineTasks, isParagraph, isTimeList, splitMode } = values;
  const dateFormat = useDateFormat();
  const lineLabels = isTimeList
    ? lineTasks.map((task) => describeTitleAndTime(task, dateFormat))
    : lines;
  const plannedTasks = planTasks(values);
  const selectedIndexes = listSelectedIndexes(values);

  return (
    <SheetContent title="Make a task" isFullHeight={lines.length > 1}>
      {lines.length > 1 && (
        <SegmentedControl
          label={`This note has ${lines.length} ${isParagraph ? "to-dos" : "lines"}`}
          options={SPLIT_MODES}
          value={splitMode}
          onChange={(mode) => updateValues(applySplitMode(mode))}
        />
      )}
      {splitMode !== "tasks" && (
        <TitleField
          title={values.title}
          onChange={(title) => updateValues({ title })}
        />
      )}
      {splitMode !== "none" && (
        <LineChecklist
          lines={lineLabels}
          selectedIndexes={selectedIndexes}
          onChange={(index, isSelected) =>
            updateValues(applyLineChoice(values, index, isSelected))
          }
        />
      )}
      {splitMode === "tasks" &&
        selectedIndexes.some((index) => lineTasks[index].dueDate) && (
          <FieldMessage
            isError={false}
            message="A line that names a day keeps that day."
          />
        )}
      <TaskFields task={values} onChange={updateValues} />
      <NewItemDetails item={values} onChange={updateValues} />
      <Button
        label={
          plannedTasks.length > 1 ? `Save ${plannedTasks.length} tasks` : "Save"
        }
        isDisabled={!isTaskPlanValid(plannedTasks)}
        onPress={() =>
          saveItems((transaction) => createTasks(transaction, values, note.id))
        }
      />
    </SheetContent>
  );
}
