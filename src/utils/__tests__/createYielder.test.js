import { createYielder } from "../createYielder";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("sets no timer within the time slice", async () => {
  const yieldIfDue = createYielder();
  jest.advanceTimersByTime(14);
  const promise = yieldIfDue();
  expect(jest.getTimerCount()).toBe(0);
  await promise;
});

test("waits for a timer once the time slice has elapsed", async () => {
  const yieldIfDue = createYielder();
  const onResume = jest.fn();
  jest.advanceTimersByTime(15);
  yieldIfDue().then(onResume);
  await Promise.resolve();
  expect(onResume).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResume).toHaveBeenCalled();
});

test("starts a new time slice after yielding", async () => {
  const yieldIfDue = createYielder();
  jest.advanceTimersByTime(15);
  await Promise.all([yieldIfDue(), jest.runAllTimersAsync()]);
  const promise = yieldIfDue();
  expect(jest.getTimerCount()).toBe(0);
  await promise;
});
