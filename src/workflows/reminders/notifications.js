import { toDateKey } from "../../domain/dates";

// A notification is `{ id, kind, itemId, reminderAt, fireAt, title, body }`.
// `reminderAt` is the instant for which the item's reminder was set, and differs from
// `fireAt` only after a snooze.

export function createItemNotification(
  { item, fireAt, reminderAt = fireAt },
  dateFormat,
) {
  return {
    id: `${item.id}:${fireAt}`,
    kind: item.kind,
    itemId: item.id,
    reminderAt,
    fireAt,
    title: item.title,
    body:
      item.kind === "event"
        ? dateFormat.formatDayAndTime(item.start, toDateKey(fireAt))
        : "",
  };
}

export function createSummaryNotification(
  { fireAt, event, task, isLast },
  dateFormat,
) {
  const lines = [
    event && `${event.title} at ${dateFormat.formatTime(event.start)}`,
    task && `First task: ${task.title}`,
    isLast && "Open Lowtide to keep these coming.",
  ];
  return {
    id: `summary:${fireAt}`,
    kind: "summary",
    fireAt,
    title: "Your day",
    body: lines.filter(Boolean).join("\n"),
  };
}

export function createFocusNotification({ taskId, endsAt }) {
  return {
    id: `focus:${endsAt}`,
    kind: "focus",
    itemId: taskId,
    fireAt: endsAt,
    title: "Time’s up",
    body: "Stop here, or keep going.",
  };
}

/** Replaces the first notification that exceeds the system's limit, at its `fireAt`. */
export function createRenewalNotification({ fireAt }) {
  return {
    id: `renewal:${fireAt}`,
    kind: "renewal",
    fireAt,
    title: "Open Lowtide to keep your reminders coming",
    body: "Something is due now. Opening the app lines up the next ones.",
  };
}
