import { detectItemFields } from "../itemOffer";

// Monday 11 January 2027, 10:20 local time.
const NOW = new Date(2027, 0, 11, 10, 20).getTime();

test.each([
  ["remind me to call at 4", "16:00"],
  ["tomorrow at 4 remind me to call", "16:00"],
  ["remind me every day at 8 to take pills", "08:00"],
  ["remind me every morning to stretch", "09:00"],
  ["remind me tonight to lock up", "19:00"],
  ["remind me to call tomorrow", "09:00"],
  ["remind me to call today", "11:00"],
])("%j offers a reminder at %s", (body, reminderTime) => {
  expect(detectItemFields(body, NOW, "en-GB")).toMatchObject({
    kind: "task",
    reminderTime,
  });
});

test("a task has no reminder unless the text asks for one", () => {
  expect(
    detectItemFields("take pills every day at 8", NOW, "en-GB"),
  ).not.toHaveProperty("reminderTime");
});
