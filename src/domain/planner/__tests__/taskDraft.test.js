import { buildTaskDrafts } from "../taskDraft";

test.each(["https://gov.uk/renew-passport", "www.gov.uk", "sam@example.com"])(
  "a title that starts with the address %s is not capitalized",
  (text) => {
    const form = { text, overrides: {}, timedReminders: "off" };

    expect(buildTaskDrafts(form, 0, "en-GB")).toMatchObject([{ title: text }]);
  },
);
