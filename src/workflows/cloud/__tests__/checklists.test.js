import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import { listRows } from "../../../../test/fixtures";
import {
  createNote,
  saveEditedBody,
  updateNoteBody,
} from "../../../database/notes/noteRepository";

const BODY = "- [ ] eggs\n- [ ] rice\n[x] milk";

let first;
let second;

const syncBoth = () => syncInOrder(first, second, first, second);

beforeEach(async () => {
  const cloud = createFakeCloud();
  const clock = { now: Date.UTC(2027, 0, 11) };
  first = await createTestDevice(cloud, clock);
  second = await createTestDevice(cloud, clock);
  await first.write(createNote, { id: "note", body: BODY });
  await syncBoth();
});

test.each([
  [
    "ticks",
    "- [ ] eggs\n- [x] rice\n[x] milk",
    "- [x] eggs\n- [x] rice\n[x] milk",
  ],
  [
    "a tick and an untick",
    "- [ ] eggs\n- [ ] rice\n[ ] milk",
    "- [x] eggs\n- [ ] rice\n[ ] milk",
  ],
  [
    "a tick and a new line",
    `- [ ] tea\n${BODY}`,
    "- [ ] tea\n- [x] eggs\n- [ ] rice\n[x] milk",
  ],
])(
  "%s on two devices merge without a conflict copy",
  async (_name, secondBody, expectedBody) => {
    await first.write(
      updateNoteBody,
      "note",
      "- [x] eggs\n- [ ] rice\n[x] milk",
    );
    await second.write(updateNoteBody, "note", secondBody);

    await syncBoth();

    expect(await first.listBodies()).toEqual([expectedBody]);
  },
);

test("a conflict copy keeps its ticks", async () => {
  await first.write(updateNoteBody, "note", `${BODY}\nfor Friday`);
  await second.write(updateNoteBody, "note", `${BODY}\nfor Monday`);

  await syncBoth();

  expect(await first.listBodies()).toContain(`${BODY}\nfor Friday`);
});

test("a tick that arrives during typing joins the typed text", async () => {
  await second.write(
    updateNoteBody,
    "note",
    "- [x] eggs\n- [ ] rice\n[x] milk",
  );
  await syncBoth();

  await first.write(saveEditedBody, "note", `${BODY}\ntea`, BODY);

  expect(await first.listBodies()).toEqual([
    "- [x] eggs\n- [ ] rice\n[x] milk\ntea",
  ]);
});

test("unticking every line makes no revision", async () => {
  await first.write(updateNoteBody, "note", BODY.replaceAll("[ ]", "[x]"));

  await first.write(updateNoteBody, "note", BODY.replaceAll("[x]", "[ ]"));

  expect(await listRows(first.database, "revisions")).toEqual([]);
});
