import { createStoreRecord } from "../../../../test/syncStoreFixtures";
import { getRecordFileName } from "../recordFile";

test("names a file by type, id, updatedAt and content hash", () => {
  expect(getRecordFileName(createStoreRecord())).toMatch(
    /^note_note-1_1000_[0-9a-f]{12}\.json$/,
  );
});

test("gives different content a different name", () => {
  expect(getRecordFileName(createStoreRecord("a", "First"))).not.toBe(
    getRecordFileName(createStoreRecord("a", "Second")),
  );
});

test("encodes a path separator in an id", () => {
  expect(getRecordFileName(createStoreRecord("../a"))).not.toContain("/");
});
