import {
  restoreNote,
  softDeleteNote,
} from "../../database/notes/deletedNoteRepository";
import { setNotePinned } from "../../database/notes/noteRepository";
import { useUndoableWrite } from "../data/useUndoableWrite";

/** The undoable writes of a note. Each resolves to whether it was saved. */
export function useNoteActions({ id, isPinned }) {
  const runUndoableWrite = useUndoableWrite();
  return {
    togglePin: () =>
      runUndoableWrite({
        message: isPinned ? "Unpinned" : "Pinned to the top of Library",
        write: (transaction) => setNotePinned(transaction, id, !isPinned),
        undo: (transaction) => setNotePinned(transaction, id, isPinned),
      }),
    deleteNote: () =>
      runUndoableWrite({
        message: "Moved to Recently deleted",
        write: (transaction) => softDeleteNote(transaction, id),
        undo: (transaction) => restoreNote(transaction, id),
      }),
  };
}
