import { requestCalendarWrite } from "../../database/calendar/calendarWriteRepository";
import { useWrite } from "../../hooks/data/useWrite";
import { useSettingsStore } from "../../stores/settingsStore";
import Banner from "../feedback/Banner";

/** The state of an event's copy in the device calendar. */
export default function CalendarWriteBanner({ calendarWrite }) {
  const runWrite = useWrite();
  const { calendarId, addItemsToCalendar } = useSettingsStore();
  const onPress = () =>
    runWrite((transaction) =>
      requestCalendarWrite(transaction, calendarWrite.itemId),
    );
  if (calendarId === null) return null;

  if (calendarWrite.hasFailed) {
    return (
      <Banner
        icon="calendar"
        message="Saved here, but it couldn’t be written to your calendar."
        action={{ label: "Try again", onPress }}
      />
    );
  }
  if (calendarWrite.intent === "none") {
    const action = addItemsToCalendar
      ? { label: "Add again", onPress }
      : undefined;
    return (
      <Banner
        icon="calendar"
        tone="neutral"
        message="This was removed from your calendar."
        action={action}
      />
    );
  }
  return (
    <Banner
      icon="calendar"
      tone="neutral"
      message="Changes here also go to your calendar."
    />
  );
}
