import { createTestDatabase } from "../../../test/createTestDatabase";
import { createTask, DAY_MS, listRows } from "../../../test/fixtures";
import { correctFutureSchedules } from "../item/futureSchedules";
import { completeTask, snoozeTask, updateItem } from "../item/itemRepository";
import { softDeleteNote } from "../notes/deletedNoteRepository";
import { createNote, updateNoteBody } from "../notes/noteRepository";
import { purgeExpiredRecords } from "../softDeletion";

const START_TIME = new Date(2027, 0, 11, 12).getTime();
const FAR_FUTURE_DAY = 72 * 365;

let day;
let database;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));

async function launchOnDays(...days) {
  for (day of days) {
    await write(correctFutureSchedules);
    await write(purgeExpiredRecords);
  }
}

beforeEach(async () => {
  database = await createTestDatabase({
    getNow: () => START_TIME + day * DAY_MS,
  });
  await launchOnDays(-4, -2, -1, 0);
});

describe("a deleted note", () => {
  beforeEach(() => write(createNote, { id: "note", body: "eggs" }));

  test.each([
    ["one launch 31 days ahead", [31, 0, 1]],
    ["two days with the clock ahead", [400, 401, 402, 3]],
    ["a clock behind, and then corrected", [-400, 1, 2, 3, 4, 5]],
    ["an absence, and then a clock ahead", [5, 40, 6]],
  ])("survives %s", async (_name, days) => {
    await write(softDeleteNote, "note");

    await launchOnDays(...days);

    expect(await listRows(database, "notes")).toHaveLength(1);
  });

  test("gets its full period when it was deleted under a clock that is behind", async () => {
    await launchOnDays(-400);
    await write(softDeleteNote, "note");

    await launchOnDays(1, 2, 3, 4, 5);

    expect(await listRows(database, "notes")).toHaveLength(1);
  });

  test("is purged three days after a long absence ends", async () => {
    await write(softDeleteNote, "note");

    await launchOnDays(60, 63);

    expect(await listRows(database, "notes")).toEqual([]);
  });
});

describe("a revision", () => {
  beforeEach(async () => {
    await write(createNote, { id: "note", body: "the gate code is 4471" });
    await write(updateNoteBody, "note", "x");
  });

  test("survives one launch 31 days ahead", async () => {
    await launchOnDays(31, 1);

    expect(await listRows(database, "revisions")).toHaveLength(1);
  });

  test("is deleted after the retention period", async () => {
    await launchOnDays(31, 34);

    expect(await listRows(database, "revisions")).toEqual([]);
  });
});

describe("a daily task", () => {
  const getUnfinishedTask = async () =>
    (await listRows(database, "items")).find(({ status }) => status !== "done");

  beforeEach(() =>
    write(createTask, "pills", {
      id: "task",
      dueDate: "2027-01-11",
      recurrence: { frequency: "daily", anchorDate: "2027-01-11" },
    }),
  );

  test("returns after it was finished in 2099", async () => {
    await launchOnDays(FAR_FUTURE_DAY);
    await write(completeTask, "task");

    await launchOnDays(1);

    expect((await getUnfinishedTask()).dueDate).toBe("2027-01-12");
  });

  test("returns after it was snoozed in 2099", async () => {
    await launchOnDays(FAR_FUTURE_DAY);
    await write(snoozeTask, "task");

    await launchOnDays(1);

    expect((await getUnfinishedTask()).status).toBe("open");
  });

  test("keeps a distant date that the user chose", async () => {
    await write(updateItem, "task", { dueDate: "2029-01-01" });

    await launchOnDays(1);

    expect((await getUnfinishedTask()).dueDate).toBe("2029-01-01");
  });
});
