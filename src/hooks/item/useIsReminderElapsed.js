import { useState } from "react";
import { getReminderInstant } from "../../domain/reminders/reminders";
import { useNow } from "../../stores/clockStore";

/**
 * Whether the reminder of `item` is in the past and unchanged since mount. Unlike a past
 * time that the user has just chosen, it is no input error.
 */
export function useIsReminderElapsed(item) {
  const now = useNow();
  const fireAt = getReminderInstant(item, now);
  const [initialFireAt] = useState(fireAt);
  return fireAt !== null && fireAt <= now && fireAt === initialFireAt;
}
