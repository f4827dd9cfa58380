import { useEffect, useEffectEvent } from "react";
import { getNote, saveEditedBody } from "../../database/notes/noteRepository";
import { isMostlyErased } from "../../domain/note";
import { showUndoToast } from "../../utils/toast";
import { useServices } from "../data/useServices";
import { useWrite } from "../data/useWrite";

/**
 * Offers Undo on leaving a note that has lost most of its words, as it would by
 * a slip. Call it after `useTextEditor`, so that the last save precedes its read.
 */
export function useErasureUndo(noteId, { text, originalText }) {
  const { database } = useServices();
  const runWrite = useWrite();

  const offerUndo = useEffectEvent(async () => {
    if (text === originalText) return;
    const note = await database.read((transaction) =>
      getNote(transaction, noteId),
    );
    if (note?.deletedAt !== null || !isMostlyErased(originalText, note.body))
      return;
    showUndoToast("Note’s text replaced", () =>
      runWrite((transaction) =>
        saveEditedBody(transaction, noteId, originalText, note.body),
      ),
    );
  });
  useEffect(() => () => void offerUndo(), []);
}
