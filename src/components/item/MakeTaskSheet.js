import { createItem } from "../../database/item/itemRepository";
import { createSubtask } from "../../database/item/subtaskRepository";
import {
  applyLineChoice,
  applySplitMode,
  createSplitValues,
  isTaskPlanValid,
  listSelectedIndexes,
  planTasks,
} from "../../domain/extraction/taskSplit";
import { useNewItemForm } from "../../hooks/item/useNewItemForm";
import { describeRecurrence } from "../../presentation/itemText";
import { useDateFormat } from "../../stores/clockStore";
import Button from "../common/Button";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import SegmentedControl from "../common/SegmentedControl";
import FieldMessage from "../feedback/FieldMessage";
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
  const { kind, noteId, energyCost } = values;
  for (const { subtaskTitles, ...fields } of planTasks(values)) {
    const subtasks = subtaskTitles.map((subtaskTitle) =>
      createSubtask(transaction, subtaskTitle),
    );
    await createItem(transaction, {
      ...fields,
      kind,
      noteId,
      energyCost,
      subtasks,
    });
  }
}

export default function MakeTaskSheet({ note }) {
  const dateFormat = useDateFormat();
  const { values, updateValues, saveForm } = useNewItemForm(note, "task", {
    getDefaultValues: (detectInNote) => ({
      ...createSplitValues(note.body, detectInNote),
      energyCost: "low",
    }),
    createItems: createTasks,
  });
  const { lines, lineDates, splitMode, recurrence } = values;
  const plannedTasks = planTasks(values);
  const selectedIndexes = listSelectedIndexes(values);

  return (
    <SheetContent title="Make a task" isFullHeight={lines.length > 1}>
      {lines.length > 1 && (
        <SegmentedControl
          label={`This note has ${lines.length} lines`}
          options={SPLIT_MODES}
          value={splitMode}
          onChange={(mode) => updateValues(applySplitMode(values, mode))}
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
          selectedIndexes={selectedIndexes}
          onChange={(index, isSelected) =>
            updateValues(applyLineChoice(values, index, isSelected))
          }
        />
      )}
      {splitMode === "tasks" &&
        selectedIndexes.some((index) => lineDates[index]) && (
          <FieldMessage
            isError={false}
            message="A line that names a day keeps that day."
          />
        )}
      {recurrence && splitMode !== "tasks" && (
        <ChipRow>
          <Chip
            label={describeRecurrence(recurrence, dateFormat)}
            accessibilityHint="Removes the repeat"
            icon="repeat"
            trailingIcon="x"
            tone="accent"
            onPress={() => updateValues({ recurrence: null })}
          />
        </ChipRow>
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
