import { FREQUENCIES } from "../../domain/planner/recurrence";
import { describeRecurrence } from "../../presentation/itemText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import { withSheetClosed } from "../../stores/sheetStore";
import Group from "../common/Group";
import RadioRow from "../common/RadioRow";
import SheetContent from "../sheet/SheetContent";

export default function RecurrenceSheet({ task, onSelect }) {
  const dateFormat = useDateFormat();
  const today = useToday();
  const anchorDate = task.dueDate ?? today;
  return (
    <SheetContent
      title="Repeat"
      subtitle="The next one appears when you finish this one, so missed days never pile up."
    >
      <Group role="radiogroup" aria-label="Repeat">
        {[null, ...FREQUENCIES].map((frequency) => (
          <RadioRow
            key={frequency ?? "never"}
            title={
              frequency
                ? describeRecurrence({ frequency, anchorDate }, dateFormat)
                : "Never"
            }
            isSelected={frequency === (task.recurrence?.frequency ?? null)}
            onPress={withSheetClosed(() => onSelect(frequency))}
          />
        ))}
      </Group>
    </SheetContent>
  );
}
