import { extractItems } from "../itemExtraction";

const NOW = new Date(2027, 0, 11, 9).getTime();

test("the day in a to-do heading dates each line below it", () => {
  const items = extractItems(
    "things for tomorrow\nfinish report\nwrap present",
    NOW,
    "en-GB",
  );

  expect(items.map((item) => item.dueDate)).toEqual([
    "2027-01-12",
    "2027-01-12",
  ]);
});

test("under a heading of ideas, only an action with a date is a to-do", () => {
  const items = extractItems(
    "Ideas\npaint the hall\ncall vet tomorrow",
    NOW,
    "en-GB",
  );

  expect(items.map((item) => item.title)).toEqual(["Call vet"]);
});
