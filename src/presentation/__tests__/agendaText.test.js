import { MINUTE_MS } from "../../domain/dates";
import { describeCountdown } from "../agendaText";

test.each([
  [180, "in 3 h"],
  [181, null],
])("the countdown %i minutes before the start is %s", (minutes, expected) => {
  const start = minutes * MINUTE_MS;
  const agendaEntry = { start, end: start + MINUTE_MS, isAllDay: false };

  expect(describeCountdown(agendaEntry, true, 0)).toBe(expected);
});
