import { createTestDatabase } from "../../../test/createTestDatabase";
import { MAX_BODY_LENGTH } from "../../domain/note/noteRules";
import { BATCH_SIZE, limitBatch, TYPING_BATCH_SIZE } from "../batches";

const createNotes = (body) => Array.from({ length: 500 }, () => ({ body }));

let now;
let database;

const getBatch = (notes) =>
  database.read((transaction) => limitBatch(transaction, notes));

beforeEach(async () => {
  now = Date.UTC(2027, 0, 11);
  database = await createTestDatabase({ getNow: () => now });
});

test("a batch is small while the user types", async () => {
  database.reportTyping();

  expect(await getBatch(createNotes("eggs"))).toHaveLength(TYPING_BATCH_SIZE);
});

test("a batch is large again a minute after the last keystroke", async () => {
  database.reportTyping();
  now += 60_000;

  expect(await getBatch(createNotes("eggs"))).toHaveLength(BATCH_SIZE);
});

test("a note with more text than a batch allows is a batch by itself", async () => {
  database.reportTyping();

  expect(await getBatch(createNotes("a".repeat(MAX_BODY_LENGTH)))).toHaveLength(
    1,
  );
});
