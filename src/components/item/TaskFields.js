import { applyDueDate } from "../../domain/planner/recurrence";
import { ENERGY_COST_LABELS } from "../../presentation/itemText";
import SegmentedControl from "../common/SegmentedControl";
import DueDateField from "./DueDateField";

export default function TaskFields({ task, onChange }) {
  return (
    <>
      <DueDateField
        dueDate={task.dueDate}
        onChange={(dueDate) => onChange(applyDueDate(task, dueDate))}
      />
      <SegmentedControl
        label="Energy it takes"
        options={ENERGY_COST_LABELS}
        value={task.energyCost}
        onChange={(energyCost) => onChange({ energyCost })}
      />
    </>
  );
}
