import { useState } from "react";
import {
  applyRecurrenceValues,
  createRecurrenceValues,
  listMonthOptions,
  listPreviewDates,
} from "../../domain/planner/recurrenceForm";
import { describeMonthPosition } from "../../presentation/recurrenceText";
import { useDateFormat, useNow, useToday } from "../../stores/clockStore";
import { withSheetClosed } from "../../stores/sheetStore";
import { isEqualData } from "../../utils/isEqualData";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ButtonRow from "../common/ButtonRow";
import Group from "../common/Group";
import RadioRow from "../common/RadioRow";
import SegmentedControl from "../common/SegmentedControl";
import SheetContent from "../sheet/SheetContent";
import IntervalStepper from "./IntervalStepper";
import WeekdayPicker from "./WeekdayPicker";

const FREQUENCY_LABELS = {
  daily: "Days",
  weekly: "Weeks",
  monthly: "Months",
  yearly: "Years",
};

/** `onChange` receives the changes for `updateItem`. */
export default function RecurrenceSheet({ task, onChange }) {
  const dateFormat = useDateFormat();
  const today = useToday();
  const now = useNow();
  const [values, setValues] = useState(() =>
    createRecurrenceValues(task, today),
  );
  const updateValues = (edits) => setValues({ ...values, ...edits });
  const getChanges = (edits) =>
    applyRecurrenceValues(task, { ...values, ...edits }, today);
  const changes = getChanges({});
  const previewText = listPreviewDates({ ...task, ...changes }, today, now)
    .map((dateKey) => dateFormat.formatDate(dateKey, today))
    .join(" · ");

  return (
    <SheetContent title="Repeat">
      <SegmentedControl
        label="Count in"
        isNarrow
        options={FREQUENCY_LABELS}
        value={values.frequency}
        onChange={(frequency) => updateValues({ frequency })}
      />
      <IntervalStepper
        frequency={values.frequency}
        interval={values.interval}
        onChange={(interval) => updateValues({ interval })}
      />
      {values.frequency === "weekly" && (
        <WeekdayPicker
          weekdays={values.weekdays}
          onChange={(weekdays) => updateValues({ weekdays })}
        />
      )}
      {values.frequency === "monthly" && (
        <Group role="radiogroup" aria-label="Day of the month">
          {listMonthOptions(task, today).map((monthPosition) => (
            <RadioRow
              key={JSON.stringify(monthPosition)}
              title={`On ${describeMonthPosition(getChanges({ monthPosition }).recurrence, dateFormat)}`}
              isSelected={isEqualData(monthPosition, values.monthPosition)}
              onPress={() => updateValues({ monthPosition })}
            />
          ))}
        </Group>
      )}
      <AppText variant="caption" color="textSubtle" aria-live="polite">
        {`Next: ${previewText}. Missed days never pile up.`}
      </AppText>
      <ButtonRow>
        <Button
          label="Don’t repeat"
          variant="secondary"
          onPress={withSheetClosed(() => onChange({ recurrence: null }))}
        />
        <Button
          label="Save"
          onPress={withSheetClosed(() => onChange(changes))}
        />
      </ButtonRow>
    </SheetContent>
  );
}
