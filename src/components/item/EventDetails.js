import { useIsReminderElapsed } from "../../hooks/item/useIsReminderElapsed";
import Group from "../common/Group";
import EventFields from "./EventFields";
import InvalidRangeGuard from "./InvalidRangeGuard";
import ReminderField from "./ReminderField";

export default function EventDetails({ event, onChange }) {
  const isReminderElapsed = useIsReminderElapsed(event);
  return (
    <>
      <InvalidRangeGuard event={event} />
      <EventFields event={event} onChange={onChange} />
      <Group>
        <ReminderField
          item={event}
          isElapsed={isReminderElapsed}
          onChange={onChange}
        />
      </Group>
    </>
  );
}
