import { createTestDatabase } from "../../../../test/createTestDatabase";
import { MAX_TAGS_PER_NOTE } from "../../../domain/note/tags";
import { saveDraftAsNote } from "../draftRepository";

async function saveBody(body) {
  const database = await createTestDatabase();
  return database.write((transaction) =>
    saveDraftAsNote(transaction, { body, source: "typed" }),
  );
}

test.each([
  ["sow beans #Garden #to-do #garden", ["garden", "to-do"]],
  ["priority #1, paint it #1a2b3c, see example.com/page#intro", []],
  [`#${"x".repeat(41)} #short`, ["short"]],
])("Save keeps the body %j and applies the tags %j", async (body, tags) => {
  expect(await saveBody(body)).toMatchObject({ body, tags });
});

test("Save applies the first hashtags of a body that exceeds the tag limit", async () => {
  const tags = Array.from({ length: 60 }, (_, index) => `tag${index}`);

  const note = await saveBody(tags.map((tag) => `#${tag}`).join(" "));

  expect(note.tags).toEqual(tags.slice(0, MAX_TAGS_PER_NOTE));
});
