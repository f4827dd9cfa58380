import { getDraft } from "../../database/notes/draftRepository";
import { getNote, updateNoteBody } from "../../database/notes/noteRepository";
import { useDraftStore } from "../../stores/draftStore";

// The two targets whose text a clean-up can replace. See `useCleanupReview`.

export const DRAFT_TARGET = {
  getNoteId: async (transaction) => (await getDraft(transaction)).noteId,
  getText: () => useDraftStore.getState().body,
  setText: (_transaction, body) => useDraftStore.setState({ body }),
};

export function createNoteTarget(noteId) {
  return {
    getNoteId: () => noteId,
    getText: async (transaction) => (await getNote(transaction, noteId))?.body,
    setText: (transaction, body) => updateNoteBody(transaction, noteId, body),
  };
}
