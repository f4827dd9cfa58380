import { mergeRecords } from "../mergeRecords";
import { validateRecord } from "../recordSchema";

function createNoteRecord(data, envelope) {
  return validateRecord({
    format: 2,
    type: "note",
    id: "note",
    updatedAt: 1000,
    deleted: false,
    ...envelope,
    data: {
      createdAt: 1000,
      body: "eggs",
      fieldVersions: { body: [["a", 1000]] },
      ...data,
    },
  }).record;
}

const reverseKeys = (object) =>
  Object.fromEntries(Object.entries(object).reverse());

test("the order of keys is no change", () => {
  const local = createNoteRecord();

  const { record } = mergeRecords(local, {
    ...local,
    data: reverseKeys(local.data),
  });

  expect(record).toBe(local);
});

test("two texts with one version are both kept", () => {
  const { record, conflictCopies } = mergeRecords(
    createNoteRecord(),
    createNoteRecord({ body: "rice" }),
  );

  expect(
    [record, ...conflictCopies].map(({ data }) => data.body).sort(),
  ).toEqual(["eggs", "rice"]);
});

test("of two format 1 records, the later gives the fields without a version", () => {
  const earlier = createNoteRecord(
    { tags: ["old"] },
    { format: 1, updatedAt: 2000 },
  );
  const later = createNoteRecord(
    { tags: ["new"] },
    { format: 1, updatedAt: 3000 },
  );

  const { record } = mergeRecords({ ...earlier, updatedAt: 4000 }, later);

  expect(record.data.tags).toEqual(["new"]);
});

test("a later format 1 record does not revert an edit that it cannot read", () => {
  const edited = createNoteRecord(
    {
      tags: ["food"],
      fieldVersions: { body: [["a", 1000]], "tags/food": [["a", 2000]] },
    },
    { updatedAt: 2000 },
  );
  const stale = createNoteRecord({}, { format: 1, updatedAt: 3000 });

  expect(mergeRecords(edited, stale).record.data.tags).toEqual(["food"]);
});
