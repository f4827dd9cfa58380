import { TABLE } from "../../database/events";
import {
  listDeletedNotes,
  purgeNotes,
  restoreNote,
} from "../../database/notes/deletedNoteRepository";
import { showToast } from "../../presentation/toast";
import { useQuery } from "../data/useQuery";
import { useWrite } from "../data/useWrite";

const TABLES = [TABLE.notes];

export function useDeletedNotes() {
  const query = useQuery(listDeletedNotes, TABLES);
  const runWrite = useWrite();

  async function restoreDeletedNote(note) {
    const { isSaved } = await runWrite((transaction) =>
      restoreNote(transaction, note.id),
    );
    if (isSaved) showToast("Back in your Library");
  }

  async function purgeDeletedNotes(notes) {
    const noteIds = notes.map((note) => note.id);
    const { isSaved } = await runWrite((transaction) =>
      purgeNotes(transaction, noteIds),
    );
    if (isSaved) showToast("Deleted for good");
  }

  return { query, restoreDeletedNote, purgeDeletedNotes };
}
