import { createTestDatabase } from "../../../../test/createTestDatabase";
import { listRows } from "../../../../test/fixtures";
import { purgeNotes, softDeleteNote } from "../deletedNoteRepository";
import { getDraft, saveDraft, saveDraftAsNote } from "../draftRepository";
import { createNote, updateNoteBody } from "../noteRepository";
import {
  keepRevision,
  listRevisions,
  updateRevisions,
} from "../revisionRepository";

const BODY = "the gate code is 4471 so ring first";
const DRAFT = { body: "Buy stamps.", source: "dictated" };
let database;

const write = (operation, ...parameters) =>
  database.write((transaction) => operation(transaction, ...parameters));
const readPage = (noteId, range) =>
  database.read((transaction) => listRevisions(transaction, noteId, range));
const listBodies = async (noteId = "note") =>
  (await readPage(noteId, { cursor: null, limit: 50 })).results.map(
    ({ body }) => body,
  );

async function saveBodies(...bodies) {
  for (const body of bodies) await write(updateNoteBody, "note", body);
}

async function createDraftRevision() {
  await write(saveDraft, DRAFT);
  const { noteId } = await database.read(getDraft);
  await write(keepRevision, noteId, "um buy stamps");
}

beforeEach(async () => {
  database = await createTestDatabase();
  await write(createNote, { id: "note", body: BODY });
});

test("overwriting a note lists its text", async () => {
  await saveBodies("x");

  expect(await listBodies()).toEqual([BODY]);
});

test("removing two words lists nothing", async () => {
  await saveBodies("the gate code is 4471 so");

  expect(await listBodies()).toEqual([]);
});

test("backspacing one character per save lists the whole text once", async () => {
  for (let length = BODY.length - 1; length > 0; length -= 1)
    await saveBodies(BODY.slice(0, length));

  expect(await listBodies()).toEqual([BODY]);
});

test("rewriting one word per save lists the original text", async () => {
  await saveBodies(
    "the door code is 4471 so ring first",
    "the door key is 4471 so ring first",
    "the door key is here so ring first",
  );

  expect(await listBodies()).toEqual([BODY]);
});

test("words typed after a minor removal are in the next revision", async () => {
  const extendedBody = "the gate code is 4471 so ring Sam";

  await saveBodies("the gate code is 4471 so ring", extendedBody, "x");

  expect(await listBodies()).toEqual([extendedBody]);
});

test("typing runs no statement", async () => {
  const transaction = { getFirst: jest.fn(), run: jest.fn() };

  await updateRevisions(transaction, [
    { previous: { body: BODY }, next: { body: `${BODY} please` } },
  ]);

  expect(transaction.getFirst).not.toHaveBeenCalled();
});

test("a text that is replaced twice is listed once", async () => {
  await saveBodies("parcel", BODY, "letter");

  expect(await listBodies()).toEqual([BODY, "parcel"]);
});

test("a cursor continues with older revisions", async () => {
  await saveBodies("parcel", "letter");
  const { nextCursor } = await readPage("note", { cursor: null, limit: 1 });

  const page = await readPage("note", { cursor: nextCursor, limit: 1 });

  expect(page).toMatchObject({ results: [{ body: BODY }], nextCursor: null });
});

test("purging a note deletes its revisions", async () => {
  await saveBodies("x");
  await write(softDeleteNote, "note");

  await write(purgeNotes, ["note"]);

  expect(await listRows(database, "revisions")).toEqual([]);
});

test("a draft's revision passes to its note", async () => {
  await createDraftRevision();

  const note = await write(saveDraftAsNote, DRAFT);

  expect(await listBodies(note.id)).toEqual(["um buy stamps"]);
});

test("discarding a draft deletes its revisions", async () => {
  await createDraftRevision();

  await write(saveDraft, { ...DRAFT, body: "" });

  expect(await listRows(database, "revisions")).toEqual([]);
});
