import { MINUTE_MS } from "../../dates";
import {
  createTimer,
  extendTimer,
  getRemainingFraction,
  getRemainingMs,
  isTimerExpired,
  pauseTimer,
} from "../focusTimer";

const timer = createTimer("task", 10, 0);

test("a clock set back never shows more than the duration", () => {
  expect(getRemainingMs(timer, -60 * MINUTE_MS)).toBe(10 * MINUTE_MS);
});

test("extending an ended timer runs five minutes from now", () => {
  expect(extendTimer(timer, 30 * MINUTE_MS).endsAt).toBe(35 * MINUTE_MS);
});

test("a stepped fraction is constant within a minute", () => {
  expect(getRemainingFraction(timer, 4.1 * MINUTE_MS, true)).toBe(0.6);
  expect(getRemainingFraction(timer, 4.9 * MINUTE_MS, true)).toBe(0.6);
});

test("a timer expires an hour after its end", () => {
  expect(isTimerExpired(timer, 70 * MINUTE_MS)).toBe(false);
  expect(isTimerExpired(timer, 71 * MINUTE_MS)).toBe(true);
});

test("a paused timer does not expire", () => {
  expect(isTimerExpired(pauseTimer(timer, 0), 71 * MINUTE_MS)).toBe(false);
});
