import { requestCalendarWrite } from "../../database/calendar/calendarWriteRepository";
import { useDeviceQuery } from "../../hooks/data/useDeviceQuery";
import { useWrite } from "../../hooks/data/useWrite";
import { useCalendarAccess } from "../../hooks/planner/useCalendarAccess";
import Banner from "../feedback/Banner";

/** `{ message, tone, actionLabel }`, or null. `access` is a result of `checkCalendarAccess`. */
function describeCalendarWrite(calendarWrite, { status, calendar }) {
  if (status === "disconnected") return null;
  if (calendarWrite?.hasFailed)
    return {
      message: "Saved here, but it couldn’t be written to your calendar.",
      actionLabel: "Try again",
    };
  if (calendarWrite?.intent === "write")
    return status === "ready"
      ? { tone: "neutral", message: "Changes here also go to your calendar." }
      : {
          message:
            "Your calendar can’t be reached, so changes stay here for now.",
        };
  if (!calendar?.isWritable) return null;
  return calendarWrite
    ? {
        tone: "neutral",
        message: "This was removed from your calendar.",
        actionLabel: "Add again",
      }
    : {
        tone: "neutral",
        message: "Not added to your calendar from this phone.",
        actionLabel: "Add it",
      };
}

/** The state of an event's copy in the device calendar. `calendarWrite` is null without one. */
export default function CalendarWriteBanner({ itemId, calendarWrite }) {
  const runWrite = useWrite();
  const { data: access } = useDeviceQuery(useCalendarAccess());
  const notice = access && describeCalendarWrite(calendarWrite, access);
  if (!notice) return null;

  const { message, tone, actionLabel } = notice;
  const onPress = () =>
    runWrite((transaction) => requestCalendarWrite(transaction, itemId));
  return (
    <Banner
      icon="calendar"
      tone={tone}
      message={message}
      action={actionLabel && { label: actionLabel, onPress }}
    />
  );
}
