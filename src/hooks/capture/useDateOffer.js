import { useMemo, useState } from "react";
import { detectSchedule } from "../../domain/dateDetection";
import {
  deriveTitle,
  getDefaultTimeRange,
  listLineTitles,
} from "../../domain/item";
import { useClockStore, useNow } from "../../stores/clockStore";
import { useDebouncedValue } from "../useDebouncedValue";

const DETECTION_DELAY_MS = 150;

function detectItemFields(body, now, locale) {
  const schedule = detectSchedule(body, now, locale);
  if (schedule === null) return null;
  const title = listLineTitles(schedule.line)[0] ?? deriveTitle(body);
  return schedule.time === null
    ? {
        kind: "task",
        title,
        dueDate: schedule.date,
        recurrence: schedule.recurrence,
      }
    : { kind: "event", title, ...getDefaultTimeRange(now, schedule) };
}

/**
 * The item that a date in the draft `body` suggests, as `itemFields` or null.
 * `isAccepted` starts false for each draft, and whenever the date is removed.
 * `itemFields` is debounced, so saving uses `getAcceptedFields(savedBody)`.
 */
export function useDateOffer(body) {
  const now = useNow();
  const locale = useClockStore((clock) => clock.locale);
  const debouncedBody = useDebouncedValue(body, DETECTION_DELAY_MS);
  const debouncedFields = useMemo(
    () => (debouncedBody ? detectItemFields(debouncedBody, now, locale) : null),
    [debouncedBody, now, locale],
  );
  const itemFields = body === "" ? null : debouncedFields;
  const [isAccepted, setIsAccepted] = useState(false);
  if (isAccepted && itemFields === null) setIsAccepted(false);
  return {
    itemFields,
    isAccepted,
    toggleOffer: () => setIsAccepted(!isAccepted),
    getAcceptedFields: (savedBody) =>
      isAccepted ? detectItemFields(savedBody, now, locale) : null,
  };
}
