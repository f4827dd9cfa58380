import { useSettingsStore } from "../../stores/settingsStore";
import { withSheetClosed } from "../../stores/sheetStore";
import AppText from "../common/AppText";
import Group from "../common/Group";
import RadioRow from "../common/RadioRow";
import SheetContent from "../sheet/SheetContent";

export default function CalendarPickerSheet({ calendars, onSelect }) {
  const calendarId = useSettingsStore((settings) => settings.calendarId);

  return (
    <SheetContent title="Choose a calendar">
      {calendars.length === 0 && (
        <AppText color="textSubtle">
          This phone has no calendars yet. Add one in your calendar app, then
          come back.
        </AppText>
      )}
      <Group role="radiogroup" aria-label="Calendars">
        {calendars.map((calendar) => (
          <RadioRow
            key={calendar.id}
            isSelected={calendar.id === calendarId}
            title={calendar.title}
            subtitle={
              calendar.isWritable
                ? calendar.accountName
                : `${calendar.accountName} · Read-only`
            }
            onPress={withSheetClosed(() => onSelect(calendar))}
          />
        ))}
      </Group>
    </SheetContent>
  );
}
