import { createNote } from "../src/database/notes/noteRepository";
import { listRows } from "./fixtures";
import { renderApp } from "./renderApp";

/** Renders the app with `entries`, each a body or the fields of a note. */
export async function renderNotes(entries) {
  const app = await renderApp({
    async seed(transaction) {
      for (const entry of entries)
        await createNote(transaction, entry.body ? entry : { body: entry });
    },
  });
  const listNoteTags = async () =>
    (await listRows(app.database, "notes")).map((note) =>
      JSON.parse(note.tags),
    );
  return { ...app, listNoteTags };
}
