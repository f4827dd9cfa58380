import { useCallback } from "react";
import { keepRevision } from "../../database/notes/revisionRepository";
import {
  createSuggestion,
  setSuggestionStatus,
} from "../../database/organize/suggestionRepository";
import { parseCleanup } from "../../domain/ai/aiText";
import { ValidationError } from "../../domain/ValidationError";
import { useUndoableWrite } from "../data/useUndoableWrite";
import { useWrite } from "../data/useWrite";
import { useServices } from "../useServices";
import { useAiRequest } from "./useAiRequest";

async function replaceText(transaction, target, expectedText, nextText) {
  if ((await target.getText(transaction)) !== expectedText) {
    throw new ValidationError(
      "The text has changed since, so it was left as it is.",
    );
  }
  await keepRevision(
    transaction,
    await target.getNoteId(transaction),
    expectedText,
  );
  await target.setText(transaction, nextText);
}

/**
 * Requests a clean-up of `originalText` and stores it as a pending suggestion.
 * `target` is the draft or a note: `{ getNoteId, getText, setText }`, each of
 * which takes a transaction.
 */
export function useCleanupReview(originalText, target) {
  const { aiEngine, database } = useServices();
  const runWrite = useWrite();
  const runUndoableWrite = useUndoableWrite();

  const request = useAiRequest(
    useCallback(
      async () =>
        parseCleanup(await aiEngine.cleanUpText(originalText), originalText),
      [aiEngine, originalText],
    ),
    useCallback(
      (proposed) =>
        database.write(async (transaction) =>
          createSuggestion(transaction, {
            kind: "cleanup",
            targetNoteId: await target.getNoteId(transaction),
            proposed,
          }),
        ),
      [database, target],
    ),
  );
  const suggestion = request.result;

  function acceptSuggestion() {
    runUndoableWrite({
      message: "Cleaned up",
      async write(transaction) {
        await setSuggestionStatus(transaction, suggestion.id, "accepted");
        await replaceText(
          transaction,
          target,
          originalText,
          suggestion.proposed,
        );
      },
      async undo(transaction) {
        await setSuggestionStatus(transaction, suggestion.id, "rejected");
        await replaceText(
          transaction,
          target,
          suggestion.proposed,
          originalText,
        );
      },
    });
  }

  const rejectSuggestion = () =>
    runWrite((transaction) =>
      setSuggestionStatus(transaction, suggestion.id, "rejected"),
    );
  return { request, suggestion, acceptSuggestion, rejectSuggestion };
}
