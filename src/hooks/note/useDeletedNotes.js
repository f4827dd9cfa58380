import ConfirmSheet from "../../components/sheet/ConfirmSheet";
import {
  listDeletedNotes,
  purgeNotes,
  restoreNote,
} from "../../database/notes/deletedNoteRepository";
import { formatCount } from "../../presentation/formatCount";
import { showToast } from "../../presentation/toast";
import { openSheet } from "../../stores/sheetStore";
import { useQuery } from "../data/useQuery";
import { useWrite } from "../data/useWrite";

const TABLES = ["notes"];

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

  function confirmPurge(notes) {
    const subject =
      notes.length === 1 ? "this note" : formatCount(notes.length, "note");
    openSheet(ConfirmSheet, {
      title: `Delete ${subject} for good?`,
      message: "This can’t be undone.",
      cancelLabel: "Keep",
      confirmLabel: "Delete for good",
      onConfirm: () => purgeDeletedNotes(notes),
    });
  }

  return { query, restoreDeletedNote, confirmPurge };
}
