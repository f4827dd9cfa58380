import { parse } from "chrono-node/en";

import { toDateKey } from "./dates";

export function detectDate(text, now) {
  const [result] = parse(text.slice(0, 300), new Date(now), {
    forwardDate: true,
  });
  if (!result) return null;
  const instant = result.start.date();
  const time = result.start.isCertain("hour")
    ? instant.toTimeString().slice(0, 5)
    : null;
  return { date: toDateKey(instant), time };
}
