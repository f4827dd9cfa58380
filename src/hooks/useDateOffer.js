import { useMemo, useState } from "react";
import { detectDate } from "../domain/dateDetection";
import { getDefaultTimeRange } from "../domain/item";
import { useClockStore, useNow } from "../stores/clockStore";
import { useDebouncedValue } from "./useDebouncedValue";

const DETECTION_DELAY_MS = 150;

function toItemFields(detection, now) {
  if (detection === null) return null;
  return detection.time === null
    ? { kind: "task", dueDate: detection.date }
    : { kind: "event", ...getDefaultTimeRange(now, detection) };
}

/**
 * The item that a date in the draft `body` suggests, as `itemFields` or null.
 * `isAccepted` starts false for each draft, and whenever the date is removed.
 */
export function useDateOffer(body) {
  const now = useNow();
  const locale = useClockStore((clock) => clock.locale);
  const settledBody = useDebouncedValue(body, DETECTION_DELAY_MS);
  const detection = useMemo(
    () => (settledBody ? detectDate(settledBody, now, locale) : null),
    [settledBody, now, locale],
  );
  const itemFields = body === "" ? null : toItemFields(detection, now);
  const [isAccepted, setIsAccepted] = useState(false);
  if (isAccepted && itemFields === null) setIsAccepted(false);
  return {
    itemFields,
    isAccepted,
    toggleOffer: () => setIsAccepted(!isAccepted),
  };
}
