import { createFakeCloud } from "../../../../dev/fakeSyncStore";
import {
  createTestDevice,
  syncInOrder,
} from "../../../../test/createTestDevice";
import {
  completeTask,
  createItem,
  deleteItem,
} from "../../../database/item/itemRepository";
import {
  createNote,
  updateNoteBody,
} from "../../../database/notes/noteRepository";
import { setSuggestionsResolved } from "../../../database/planner/suggestionResolution";
import {
  addSuggestions,
  listSuggestionSources,
  MAX_NOTE_COUNT,
  undoAddedSuggestions,
} from "../../../database/planner/taskSuggestionRepository";
import { loadTaskSuggestions } from "../loadTaskSuggestions";

const DAY_MS = 86400000;
const THREE_TODOS = "Buy stamps\nPay rent\nCall Mum";

let clock;
let cloud;
let phone;

const saveNote = (body, fields) => phone.write(createNote, { body, ...fields });

async function loadBatch({ database }, cache = new Map()) {
  const notes = await database.read(listSuggestionSources);
  return loadTaskSuggestions(database, notes, {
    cache,
    now: clock.now,
    locale: "en-GB",
  });
}

const listSuggestions = async (device = phone) =>
  (await loadBatch(device)).suggestions;
const listTitles = async (device) =>
  (await listSuggestions(device)).map(({ item }) => item.title);
const listItems = async (device = phone) =>
  (await device.listRecordsOfType("item")).map(({ data }) => data);

async function addAtIndex(index, device = phone) {
  const suggestion = (await listSuggestions(device))[index];
  const [item] = await device.write(addSuggestions, [suggestion]);
  return item;
}

async function dismissAtIndex(index, device = phone) {
  const suggestion = (await listSuggestions(device))[index];
  await device.write(setSuggestionsResolved, [suggestion], true);
}

beforeEach(async () => {
  clock = { now: new Date(2027, 0, 11, 9).getTime() };
  cloud = createFakeCloud();
  phone = await createTestDevice(cloud, clock);
});

describe("a note with several to-dos", () => {
  let note;

  beforeEach(async () => {
    note = await saveNote(THREE_TODOS);
  });

  test("keeps the others when one is added", async () => {
    await addAtIndex(0);

    expect(await listTitles()).toEqual(["Pay rent", "Call Mum"]);
  });

  test("keeps the others when one is dismissed", async () => {
    await dismissAtIndex(1);

    expect(await listTitles()).toEqual(["Buy stamps", "Call Mum"]);
  });

  test.each([
    ["deleted", deleteItem],
    ["finished", completeTask],
  ])("does not suggest a %s task again", async (_, changeTask) => {
    const task = await addAtIndex(0);

    await phone.write(changeTask, task.id);

    expect(await listTitles()).toEqual(["Pay rent", "Call Mum"]);
  });

  test("keeps a dismissal when a line is inserted above it", async () => {
    await dismissAtIndex(0);

    await phone.write(updateNoteBody, note.id, `Buy milk\n${THREE_TODOS}`);

    expect(await listTitles()).toEqual(["Buy milk", "Pay rent", "Call Mum"]);
  });

  test("omits a to-do that was made into a task from its page", async () => {
    await dismissAtIndex(0);

    await phone.write(createItem, {
      kind: "task",
      title: "Pay rent",
      noteId: note.id,
    });

    expect(await listTitles()).toEqual(["Call Mum"]);
  });
});

test("a note is not suggested after its own task is deleted", async () => {
  const note = await saveNote("Buy stamps");
  const task = await phone.write(createItem, {
    kind: "task",
    title: "Stamps",
    noteId: note.id,
  });

  await phone.write(deleteItem, task.id);

  expect(await listTitles()).toEqual([]);
});

test("a to-do that was noted twice becomes one task", async () => {
  await saveNote("Buy stamps");
  await saveNote("buy the stamps");

  await phone.write(addSuggestions, await listSuggestions());

  expect(await listItems()).toHaveLength(1);
});

test("Undo keeps a task that was edited since", async () => {
  await saveNote("Buy stamps");
  const suggestions = await listSuggestions();
  const items = await phone.write(addSuggestions, suggestions);
  await phone.write(completeTask, items[0].id);

  await phone.write(undoAddedSuggestions, suggestions, items);

  expect(await listItems()).toMatchObject([{ status: "done" }]);
});

test("an event stays suggested after an added one with its title has passed", async () => {
  await saveNote(
    "Dentist appointment tomorrow at 3pm\nDentist appointment on Friday at 3pm",
  );
  await addAtIndex(0);

  clock.now += 2 * DAY_MS;

  expect(await listTitles()).toHaveLength(1);
});

test("an old note is not suggested", async () => {
  await saveNote("Buy stamps", { createdAt: clock.now - 31 * DAY_MS });

  expect(await listTitles()).toEqual([]);
});

test("a batch has five to-dos, and counts the rest", async () => {
  for (let index = 0; index < 7; index += 1) await saveNote("Buy stamps");

  expect(await loadBatch(phone)).toMatchObject({
    suggestions: { length: 5 },
    noteCount: 7,
    remainingCount: 2,
  });
});

test("a batch has all six to-dos of one note", async () => {
  await saveNote(`${THREE_TODOS}\nBuy milk\nBook a haircut\nEmail Sam`);

  expect(await listTitles()).toHaveLength(6);
});

test("the number of notes read is bounded", async () => {
  await phone.write(async (transaction) => {
    for (let index = 0; index <= MAX_NOTE_COUNT; index += 1)
      await createNote(transaction, { body: "Sunny" });
  });

  expect(await phone.database.read(listSuggestionSources)).toHaveLength(
    MAX_NOTE_COUNT,
  );
});

test("an unchanged note is extracted once", async () => {
  const { id } = await saveNote("Buy stamps");
  const cache = new Map();
  await loadBatch(phone, cache);
  const entry = cache.get(id);

  await loadBatch(phone, cache);

  expect(cache.get(id)).toBe(entry);
});

test("a cached suggestion loses its reminder once the time has passed", async () => {
  await saveNote("remind me to call Mum today at 3pm");
  const cache = new Map();
  const loadReminderTime = async () =>
    (await loadBatch(phone, cache)).suggestions[0].item.reminderTime;
  expect(await loadReminderTime()).toBe("15:00");

  clock.now = new Date(2027, 0, 11, 16).getTime();

  expect(await loadReminderTime()).toBeNull();
});

describe("on two devices", () => {
  let tablet;

  const syncDevices = () => syncInOrder(phone, tablet, phone, tablet);

  beforeEach(async () => {
    tablet = await createTestDevice(cloud, clock);
    await saveNote(THREE_TODOS);
    await syncDevices();
  });

  test("adding the same to-do makes one task", async () => {
    await addAtIndex(0, phone);
    await addAtIndex(0, tablet);

    await syncDevices();

    expect(await listItems(tablet)).toMatchObject([{ title: "Buy stamps" }]);
  });

  test("different dismissals both hold", async () => {
    await dismissAtIndex(0, phone);
    await dismissAtIndex(1, tablet);

    await syncDevices();

    expect(await listTitles(phone)).toEqual(["Call Mum"]);
  });

  test("a later Add does not reopen a finished task", async () => {
    await phone.write(completeTask, (await addAtIndex(0, phone)).id);
    await addAtIndex(0, tablet);

    await syncDevices();

    expect(await listItems(tablet)).toMatchObject([{ status: "done" }]);
  });

  test("a later Add does not restore a deleted task", async () => {
    await phone.write(deleteItem, (await addAtIndex(0, phone)).id);
    await addAtIndex(0, tablet);

    await syncDevices();

    expect(await listItems(tablet)).toEqual([]);
  });

  test("an Add after a synced Undo arrives", async () => {
    const suggestions = await listSuggestions();
    const items = await phone.write(addSuggestions, suggestions);
    await phone.write(undoAddedSuggestions, suggestions, items);
    await syncDevices();

    await addAtIndex(0, tablet);
    await syncDevices();

    expect(await listItems(phone)).toMatchObject([{ title: "Buy stamps" }]);
  });

  test("an Undo on one device does not lose the to-do that the other added", async () => {
    await addAtIndex(0, tablet);
    const [suggestion] = await listSuggestions();
    const items = await phone.write(addSuggestions, [suggestion]);
    await phone.write(undoAddedSuggestions, [suggestion], items);

    await syncDevices();

    const taskTitles = (await listItems(tablet)).map(({ title }) => title);
    expect([...taskTitles, ...(await listTitles(tablet))]).toContain(
      "Buy stamps",
    );
  });
});

test.each([
  ["- [ ] milk\n- [ ] eggs\n- [ ] loo roll", []],
  ["Shopping:\n- [ ] milk\n- [ ] eggs", []],
  ["- [ ] milk\n- [ ] pay rent on Friday", ["Pay rent"]],
  ["Call Mum\n\n- [ ] milk\n- [ ] eggs", ["Call Mum"]],
])("a checklist line needs a date: %j suggests %j", async (body, expected) => {
  await saveNote(body);

  expect(await listTitles()).toEqual(expected);
});
