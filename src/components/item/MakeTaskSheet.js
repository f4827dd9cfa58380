import { createItem } from "../../database/items/itemRepository";
import { createSubtask } from "../../database/items/subtaskRepository";
import { listLineTitles } from "../../domain/item";
import {
  isTaskPlanValid,
  planTasks,
  selectDefaultLines,
} from "../../domain/taskSplit";
import { useNewItemForm } from "../../hooks/planner/useNewItemForm";
import Button from "../common/Button";
import SegmentedControl from "../common/SegmentedControl";
import SheetContent from "../sheet/SheetContent";
import LineChecklist from "./LineChecklist";
import TaskFields from "./TaskFields";
import TitleField from "./TitleField";

const SPLIT_MODES = {
  none: "One task",
  subtasks: "With steps",
  tasks: "Several",
};

async function createTasks(transaction, values) {
  const { kind, noteId, dueDate, energyCost } = values;
  for (const { title, subtaskTitles } of planTasks(values)) {
    const subtasks = subtaskTitles.map((subtaskTitle) =>
      createSubtask(transaction, subtaskTitle),
    );
    await createItem(transaction, {
      kind,
      noteId,
      dueDate,
      energyCost,
      title,
      subtasks,
    });
  }
}

export default function MakeTaskSheet({ note }) {
  const { values, updateValues, saveForm } = useNewItemForm(note, "task", {
    getDefaultValues: (detection) => ({
      dueDate: detection?.date ?? null,
      energyCost: "low",
      lines: listLineTitles(note.body),
      splitMode: "none",
      selectedIndexes: [],
    }),
    createItems: createTasks,
  });
  const { lines, splitMode } = values;
  const plannedTasks = planTasks(values);
  const selectSplitMode = (mode) =>
    updateValues({
      splitMode: mode,
      selectedIndexes: selectDefaultLines(lines, mode),
    });

  return (
    <SheetContent title="Make a task" isFullHeight={lines.length > 1}>
      {lines.length > 1 && (
        <SegmentedControl
          label={`This note has ${lines.length} lines`}
          options={SPLIT_MODES}
          value={splitMode}
          onChange={selectSplitMode}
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
          lines={lines}
          selectedIndexes={values.selectedIndexes}
          onChange={(selectedIndexes) => updateValues({ selectedIndexes })}
        />
      )}
      <TaskFields task={values} onChange={updateValues} />
      <Button
        label={
          plannedTasks.length > 1 ? `Save ${plannedTasks.length} tasks` : "Save"
        }
        isDisabled={!isTaskPlanValid(plannedTasks)}
        onPress={saveForm}
      />
    </SheetContent>
  );
}
