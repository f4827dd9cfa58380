import { createTestDatabase } from "../../../../test/createTestDatabase";
import { createTask } from "../../../../test/fixtures";
import { estimateTokenCount } from "../../../domain/ai/aiText";
import { softDeleteNote } from "../../notes/deletedNoteRepository";
import { createNote } from "../../notes/noteRepository";
import { findAnswerSources } from "../noteRetrieval";

/** `bodies` are written oldest first. */
async function findSourceBodies(
  bodies,
  question,
  { shouldDelete = false } = {},
) {
  const database = await createTestDatabase();
  return database.write(async (transaction) => {
    for (const body of bodies) {
      const note = await createNote(transaction, { body });
      if (shouldDelete) await softDeleteNote(transaction, note.id);
    }
    return (await findAnswerSources(transaction, question)).map(
      (source) => source.body,
    );
  });
}

test("a whole question finds the note with its keywords first", async () => {
  const bodies = [
    "Spare key is in the blue tin",
    "where did I go wrong",
    "key lime pie",
  ];

  const [best] = await findSourceBodies(
    bodies,
    "Where did I put the spare keys?",
  );

  expect(best).toBe(bodies[0]);
});

test("an old note is found although each of its words is common", async () => {
  const newerBodies = Array.from({ length: 300 }, (_, index) =>
    index % 2 ? "spare time" : "key point",
  );

  const [best] = await findSourceBodies(
    ["spare key under the pot", ...newerBodies],
    "where is the spare key?",
  );

  expect(best).toBe("spare key under the pot");
});

test("a Chinese question finds its note", async () => {
  expect(
    await findSourceBodies(["备用钥匙在蓝色盒子里", "买牛奶"], "钥匙在哪里"),
  ).toEqual(["备用钥匙在蓝色盒子里"]);
});

test("a question of stop words finds nothing", async () => {
  expect(await findSourceBodies(["what it is"], "what is it?")).toEqual([]);
});

test("deleted notes are never sources", async () => {
  expect(
    await findSourceBodies(["spare key"], "spare key?", { shouldDelete: true }),
  ).toEqual([]);
});

test("long notes are cut around the match to fit the context", async () => {
  const longBody = `${"filler ".repeat(1400)}the spare key is in the shed ${"filler ".repeat(1400)}`;

  const bodies = await findSourceBodies(Array(8).fill(longBody), "spare key?");

  expect(bodies[0]).toContain("in the shed");
  expect(estimateTokenCount(bodies.join(""))).toBeLessThan(3000);
});

test("a misspelled question finds its note", async () => {
  const bodies = ["passport is in the blue folder"];

  expect(await findSourceBodies(bodies, "where is my pasport?")).toEqual(
    bodies,
  );
});

test("a source has the date of its note's task", async () => {
  const database = await createTestDatabase();

  const [source] = await database.write(async (transaction) => {
    const note = await createNote(transaction, { body: "renew the passport" });
    await createTask(transaction, "renew", {
      noteId: note.id,
      dueDate: "2027-03-01",
    });
    return findAnswerSources(transaction, "when is the passport due?");
  });

  expect(source.plannedFor).toBe("2027-03-01");
});
