import { addErrorEntry } from "../errorEntries";

const addError = (entries, error, step = "sync") =>
  addErrorEntry(entries, { step, error, now: 1000 });

test("an entry has the error's name and code, and none of its message", () => {
  const error = Object.assign(new TypeError("buy stamps"), {
    code: "ERR_READ",
  });

  expect(addError([], error)).toEqual([
    { step: "sync", codes: "TypeError ERR_READ", count: 1, occurredAt: 1000 },
  ]);
});

test("a code that is free text is left out", () => {
  expect(addError([], { name: "Error", code: "buy stamps" })[0].codes).toBe(
    "Error",
  );
});

test("a thrown string is left out", () => {
  expect(addError([], "stamps")[0].codes).toBe("unknown");
});

test("an SQLite message becomes its code", () => {
  const error = new Error("Error code 13: database or disk is full");

  expect(addError([], error)[0].codes).toBe("Error SQLITE_FULL");
});

test("the cause's code is included", () => {
  expect(
    addError([], new Error("failed", { cause: { code: 7 } }))[0].codes,
  ).toBe("Error 7");
});

test("a repeated error is counted", () => {
  expect(addError(addError([], new Error()), new Error())).toMatchObject([
    { count: 2 },
  ]);
});

test("only the latest 50 entries are kept", () => {
  let entries = [];
  for (let index = 0; index < 60; index += 1)
    entries = addError(entries, new Error(), `step${index}`);

  expect([entries.length, entries[0].step]).toEqual([50, "step59"]);
});
