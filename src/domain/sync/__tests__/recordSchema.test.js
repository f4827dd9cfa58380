import { validateRecord } from "../recordSchema";

const DATA_BY_TYPE = {
  note: { body: "eggs" },
  item: { kind: "event", title: "Dentist", start: 0, end: 1 },
  canvasNode: { canvasId: "canvas", x: 0, y: 0 },
};

function validateData(type, data, envelope) {
  return validateRecord({
    format: 2,
    type,
    id: "id",
    updatedAt: 1000,
    deleted: false,
    ...envelope,
    data: { createdAt: 1000, ...DATA_BY_TYPE[type], ...data },
  });
}

test("a missing field takes its default", () => {
  expect(validateData("note").record.data.tags).toEqual([]);
});

test("an added field does not refuse the record", () => {
  expect(validateData("note", { colour: "red" }).record.data.body).toBe("eggs");
});

test("a record without a format is upgraded from format 1", () => {
  expect(validateData("note", {}, { format: undefined }).record.format).toBe(2);
});

test("a later format is not called corrupt", () => {
  expect(validateData("note", {}, { format: 3 }).problem).toBe("newerFormat");
});

test.each([
  ["note", { body: undefined }],
  ["canvasNode", { x: 9e15 }],
  ["item", { reminderLeadMinutes: 9e15 }],
  ["item", { manualOrder: 9e15 }],
  ["item", { start: -9e15 }],
])("a %s with %j is refused", (type, data) => {
  expect(validateData(type, data).problem).toBe("corrupt");
});
