import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getLengthError, isBlank } from "../text";

export const MAX_BODY_LENGTH = 20000;
export const RETENTION_DAYS = 30;

export function getBodyError(body) {
  if (isBlank(body)) return "A note needs some text.";
  return getLengthError(body, MAX_BODY_LENGTH);
}

/** When the text of `note` last changed. Unlike `updatedAt`, a change of tags does not count. */
export function getBodyWrittenAt({ fieldVersions, createdAt }) {
  return fieldVersions.body?.at(-1)[1] ?? createdAt;
}

/** Notes deleted at or before the returned instant are due for purging. */
export function getPurgeCutoff(now) {
  return addDays(now, -RETENTION_DAYS).getTime();
}

export function getRemainingDays(retainedSince, now) {
  const purgeTime = addDays(Math.min(retainedSince, now), RETENTION_DAYS);
  return Math.max(0, differenceInCalendarDays(purgeTime, now));
}
