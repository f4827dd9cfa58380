import { useMemo, useState } from "react";
import { detectItemFields } from "../../domain/extraction/itemOffer";
import { useClockStore, useNow } from "../../stores/clockStore";
import { useDebouncedValue } from "../useDebouncedValue";

const DETECTION_DELAY_MS = 150;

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
    isReminderAccepted: isAccepted && Boolean(itemFields?.reminderTime),
    toggleOffer: () => setIsAccepted(!isAccepted),
    getAcceptedFields: (savedBody) =>
      isAccepted ? detectItemFields(savedBody, now, locale) : null,
  };
}
